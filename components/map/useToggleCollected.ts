import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { getPointName } from "@/components/points/pointWording";
import { useCommit, useGame } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getToggleCollectedWrites } from "@/domain/map/collected";
import { playHaptic } from "@/ui/haptics";
import { showToast } from "@/ui/Toast";

export function useToggleCollected(): (point: MapPoint) => Promise<void> {
  const { t } = useTranslation("map");
  const game = useGame();
  const commit = useCommit();
  return useCallback(
    async (point) => {
      const result = await commit((data) => getToggleCollectedWrites(data, point, new Date().toISOString()));
      if (result.status === "failed") return;
      const isCollected = result.changes.some(({ after }) => after !== null);
      playHaptic(isCollected ? "completion" : "selection");
      const message = t(isCollected ? "toast.collected" : "toast.uncollected", { name: getPointName(game, point) });
      showToast(message, { onUndo: result.undo });
    },
    [commit, game, t],
  );
}
