import { useTranslation } from "react-i18next";
import { getPointName } from "@/components/claims/pointWording";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { useCommit, useGame } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import {
  getCollectStopWrites,
  getEndRunWrites,
  getRetrySkippedWrites,
  getSkipStopWrites,
} from "@/domain/run/collectingRun";
import { playHaptic } from "@/ui/haptics";

export interface RunActions {
  collectStop: (point: MapPoint) => void;
  skipStop: (point: MapPoint) => void;
  retrySkipped: () => void;
  endRun: () => void;
}

export function useRunActions(): RunActions {
  const { t } = useTranslation("run");
  const game = useGame();
  const commit = useCommit();
  const commitWithUndo = useUndoableCommit();

  return {
    collectStop: (point) => {
      playHaptic("completion");
      void commitWithUndo(t("toast.collected", { name: getPointName(game, point) }), (data) =>
        getCollectStopWrites(data, point, new Date().toISOString()),
      );
    },
    skipStop: (point) =>
      void commitWithUndo(t("toast.skipped", { name: getPointName(game, point) }), (data) =>
        getSkipStopWrites(data, point.id),
      ),
    retrySkipped: () => void commit(getRetrySkippedWrites),
    endRun: () => void commitWithUndo(t("toast.ended"), getEndRunWrites),
  };
}
