import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ItemGlyph } from "@/components/game/Glyph";
import { useGame } from "@/context/world";
import { listBuildCost, type BuildEntry } from "@/domain/build/buildSheet";
import { getItem } from "@/domain/game/lookups";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { Card } from "@/ui/Card";
import { IncrementalList } from "@/ui/IncrementalList";
import { Section } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

const ROWS_PER_BATCH = 10;

interface BuildCostListProps {
  entries: readonly BuildEntry[];
  remainingEntries: readonly BuildEntry[];
}

/** The parts of the whole plan. While it is partly built, the parts that are still needed come first. */
export function BuildCostList({ entries, remainingEntries }: BuildCostListProps): ReactElement {
  const { t } = useTranslation("build");
  const game = useGame();
  const totals = listBuildCost(game, entries);
  const isInProgress = remainingEntries.length > 0 && remainingEntries.length < entries.length;
  const remainingAmounts = isInProgress ? listBuildCost(game, remainingEntries) : totals;

  const parts = totals
    .map((total) => ({
      ...total,
      remainingAmount: remainingAmounts.find(({ itemId }) => itemId === total.itemId)?.amount ?? 0,
    }))
    .sort((first, second) => Number(first.remainingAmount === 0) - Number(second.remainingAmount === 0));

  const rows = parts.map(({ itemId, amount, remainingAmount }) => {
    const { name } = getItem(game, itemId);
    const amountText = formatNumber(remainingAmount);
    const totalText = isInProgress ? ` ${t("cost.ofTotal", { amount: formatNumber(amount) })}` : "";
    const color = remainingAmount === 0 ? "muted" : "default";
    return (
      <View key={itemId} accessible aria-label={`${amountText}${totalText} ${name}`} style={styles.row}>
        <ItemGlyph itemId={itemId} size={32} muted={remainingAmount === 0} />
        <Text color={color} style={styles.name}>
          {name}
        </Text>
        <Text variant="bodyStrong" color={color} align="right" style={styles.amount}>
          {amountText}
          <Text variant="detail" color="muted">
            {totalText}
          </Text>
        </Text>
      </View>
    );
  });
  return (
    <Section label={t(isInProgress ? "cost.remaining" : "cost.total")}>
      <Card variant="filled">
        {rows.length > 0 ? (
          <IncrementalList batchSize={ROWS_PER_BATCH}>{rows}</IncrementalList>
        ) : (
          <Text>{t("cost.none")}</Text>
        )}
      </Card>
      <Text variant="detail" color="muted" style={styles.note}>
        {t("cost.note")}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
  amount: { maxWidth: "45%" },
  note: { paddingHorizontal: spacing.xs },
});
