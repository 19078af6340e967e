import boltIcon from "@iconify-icons/material-symbols/bolt-rounded";
import nearMeIcon from "@iconify-icons/material-symbols/near-me-outline-rounded";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatQuantity } from "@/components/game/gameWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { formatPower } from "@/components/points/pointWording";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useGame } from "@/context/world";
import { getItem } from "@/domain/game/lookups";
import type { ResourceBalance } from "@/domain/map/claimBalances";
import { Card } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { SectionLabel } from "@/ui/SectionLabel";
import { Spinner } from "@/ui/Spinner";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { BALANCE_GLYPH_SIZE, BalanceRow } from "./BalanceRow";
import type { ClaimBalancesState } from "./useClaimBalances";

const ResourceBalanceRow = memo(function ResourceBalanceRow(balance: ResourceBalance) {
  const { t } = useTranslation("claims");
  const game = useGame();
  const navigation = useAppNavigation();
  const { resourceId } = balance;
  const { name } = getItem(game, resourceId);
  return (
    <BalanceRow
      glyph={<ItemGlyph itemId={resourceId} variant="bare" size={BALANCE_GLYPH_SIZE} />}
      name={name}
      balance={balance}
      total={balance.extractedPerMin}
      demandLabel="used"
      formatAmount={(amount) => formatQuantity(game, { itemId: resourceId, amount }, true)}
    >
      {balance.surplus < 0 && (
        <Chip
          raised
          icon={nearMeIcon}
          label={t("balance.findNode", { name })}
          onPress={() => navigation.push("Map", { focus: { nearestResourceId: resourceId } })}
        />
      )}
    </BalanceRow>
  );
});

export const ClaimTotalsCard = memo(function ClaimTotalsCard({
  balances: { resources, power },
  isComplete,
  builtPlanCount,
  unsolvedPlanCount,
}: ClaimBalancesState) {
  const { t } = useTranslation("claims");
  const hasPower = power.supply > 0 || power.demand > 0;
  return (
    <View style={styles.section}>
      <SectionLabel
        label={t("balance.title")}
        trailing={
          !isComplete && (
            <View style={styles.spinner}>
              <Spinner label={t("balance.loading")} />
            </View>
          )
        }
      />
      {(resources.length > 0 || hasPower) && (
        <Card variant="filled" style={styles.card}>
          {resources.map((balance) => (
            <ResourceBalanceRow key={balance.resourceId} {...balance} />
          ))}
          {hasPower && (
            <BalanceRow
              glyph={<Icon icon={boltIcon} size={BALANCE_GLYPH_SIZE} color="accent" />}
              name={t("balance.power")}
              balance={power}
              demandLabel="drawn"
              formatAmount={formatPower}
            />
          )}
          {builtPlanCount === 0 && (
            <Text variant="detail" color="muted">
              {t("balance.hint")}
            </Text>
          )}
        </Card>
      )}
      {unsolvedPlanCount > 0 && <Notice tone="warning" message={t("balance.unsolved", { count: unsolvedPlanCount })} />}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.md },
  // The spinner is taller than the label; without the margin the list would shift when it unmounts.
  spinner: { marginVertical: -spacing.xxs },
});
