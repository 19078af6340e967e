import { useTranslation } from "react-i18next";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { useCollectAndMove } from "@/components/map/useCollectAndMove";
import { getPointName } from "@/components/points/pointWording";
import { useCommit, useGame } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import {
  getEndRunWrites,
  getRestoreStopWrites,
  getRetrySkippedWrites,
  getSkipStopWrites,
} from "@/domain/run/collectingRun";

export interface RunActions {
  collectStop: (point: MapPoint) => void;
  skipStop: (point: MapPoint) => void;
  restoreStop: (point: MapPoint) => void;
  retrySkipped: () => void;
  endRun: () => void;
}

export function useRunActions(): RunActions {
  const { t } = useTranslation("run");
  const game = useGame();
  const commit = useCommit();
  const commitWithUndo = useUndoableCommit();
  const collectStop = useCollectAndMove();

  return {
    collectStop,
    skipStop: (point) =>
      void commitWithUndo(t("toast.skipped", { name: getPointName(game, point) }), (data) =>
        getSkipStopWrites(data, point.id),
      ),
    restoreStop: (point) =>
      void commitWithUndo(t("toast.restored", { name: getPointName(game, point) }), (data) =>
        getRestoreStopWrites(data, point.id),
      ),
    retrySkipped: () => void commit(getRetrySkippedWrites),
    endRun: () => void commitWithUndo(t("toast.ended"), getEndRunWrites),
  };
}
