import { useTranslation } from "react-i18next";
import { useThrottledCallback } from "use-debounce";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { getPointName } from "@/components/points/pointWording";
import { useGame } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getCollectAndMoveWrites } from "@/domain/map/collected";
import { playHaptic } from "@/ui/haptics";

/** The button then stands for the next point, which the second press of a double press must not collect. */
const MIN_PRESS_INTERVAL_MS = 400;

/** For a point that the player was guided to. One Undo reverts both the mark and the move. */
export function useCollectAndMove(): (point: MapPoint) => void {
  const { t } = useTranslation("map");
  const game = useGame();
  const commitWithUndo = useUndoableCommit();
  const collectAndMove = (point: MapPoint): void => {
    playHaptic("completion");
    void commitWithUndo(t("toast.collected", { name: getPointName(game, point) }), (data) =>
      getCollectAndMoveWrites(data, point, new Date().toISOString()),
    );
  };
  return useThrottledCallback(collectAndMove, MIN_PRESS_INTERVAL_MS, { trailing: false });
}
