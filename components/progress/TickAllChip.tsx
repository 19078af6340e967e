import tickAllIcon from "@iconify-icons/material-symbols/done-all-rounded";
import untickAllIcon from "@iconify-icons/material-symbols/remove-done-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Unlockable } from "@/domain/game/types";
import { Chip } from "@/ui/Chip";
import { useUnlockedCount } from "./progressHooks";
import { useUnlockActions } from "./useUnlockActions";

interface TickAllChipProps {
  groupName: string;
  unlockables: readonly Unlockable[];
  raised?: boolean;
}

export function TickAllChip({ groupName, unlockables, raised }: TickAllChipProps): ReactElement {
  const { t } = useTranslation("progress");
  const { setGroupUnlocked } = useUnlockActions();
  const isComplete = useUnlockedCount(unlockables) === unlockables.length;
  return (
    <Chip
      label={t(isComplete ? "group.untickAll" : "group.tickAll")}
      accessibilityLabel={t(isComplete ? "group.untickAllIn" : "group.tickAllIn", { name: groupName })}
      icon={isComplete ? untickAllIcon : tickAllIcon}
      raised={raised}
      onPress={() => void setGroupUnlocked(groupName, unlockables, !isComplete)}
    />
  );
}
