import { useMemo } from "react";
import { useWorldData } from "@/context/world";
import type { PointMarks } from "@/domain/map/nearestSearch";

export function usePointMarks(): PointMarks {
  const collected = useWorldData((data) => data.collected);
  const claims = useWorldData((data) => data.claims);
  return useMemo(() => ({ collected, claims }), [collected, claims]);
}
