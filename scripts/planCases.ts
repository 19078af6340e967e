import { readFileSync } from "node:fs";

import {
  EMPTY_PLAN_DEFINITION,
  type PlanDefinition,
  type PlanMode,
  type PlanTarget,
} from "@/domain/planner/planDefinition";

/** A plan to solve as new, with the default objective and world settings. Each override pins its recipe. */
export interface PlanCase {
  id: string;
  mode: PlanMode;
  /** A key of `profiles`. */
  profile: string;
  targets: PlanTarget[];
  overrides: { itemId: string; recipeId: string; clockPct: number; somersloops: number }[];
  generatorId?: string;
  fuelItemId?: string;
  generatorCount?: number;
  /** Gross output. */
  targetMW?: number;
}

interface PlanCaseFile {
  /** Unlocked ids by profile name. */
  profiles: Record<string, string[]>;
  cases: PlanCase[];
}

function createDefinition(planCase: PlanCase): PlanDefinition {
  const { mode, targets, overrides, generatorId, fuelItemId, generatorCount, targetMW } = planCase;
  const basis = generatorCount === undefined ? "grossMW" : "generatorCount";
  const amount = generatorCount ?? targetMW ?? 0;
  return {
    ...EMPTY_PLAN_DEFINITION,
    mode,
    targets,
    power: generatorId && fuelItemId ? { generatorId, fuelItemId, basis, amount, clockPct: 100 } : null,
    overrides: overrides.map((override) => ({ ...override, isPinned: true, batchMachineCount: 1 })),
  };
}

export function readPlanCases(path: string): { id: string; unlockedIds: Set<string>; definition: PlanDefinition }[] {
  const { profiles, cases } = JSON.parse(readFileSync(path, "utf8")) as PlanCaseFile;
  return cases.map((planCase) => {
    const unlockedIds = profiles[planCase.profile];
    if (!unlockedIds) throw new Error(`Case "${planCase.id}" has the unknown profile "${planCase.profile}"`);
    return { id: planCase.id, unlockedIds: new Set(unlockedIds), definition: createDefinition(planCase) };
  });
}
