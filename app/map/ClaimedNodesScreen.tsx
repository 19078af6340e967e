import flagIcon from "@iconify-icons/material-symbols/flag-outline-rounded";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ClaimCard } from "@/components/claims/ClaimCard";
import { ClaimSheet } from "@/components/claims/ClaimSheet";
import { ClaimTotalsCard } from "@/components/claims/ClaimTotalsCard";
import { useClaimBalances } from "@/components/claims/useClaimBalances";
import { FrozenWhileCovered } from "@/components/layout/FrozenWhileCovered";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useClaimTotals } from "@/context/useClaims";
import { useGame } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { sortClaimedPoints, type ClaimedPoint } from "@/domain/map/claimTotals";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { sizes, spacing, useIsWide } from "@/ui/theme";

function NoClaims(): ReactElement {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={flagIcon} title={t("screen.empty.title")} message={t("screen.empty.message")}>
      <Button variant="primary" label={t("screen.empty.action")} onPress={() => navigation.openTab("map")} />
    </EmptyState>
  );
}

export function ClaimedNodesScreen(): ReactElement {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const game = useGame();
  const totals = useClaimTotals();
  const claimedPoints = useMemo(() => sortClaimedPoints(game, totals.claimedPoints), [game, totals]);
  const balancesState = useClaimBalances(totals);
  const [sheet, setSheet] = useState<{ point: MapPoint; isOpen: boolean } | null>(null);
  const openSheet = useCallback((point: MapPoint) => setSheet({ point, isOpen: true }), []);
  const renderClaim = useCallback(
    ({ item }: { item: ClaimedPoint }) => <ClaimCard point={item.point} claim={item.claim} onPress={openSheet} />,
    [openSheet],
  );

  function closeSheet(): void {
    setSheet((current) => current && { ...current, isOpen: false });
  }

  function showOnMap(point: MapPoint): void {
    closeSheet();
    navigation.push("Map", { focus: { pointId: point.id } });
  }

  const claimCount = claimedPoints.length;
  const isEmpty = claimCount === 0 && balancesState.builtPlanCount === 0;
  const totalsCard = <ClaimTotalsCard {...balancesState} />;
  const panes = (
    <View style={styles.panes}>
      {isWide && (
        <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
          {totalsCard}
        </ScrollView>
      )}
      <View style={styles.pane}>
        <FlashList
          data={claimedPoints}
          keyExtractor={({ point }) => point.id}
          renderItem={renderClaim}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListEmptyComponent={NoClaims}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {!isWide && totalsCard}
              {claimCount > 0 && <SectionLabel label={t("screen.count", { count: claimCount })} />}
            </View>
          }
        />
      </View>
    </View>
  );

  return (
    <Screen
      fullWidth={isWide}
      title={t("screen.title")}
      eyebrow={t("screen.eyebrow", { amount: formatNumber(totals.ratePerMin) })}
      onBack={navigation.goBack}
    >
      {isEmpty ? <NoClaims /> : <FrozenWhileCovered>{panes}</FrozenWhileCovered>}
      {sheet && <ClaimSheet {...sheet} onClose={closeSheet} onShowOnMap={() => showOnMap(sheet.point)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  content: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.sm },
});
