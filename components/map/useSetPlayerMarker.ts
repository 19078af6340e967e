import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import type { Point2D } from "@/domain/map/mapBounds";
import { getSetMarkerWrites } from "@/domain/map/playerMarker";
import { getElevationAt, getRegionAt } from "@/domain/map/terrain";
import { playHaptic } from "@/ui/haptics";

/** Returns the handler of a long-press on the map. */
export function useSetPlayerMarker(): (position: Point2D) => void {
  const { t } = useTranslation("claims");
  const commitWithUndo = useUndoableCommit();
  return useCallback(
    (position) => {
      playHaptic("dragStart");
      const marker = { ...position, z: getElevationAt(position) };
      void commitWithUndo(t("toast.positionSet", { region: getRegionAt(position).name }), () =>
        getSetMarkerWrites(marker, new Date().toISOString()),
      );
    },
    [commitWithUndo, t],
  );
}
