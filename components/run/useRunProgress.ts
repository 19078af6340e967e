import { useMemo } from "react";
import { useMapData, useWorldData } from "@/context/world";
import { getCollectingRun, getRunProgress, type RunProgress } from "@/domain/run/collectingRun";

/** Returns null when no run has started. */
export function useRunProgress(): RunProgress | null {
  const mapData = useMapData();
  const run = useWorldData(getCollectingRun);
  const collected = useWorldData((data) => data.collected);
  return useMemo(() => run && getRunProgress(mapData, run, collected), [collected, mapData, run]);
}
