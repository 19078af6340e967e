import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useClaimContext } from "@/context/useClaims";
import { useCommit } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getClaimWrites, getDefaultClaimSettings, getUnclaimWrites } from "@/domain/map/claims";
import { playHaptic } from "@/ui/haptics";
import { showToast } from "@/ui/Toast";
import { getPointName } from "./pointWording";

/** `point` is a result of `getClaimablePoint`. Both actions show a toast with Undo. */
export interface ClaimActions {
  claimPoint: (point: MapPoint) => Promise<void>;
  unclaimPoint: (point: MapPoint) => Promise<void>;
}

export function useClaimActions(): ClaimActions {
  const { t } = useTranslation("claims");
  const context = useClaimContext();
  const commit = useCommit();
  return useMemo(
    () => ({
      claimPoint: async (point) => {
        const settings = getDefaultClaimSettings(context, point);
        const result = await commit((data) => getClaimWrites(data, point.id, settings, new Date().toISOString()));
        if (result.status === "failed" || result.changes.length === 0) return;
        playHaptic("completion");
        showToast(t("toast.claimed", { name: getPointName(context.game, point) }), { onUndo: result.undo });
      },
      unclaimPoint: async (point) => {
        const result = await commit((data) => getUnclaimWrites(data, point.id));
        if (result.status === "failed" || result.changes.length === 0) return;
        showToast(t("toast.unclaimed", { name: getPointName(context.game, point) }), { onUndo: result.undo });
      },
    }),
    [commit, context, t],
  );
}
