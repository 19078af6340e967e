import { useOpenNewPlan } from "@/context/useOpenNewPlan";
import { useGame, useWorldStore } from "@/context/world";
import { getUnlockableLabel } from "@/components/game/gameWording";
import type { Unlockable } from "@/domain/game/types";
import { createBatchDefinition } from "@/domain/planner/edits/batchEdits";
import { getCostsToPlan } from "@/domain/progress/deliveries";

/** Returns a function that opens a Batch plan for what `unlockable` still needs. */
export function usePlanUnlockable(unlockable: Unlockable): () => void {
  const game = useGame();
  const worldStore = useWorldStore();
  const openNewPlan = useOpenNewPlan();
  return () => {
    const definition = createBatchDefinition(getCostsToPlan(worldStore.getState().data, unlockable));
    void openNewPlan({ definition, suggestedName: getUnlockableLabel(game, unlockable.id) });
  };
}
