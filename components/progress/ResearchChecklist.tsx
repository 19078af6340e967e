import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGameSelection } from "@/components/game/useGameSelection";
import { countUnlocked, sortLockedFirst } from "@/domain/progress/unlocks";
import { GroupedChecklist } from "./GroupedChecklist";
import { useUnlockables } from "./progressHooks";
import { UnlockSummary } from "./ProgressSummary";
import type { SegmentProps } from "./segments";
import type { UnlockGroup } from "./UnlockGroupSection";
import { useUnlocksForOrdering } from "./useOrderingSnapshot";

export function ResearchChecklist({ revealed }: SegmentProps): ReactElement {
  const { t } = useTranslation("progress");
  const researchTrees = useGameSelection((game) => game.researchTrees);
  const topics = useUnlockables("research");
  const unlocks = useUnlocksForOrdering();
  const groups = useMemo(
    () =>
      researchTrees.map(({ id, name }): UnlockGroup => {
        const treeTopics = topics.filter(({ treeId }) => treeId === id);
        const isComplete = countUnlocked(unlocks, treeTopics) === treeTopics.length;
        return { id, name, unlockables: sortLockedFirst(unlocks, treeTopics), section: isComplete ? "done" : "open" };
      }),
    [researchTrees, topics, unlocks],
  );
  return (
    <GroupedChecklist
      segment="research"
      groups={groups}
      revealed={revealed}
      summary={<UnlockSummary unlockables={topics} caption={t("summary.research")} />}
    />
  );
}
