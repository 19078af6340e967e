import planIcon from "@iconify-icons/material-symbols/account-tree-outline-rounded";
import { memo, useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatItemAmount } from "@/components/game/gameWording";
import { ItemAmountList } from "@/components/game/ItemAmount";
import { useGame } from "@/context/world";
import type { Unlockable } from "@/domain/game/types";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { ChecklistRow } from "./ChecklistRow";
import { useIsUnlocked } from "./progressHooks";
import { getRewardsLabel } from "./rewardWording";
import { usePlanUnlockable } from "./usePlanUnlockable";
import { useUnlockActions } from "./useUnlockActions";

interface UnlockRowProps {
  unlockable: Unlockable;
  /** Names the tier or tree of a row that is shown outside its group. */
  groupName?: string;
}

function CostList({ costs, isPaid }: Pick<Unlockable, "costs"> & { isPaid: boolean }): ReactElement {
  // The tick shows at once, and the glyphs fade in an interruptible render.
  return <ItemAmountList amounts={costs} muted={useDeferredValue(isPaid)} />;
}

/** A milestone or a research topic. */
export const UnlockRow = memo(function UnlockRow({ unlockable, groupName }: UnlockRowProps) {
  const { t } = useTranslation("progress");
  const game = useGame();
  const isUnlocked = useIsUnlocked(unlockable.id);
  const { setUnlocked } = useUnlockActions();
  const planUnlockable = usePlanUnlockable(unlockable);
  const { name, costs } = unlockable;
  const rewardsLabel = getRewardsLabel(game, unlockable);
  return (
    <ChecklistRow
      title={name}
      note={groupName}
      description={[...costs.map((cost) => formatItemAmount(game, cost)), rewardsLabel].filter(Boolean).join(". ")}
      checked={isUnlocked}
      onChange={(unlocked) => void setUnlocked(unlockable, unlocked)}
      action={
        costs.length > 0 && (
          <IconButton
            icon={planIcon}
            label={t("planThisFor", { name })}
            variant="text"
            color={isUnlocked ? "muted" : "accent"}
            onPress={planUnlockable}
          />
        )
      }
    >
      <CostList costs={costs} isPaid={isUnlocked} />
      {rewardsLabel !== null && (
        <Text variant="caption" color="muted">
          {rewardsLabel}
        </Text>
      )}
    </ChecklistRow>
  );
});
