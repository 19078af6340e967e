import { useCallback } from "react";
import { useCommit, type Commit } from "@/context/world";
import { showToast } from "@/ui/Toast";

/** Resolves to whether the writes were committed. */
export type UndoableCommit = (message: string, createWrites: Parameters<Commit>[0]) => Promise<boolean>;

/** Commits, then confirms with a toast that offers Undo. */
export function useUndoableCommit(): UndoableCommit {
  const commit = useCommit();
  return useCallback(
    async (message, createWrites) => {
      const result = await commit(createWrites);
      // A repeated press changes nothing, and its toast would replace the one that can undo the first.
      if (result.status === "committed" && result.changes.length > 0) showToast(message, { onUndo: result.undo });
      return result.status === "committed";
    },
    [commit],
  );
}
