import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ItemAmountList } from "@/components/game/ItemAmount";
import { formatCompactNumber, formatSignedNumber } from "@/domain/numbers/formatNumber";
import type { PlanTotals, SolvedPlan } from "@/domain/planner/planResult";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { listMostChangedInputs, METRICS, type Metric } from "./compareMetrics";

const MAX_INPUT_COUNT = 4;
const MIN_SHOWN_CHANGE_PCT = 0.05;

export interface Comparison {
  /** The plan as it is now; null if it has no result. */
  current: PlanTotals | null;
  getMaximum: (metric: Metric) => number;
}

interface RowTotalsProps extends Comparison {
  plan: SolvedPlan;
  isLocked: boolean;
}

function MetricColumn({
  metric,
  plan,
  isLocked,
  current,
  getMaximum,
}: RowTotalsProps & { metric: Metric }): ReactElement {
  const { t } = useTranslation("editor");
  const value = plan.totals[metric];
  const currentValue = current?.[metric];
  const changePct = currentValue ? 100 * (value / currentValue - 1) : 0;
  const hasChange = Math.abs(changePct) >= MIN_SHOWN_CHANGE_PCT;
  const tone = isLocked || !hasChange ? "neutral" : changePct < 0 ? "success" : "error";
  const unitByMetric = {
    rawSum: t(plan.batch ? "compare.raw" : "compare.rawPerMinute"),
    powerMW: t("unit.megawatts"),
    wholeMachineCount: t("unit.machines", { count: value }),
  };
  return (
    <View style={styles.column}>
      <Text variant="caption" color="muted">
        <Text variant="bodyStrong" color={isLocked ? "muted" : "default"}>
          {formatCompactNumber(value)}
        </Text>
        {` ${unitByMetric[metric]}`}
      </Text>
      <View style={styles.change}>
        <ProgressBar fraction={value / (getMaximum(metric) || 1)} tone={tone} style={styles.bar} />
        <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={1.3} style={styles.changeText}>
          {hasChange ? `${formatSignedNumber(changePct, Math.abs(changePct) < 10 ? 1 : 0)}%` : " "}
        </Text>
      </View>
    </View>
  );
}

export function RowTotals(props: RowTotalsProps): ReactElement {
  const { t } = useTranslation("editor");
  const { plan, current, isLocked } = props;
  const inputs = listMostChangedInputs(plan.totals, current, MAX_INPUT_COUNT);
  const hiddenCount = plan.totals.raw.length + plan.totals.manual.length - inputs.length;
  return (
    <>
      <View style={styles.columns}>
        {METRICS.map((metric) => (
          <MetricColumn key={metric} metric={metric} {...props} />
        ))}
      </View>
      <ItemAmountList amounts={inputs} perMinute={!plan.batch} muted={isLocked}>
        {hiddenCount > 0 && (
          <Text variant="detail" color="muted">
            {`+${t("moreCount", { count: hiddenCount })}`}
          </Text>
        )}
      </ItemAmountList>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 8 },
  column: { flex: 1, justifyContent: "space-between" },
  change: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  bar: { flex: 1 },
  changeText: { minWidth: 38 },
});
