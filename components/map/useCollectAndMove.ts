import { useTranslation } from "react-i18next";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { getPointName } from "@/components/points/pointWording";
import { useGame } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getCollectAndMoveWrites } from "@/domain/map/collected";
import { playHaptic } from "@/ui/haptics";

/** For a point that the player was guided to. One Undo reverts both the mark and the move. */
export function useCollectAndMove(): (point: MapPoint) => void {
  const { t } = useTranslation("map");
  const game = useGame();
  const commitWithUndo = useUndoableCommit();
  return (point) => {
    playHaptic("completion");
    void commitWithUndo(t("toast.collected", { name: getPointName(game, point) }), (data) =>
      getCollectAndMoveWrites(data, point, new Date().toISOString()),
    );
  };
}
