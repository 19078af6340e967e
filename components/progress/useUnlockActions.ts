import { useTranslation } from "react-i18next";
import { useCommit } from "@/context/world";
import type { Unlockable } from "@/domain/game/types";
import { getSetUnlockedWrites } from "@/domain/progress/unlocks";
import { showToast } from "@/ui/Toast";

interface UnlockActions {
  /** `offersUndo` is for a row that leaves its filtered list, and so cannot be tapped again. */
  setUnlocked: (unlockable: Unlockable, unlocked: boolean, offersUndo?: boolean) => Promise<void>;
  setGroupUnlocked: (groupName: string, unlockables: readonly Unlockable[], unlocked: boolean) => Promise<void>;
}

export function useUnlockActions(): UnlockActions {
  const { t } = useTranslation("progress");
  const commit = useCommit();
  return {
    async setUnlocked(unlockable, unlocked, offersUndo = false) {
      const result = await commit(({ unlocks }) => getSetUnlockedWrites(unlocks, [unlockable], unlocked));
      if (result.status !== "committed" || !offersUndo) return;
      showToast(t(unlocked ? "row.ticked" : "row.unticked", { name: unlockable.name }), { onUndo: result.undo });
    },
    async setGroupUnlocked(name, unlockables, unlocked) {
      const result = await commit(({ unlocks }) => getSetUnlockedWrites(unlocks, unlockables, unlocked));
      if (result.status !== "committed") return;
      const message = t(unlocked ? "group.ticked" : "group.unticked", { name, count: result.changes.length });
      showToast(message, { onUndo: result.undo });
    },
  };
}
