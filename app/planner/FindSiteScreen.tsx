import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/app/screenProps";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { NoSites } from "@/components/sites/NoSites";
import { SiteChooser } from "@/components/sites/SiteChooser";
import { useSiteSearch } from "@/components/sites/useSiteSearch";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useWorldData } from "@/context/world";
import { getClaimSiteWrites } from "@/domain/sites/findSites";
import type { Site } from "@/domain/sites/siteSelection";
import { Button } from "@/ui/Button";
import { playHaptic } from "@/ui/haptics";
import { Screen } from "@/ui/Screen";
import { Spinner } from "@/ui/Spinner";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

interface SiteChoice {
  sites: readonly [Site];
  waterPerMin: number;
}

export function FindSiteScreen({ route }: ScreenProps<"FindSite">): ReactElement {
  const { planId } = route.params;
  const { t } = useTranslation("sites");
  const navigation = useAppNavigation();
  const commitWithUndo = useUndoableCommit();
  const planName = useWorldData((data) => data.plans.get(planId)?.name ?? data.drafts.get(planId)?.suggestedName);
  const claims = useWorldData((data) => data.claims);
  const { result, isPending } = useSiteSearch(planId);
  const [choice, setChoice] = useState<SiteChoice | null>(null);
  // Derived from the claims, so that an undo brings the other sites back.
  const claimedChoice = choice?.sites[0].nodes.every(({ point }) => claims.has(point.id)) ? choice : null;

  function claimSite(site: Site, waterPerMin: number): void {
    setChoice({ sites: [site], waterPerMin });
    playHaptic("completion");
    void commitWithUndo(t("claimedToast", { count: site.nodes.length }), (data) =>
      getClaimSiteWrites(data, site, new Date().toISOString()),
    );
  }

  const header = { title: t("title"), eyebrow: planName ?? t("unsavedPlan"), onBack: navigation.goBack };
  const shownSites = claimedChoice ?? (result?.status === "found" ? result : null);
  if (shownSites) {
    return (
      <Screen fullWidth {...header}>
        <SiteChooser
          sites={shownSites.sites}
          waterPerMin={shownSites.waterPerMin}
          isClaimed={claimedChoice !== null}
          isBusy={isPending}
          onClaim={(site) => claimSite(site, shownSites.waterPerMin)}
        />
      </Screen>
    );
  }
  if (!result || result.status === "found" || isPending) {
    return (
      <Screen fullWidth {...header}>
        <View style={styles.loading}>
          <Spinner size="large" label={t("loading")} />
          <Text aria-hidden color="muted">
            {t("loading")}
          </Text>
        </View>
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      canInlineFooter
      {...header}
      footer={<Button size="large" label={t("backToPlan")} onPress={navigation.goBack} />}
    >
      <NoSites result={result} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.md },
});
