import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from "react";
import type { Unlockable } from "@/domain/game/types";
import { Checklist } from "./Checklist";
import { ChecklistCard } from "./ChecklistRow";
import { UnlockGroupSection, type UnlockGroup } from "./UnlockGroupSection";
import { UnlockRow } from "./UnlockRow";
import { useUnlockSearch } from "./useUnlockSearch";

interface GroupedChecklistProps {
  segment: "milestones" | "research";
  groups: readonly UnlockGroup[];
  /** Becomes the only expanded group whenever it changes. */
  currentGroupId?: string;
  /** Expands in addition whenever it changes to a later group, which moves none of the rows above it. */
  nextGroupId?: string;
  revealed?: Unlockable;
  summary: ReactNode;
  actions?: ReactNode;
}

type Entry = UnlockGroup | Unlockable;

function isGroup(entry: Entry): entry is UnlockGroup {
  return "unlockables" in entry;
}

/** Collapsible groups, or the matching rows of all groups while the player searches. */
export function GroupedChecklist({
  groups,
  currentGroupId,
  nextGroupId,
  revealed,
  ...checklistProps
}: GroupedChecklistProps): ReactElement {
  const unlockables = useMemo(() => groups.flatMap((group) => group.unlockables), [groups]);
  const { query, setQuery, results } = useUnlockSearch(unlockables, revealed);
  const findGroup = (unlockable?: Unlockable): UnlockGroup | undefined =>
    unlockable && groups.find((group) => group.unlockables.includes(unlockable));
  const [expandedIds, setExpandedIds] = useState([findGroup(revealed)?.id ?? currentGroupId]);
  const [previousGroupId, setPreviousGroupId] = useState(currentGroupId);
  if (currentGroupId !== previousGroupId) {
    setPreviousGroupId(currentGroupId);
    setExpandedIds([currentGroupId]);
  }
  const nextIndex = groups.findIndex(({ id }) => id === nextGroupId);
  const [previousNextIndex, setPreviousNextIndex] = useState(nextIndex);
  if (nextIndex !== previousNextIndex) {
    setPreviousNextIndex(nextIndex);
    if (nextIndex > previousNextIndex) setExpandedIds((ids) => [...ids, nextGroupId]);
  }
  const toggleGroup = useCallback((groupId: string) => {
    setExpandedIds((ids) => (ids.includes(groupId) ? ids.filter((id) => id !== groupId) : [...ids, groupId]));
  }, []);

  return (
    <Checklist<Entry>
      {...checklistProps}
      query={query}
      onQueryChange={setQuery}
      items={results ?? groups}
      getSection={(entry) => (isGroup(entry) ? entry.section : "open")}
      keyExtractor={({ id }) => id}
      // A group has animation state of its own, so its cell must not be recycled for another group.
      getItemType={(entry) => (isGroup(entry) ? entry.id : "row")}
      renderItem={(entry) =>
        isGroup(entry) ? (
          <UnlockGroupSection group={entry} isExpanded={expandedIds.includes(entry.id)} onToggle={toggleGroup} />
        ) : (
          <ChecklistCard>
            <UnlockRow unlockable={entry} groupName={findGroup(entry)?.name} />
          </ChecklistCard>
        )
      }
    />
  );
}
