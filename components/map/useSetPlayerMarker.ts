import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import type { Position } from "@/domain/game/types";
import type { Point2D } from "@/domain/map/mapBounds";
import { getSetMarkerWrites } from "@/domain/map/playerMarker";
import { getRegionAt, getSurfacePosition } from "@/domain/map/terrain";
import { playHaptic } from "@/ui/haptics";

/** Returns the handler of a long-press on the map. A position without `z` is put on the surface. */
export function useSetPlayerMarker(): (position: Point2D | Position) => void {
  const { t } = useTranslation("map");
  const commitWithUndo = useUndoableCommit();
  return useCallback(
    (position) => {
      playHaptic("dragStart");
      const marker = "z" in position ? position : getSurfacePosition(position);
      const message = t("toast.positionSet", { region: getRegionAt(marker).name });
      void commitWithUndo(message, () => getSetMarkerWrites(marker, new Date().toISOString()));
    },
    [commitWithUndo, t],
  );
}
