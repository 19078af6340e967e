import type { ItemAmount } from "@/domain/game/types";
import type { PlanTotals } from "@/domain/planner/planResult";
import type { RecipeRow } from "./useRecipeRows";

export const METRICS = ["rawSum", "powerMW", "wholeMachineCount"] as const satisfies readonly (keyof PlanTotals)[];

export type Metric = (typeof METRICS)[number];

export function getRowTotals({ outcome }: RecipeRow): PlanTotals | null {
  return outcome?.result.status === "solved" ? outcome.result.totals : null;
}

/** Unlocked rows before locked ones, each by ascending `metric`, with the rows that fail last. */
export function sortRows(rows: readonly RecipeRow[], metric: Metric): RecipeRow[] {
  const getValue = (row: RecipeRow): number => getRowTotals(row)?.[metric] ?? Number.MAX_VALUE;
  return [...rows].sort(
    (first, second) => Number(first.isLocked) - Number(second.isLocked) || getValue(first) - getValue(second),
  );
}

export function getMetricMaximum(rows: readonly RecipeRow[], metric: Metric): number {
  return Math.max(0, ...rows.map((row) => getRowTotals(row)?.[metric] ?? 0));
}

/** At most `count` of the row's resources. Those that differ most from the current plan are kept. */
export function listMostChangedInputs(totals: PlanTotals, current: PlanTotals | null, count: number): ItemAmount[] {
  const inputs = [...totals.raw, ...totals.manual];
  if (inputs.length <= count) return inputs;
  const getChange = ({ itemId, amount }: ItemAmount): number =>
    Math.abs(amount - (current?.raw.find((raw) => raw.itemId === itemId)?.amount ?? 0));
  return inputs.sort((first, second) => getChange(second) - getChange(first)).slice(0, count);
}
