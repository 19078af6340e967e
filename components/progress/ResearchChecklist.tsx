import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGameSelection } from "@/components/game/useGameSelection";
import { GroupedChecklist } from "./GroupedChecklist";
import { useUnlockables } from "./progressHooks";
import { UnlockSummary } from "./ProgressSummary";
import type { SegmentProps } from "./segments";

export function ResearchChecklist({ revealed }: SegmentProps): ReactElement {
  const { t } = useTranslation("progress");
  const researchTrees = useGameSelection((game) => game.researchTrees);
  const topics = useUnlockables("research");
  const groups = useMemo(
    () => researchTrees.map((tree) => ({ ...tree, unlockables: topics.filter(({ treeId }) => treeId === tree.id) })),
    [researchTrees, topics],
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
