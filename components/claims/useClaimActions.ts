import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { getPointName } from "@/components/points/pointWording";
import { useClaimContext } from "@/context/useClaims";
import type { MapPoint } from "@/domain/game/types";
import { getClaimWrites, getDefaultClaimSettings, getUnclaimWrites } from "@/domain/map/claims";
import { playHaptic } from "@/ui/haptics";

/** `point` is a result of `getClaimablePoint`. Both actions show a toast with Undo. */
export interface ClaimActions {
  claimPoint: (point: MapPoint) => Promise<void>;
  unclaimPoint: (point: MapPoint) => Promise<void>;
}

export function useClaimActions(): ClaimActions {
  const { t } = useTranslation("claims");
  const context = useClaimContext();
  const commitWithUndo = useUndoableCommit();
  return useMemo(
    () => ({
      claimPoint: async (point) => {
        const settings = getDefaultClaimSettings(context, point);
        playHaptic("completion");
        await commitWithUndo(t("toast.claimed", { name: getPointName(context.game, point) }), (data) =>
          getClaimWrites(data, point.id, settings, new Date().toISOString()),
        );
      },
      unclaimPoint: async (point) => {
        await commitWithUndo(t("toast.unclaimed", { name: getPointName(context.game, point) }), (data) =>
          getUnclaimWrites(data, point.id),
        );
      },
    }),
    [commitWithUndo, context, t],
  );
}
