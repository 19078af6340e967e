import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWorldData } from "@/context/world";
import { getWorkingTier, groupByTier, type Tier } from "@/domain/progress/tiers";
import { countUnlocked } from "@/domain/progress/unlocks";
import { GroupedChecklist } from "./GroupedChecklist";
import { useUnlockables } from "./progressHooks";
import { UnlockSummary } from "./ProgressSummary";
import type { SegmentProps } from "./segments";
import { TierPicker } from "./TierPicker";
import { useUnlocksForOrdering } from "./useOrderingSnapshot";

function MilestoneSummary({ tiers }: { tiers: readonly Tier[] }): ReactElement {
  const { t } = useTranslation("progress");
  const tier = useWorldData(({ unlocks }) => getWorkingTier(tiers, unlocks)?.tier);
  const caption = tier === undefined ? t("summary.milestones") : t("summary.workingOnTier", { tier });
  return <UnlockSummary unlockables={useUnlockables("milestone")} caption={caption} />;
}

export function MilestoneChecklist({ revealed }: SegmentProps): ReactElement {
  const { t } = useTranslation("progress");
  const allMilestones = useUnlockables("milestone");
  const unlocks = useUnlocksForOrdering();
  const tiers = useMemo(() => groupByTier(allMilestones), [allMilestones]);
  const groups = useMemo(
    () =>
      tiers.map(({ tier, milestones }) => ({ id: String(tier), name: t("tier", { tier }), unlockables: milestones })),
    [t, tiers],
  );
  return (
    <GroupedChecklist
      segment="milestones"
      groups={groups}
      currentGroupId={getWorkingTier(tiers, unlocks)?.tier.toString()}
      isDone={(group) => countUnlocked(unlocks, group.unlockables) === group.unlockables.length}
      revealed={revealed}
      summary={<MilestoneSummary tiers={tiers} />}
      actions={<TierPicker />}
    />
  );
}
