import { dequal } from "dequal/lite";
import { memo, useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ClaimList } from "@/components/claims/ClaimList";
import { ClaimMap } from "@/components/claims/ClaimMap";
import { ClaimSheet } from "@/components/claims/ClaimSheet";
import { ClaimTotalsCard } from "@/components/claims/ClaimTotalsCard";
import { NoClaims } from "@/components/claims/NoClaims";
import { useClaimBalances } from "@/components/claims/useClaimBalances";
import { useClaimFilter } from "@/components/claims/useClaimFilter";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useClaimTotals } from "@/context/useClaims";
import type { MapPoint } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { EDGE_FADE_HEIGHT, EdgeFade } from "@/ui/EdgeFade";
import { Screen } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { ChipTabs } from "@/ui/Tabs/ChipTabs";
import { sizes, spacing, useIsShort, useIsWide, useTheme } from "@/ui/theme";

/** An edit of a claim gives new options with the same content. */
const FilterTabs = memo(ChipTabs<string>, dequal);

export function ClaimedNodesScreen(): ReactElement {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const totals = useClaimTotals();
  const balancesState = useClaimBalances(totals);
  const { shownClaims, choice } = useClaimFilter(totals.claimedPoints);
  const [sheet, setSheet] = useState<{ point: MapPoint; isOpen: boolean } | null>(null);
  const openSheet = useCallback((point: MapPoint) => setSheet({ point, isOpen: true }), []);
  const closeSheet = useCallback(() => setSheet((current) => current && { ...current, isOpen: false }), []);
  const showOnMap = useCallback(
    (point: MapPoint) => {
      closeSheet();
      navigation.push("Map", { focus: { pointId: point.id } });
    },
    [closeSheet, navigation],
  );

  const claimCount = shownClaims.length;
  const isEmpty = claimCount === 0 && balancesState.builtPlanCount === 0;
  const contentStyle = { paddingHorizontal: sizes.gutter, paddingBottom: safeArea.bottom + spacing.lg };
  const totalsCard = <ClaimTotalsCard {...balancesState} />;
  const listHeader = (
    <View>
      {!isWide && <View style={styles.totals}>{totalsCard}</View>}
      {claimCount > 0 && <SectionLabel label={t("screen.count", { count: claimCount })} />}
      {choice && <FilterTabs {...choice} style={styles.filter} />}
    </View>
  );
  const panes = (
    <View style={styles.panes}>
      {isWide && (
        <View style={styles.pane}>
          <ScrollView style={styles.totalsScroller} contentContainerStyle={isShort ? contentStyle : styles.aboveMap}>
            {totalsCard}
          </ScrollView>
          {!isShort && claimCount > 0 && (
            <View style={[styles.map, contentStyle]}>
              <EdgeFade color={colors.background} />
              <ClaimMap claims={shownClaims} onPointPress={openSheet} />
            </View>
          )}
        </View>
      )}
      <View style={styles.pane}>
        <ClaimList claims={shownClaims} header={listHeader} contentStyle={contentStyle} onPointPress={openSheet} />
      </View>
    </View>
  );

  return (
    <Screen
      extendsToBottom
      fullWidth={isWide}
      title={t("screen.title")}
      eyebrow={t("screen.eyebrow", { amount: formatNumber(totals.ratePerMin) })}
      onBack={navigation.goBack}
    >
      {isEmpty ? <NoClaims /> : panes}
      {sheet && <ClaimSheet {...sheet} onClose={closeSheet} onShowOnMap={showOnMap} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  totals: { marginBottom: spacing.sm },
  totalsScroller: { flexGrow: 0, flexShrink: 1 },
  aboveMap: { paddingHorizontal: sizes.gutter, paddingBottom: EDGE_FADE_HEIGHT },
  map: { flex: 1, minHeight: "40%" },
  filter: { marginTop: spacing.xs, marginHorizontal: -sizes.gutter },
});
