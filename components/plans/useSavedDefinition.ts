import { useMemo } from "react";
import { useWorldData } from "@/context/world";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import { readDefinition } from "@/domain/world/plans";
import type { PlanRow } from "@/domain/world/rows";

export function useSavedDefinition(plan: PlanRow): PlanDefinition {
  const overrides = useWorldData((data) => data.overrides);
  return useMemo(() => readDefinition({ overrides }, plan), [overrides, plan]);
}
