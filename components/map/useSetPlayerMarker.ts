import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useCommit } from "@/context/world";
import type { Point2D } from "@/domain/map/mapBounds";
import { getSetMarkerWrites } from "@/domain/map/playerMarker";
import { getElevationAt, getRegionAt } from "@/domain/map/terrain";
import { playHaptic } from "@/ui/haptics";
import { showToast } from "@/ui/Toast";

/** Returns the handler of a long-press on the map. */
export function useSetPlayerMarker(): (position: Point2D) => void {
  const { t } = useTranslation("claims");
  const commit = useCommit();
  return useCallback(
    (position) => {
      playHaptic("dragStart");
      const marker = { ...position, z: getElevationAt(position) };
      void commit(() => getSetMarkerWrites(marker, new Date().toISOString())).then((result) => {
        if (result.status === "failed") return;
        showToast(t("toast.positionSet", { region: getRegionAt(position).name }), { onUndo: result.undo });
      });
    },
    [commit, t],
  );
}
