import type { PlanDefinition } from "@/domain/planner/planDefinition";
import { getDiscardDraftWrites, isSameDefinition, readSavedDefinition } from "./plans";
import { putRow, type RowWrite } from "./rowChanges";
import type { DraftRow } from "./rows";
import type { WorldData } from "./worldData";

/** A plan that was never saved has nothing to lose until it has a target. */
export function hasUnsavedChanges(
  data: Pick<WorldData, "plans" | "overrides">,
  planId: string,
  definition: PlanDefinition,
): boolean {
  const savedDefinition = readSavedDefinition(data, planId);
  if (savedDefinition) return !isSameDefinition(savedDefinition, definition);
  return definition.targets.length > 0 || definition.power !== null;
}

/** Stores the draft, or deletes it when it holds no unsaved change. */
export function getDraftWrites(data: WorldData, draft: Omit<DraftRow, "updatedAt">): RowWrite[] {
  if (!hasUnsavedChanges(data, draft.planId, draft.definition)) return getDiscardDraftWrites(data, draft.planId);
  const storedDraft = data.drafts.get(draft.planId);
  if (storedDraft && isSameDefinition(storedDraft.definition, draft.definition)) return [];
  return [putRow("drafts", { ...draft, updatedAt: new Date().toISOString() })];
}

/** The draft of a never-saved plan that has the same name and definition. */
export function findIdenticalDraft(
  { drafts, plans }: WorldData,
  { definition, suggestedName }: Pick<DraftRow, "definition" | "suggestedName">,
): DraftRow | undefined {
  return [...drafts.values()].find(
    (draft) =>
      !plans.has(draft.planId) &&
      draft.suggestedName === suggestedName &&
      isSameDefinition(draft.definition, definition),
  );
}
