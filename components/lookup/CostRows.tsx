import checkIcon from "@iconify-icons/material-symbols/check-circle-outline-rounded";
import pendingIcon from "@iconify-icons/material-symbols/radio-button-unchecked";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatItemAmount, getUnlockableLabel } from "@/components/game/gameWording";
import { MachineGlyph } from "@/components/game/Glyph";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useGame, useUnlockedIds } from "@/context/world";
import type { ItemAmount, Machine, Unlockable } from "@/domain/game/types";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { spacing } from "@/ui/theme";

export function BuildCostRow({ machine, cost }: { machine: Machine; cost: ItemAmount }): ReactElement {
  return (
    <Row
      title={machine.name}
      detail={formatItemAmount(useGame(), cost)}
      leading={<MachineGlyph machineId={machine.id} />}
      style={styles.row}
    />
  );
}

export function UnlockCostRow({ unlockable, cost }: { unlockable: Unlockable; cost: ItemAmount }): ReactElement {
  const { t } = useTranslation("lookup");
  const game = useGame();
  const navigation = useAppNavigation();
  const isUnlocked = useUnlockedIds().has(unlockable.id);
  const amount = formatItemAmount(game, cost);
  return (
    <Row
      title={getUnlockableLabel(game, unlockable.id)}
      detail={isUnlocked ? t("paidCost", { amount }) : amount}
      leading={<Icon icon={isUnlocked ? checkIcon : pendingIcon} color={isUnlocked ? "success" : "muted"} />}
      chevron
      onPress={() => navigation.push("Progress", { unlockableId: unlockable.id })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs } });
