import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWorldData } from "@/context/world";
import { getWorkingTier, groupByTier } from "@/domain/progress/tiers";
import { countUnlocked, sortLockedFirst } from "@/domain/progress/unlocks";
import { GroupedChecklist } from "./GroupedChecklist";
import { useUnlockables } from "./progressHooks";
import { UnlockSummary } from "./ProgressSummary";
import type { SegmentProps } from "./segments";
import { TierPicker } from "./TierPicker";
import type { UnlockGroup } from "./UnlockGroupSection";
import { useUnlocksForOrdering } from "./useOrderingSnapshot";

export function MilestoneChecklist({ revealed }: SegmentProps): ReactElement {
  const { t } = useTranslation("progress");
  const allMilestones = useUnlockables("milestone");
  const unlocks = useUnlocksForOrdering();
  const tiers = useMemo(() => groupByTier(allMilestones), [allMilestones]);
  const currentTier = getWorkingTier(tiers, unlocks)?.tier;
  const nextTier = useWorldData((data) => getWorkingTier(tiers, data.unlocks)?.tier);
  const groups = useMemo(
    () =>
      tiers.map(({ tier, milestones }): UnlockGroup => {
        const isComplete = countUnlocked(unlocks, milestones) === milestones.length;
        const incompleteSection = tier < (currentTier ?? 0) ? "skipped" : "open";
        return {
          id: String(tier),
          name: t("tier", { tier }),
          unlockables: sortLockedFirst(unlocks, milestones),
          section: isComplete ? "done" : incompleteSection,
        };
      }),
    [currentTier, t, tiers, unlocks],
  );
  const caption = nextTier === undefined ? t("summary.milestones") : t("summary.workingOnTier", { tier: nextTier });
  return (
    <GroupedChecklist
      segment="milestones"
      groups={groups}
      currentGroupId={currentTier?.toString()}
      nextGroupId={nextTier?.toString()}
      revealed={revealed}
      summary={<UnlockSummary unlockables={allMilestones} caption={caption} />}
      actions={<TierPicker />}
    />
  );
}
