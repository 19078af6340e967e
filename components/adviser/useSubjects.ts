import { useMemo } from "react";
import { useAvailability, useGame, useWorldData } from "@/context/world";
import { listSubjects, type Subject } from "@/domain/adviser/subjects";

export function useSubjects(): readonly Subject[] {
  const game = useGame();
  const availability = useAvailability();
  const plans = useWorldData((data) => data.plans);
  const overrides = useWorldData((data) => data.overrides);
  const unlocks = useWorldData((data) => data.unlocks);
  const deliveries = useWorldData((data) => data.deliveries);
  return useMemo(
    () => listSubjects({ game, availability }, { plans, overrides, unlocks, deliveries }),
    [game, availability, plans, overrides, unlocks, deliveries],
  );
}
