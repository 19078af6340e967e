import planIcon from "@iconify-icons/material-symbols/account-tree-outline-rounded";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getUnlockableLabel } from "@/components/game/gameWording";
import { ItemAmountList } from "@/components/game/ItemAmount";
import { useGame } from "@/context/world";
import type { Unlockable } from "@/domain/game/types";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { ChecklistCard, ChecklistRow } from "./ChecklistRow";
import { PhasePartRow, type PhasePart } from "./PhasePartRow";
import { useIsUnlocked } from "./progressHooks";
import { usePlanUnlockable } from "./usePlanUnlockable";
import { useUnlockActions } from "./useUnlockActions";

interface PhaseCardProps {
  phase: Unlockable;
  /** The next phase to deliver, which has the screen's main action. */
  isCurrent: boolean;
  onEditPart: (part: PhasePart) => void;
}

export const PhaseCard = memo(function PhaseCard({ phase, isCurrent, onEditPart }: PhaseCardProps) {
  const { t } = useTranslation("progress");
  const game = useGame();
  const isDelivered = useIsUnlocked(phase.id);
  const { setUnlocked } = useUnlockActions();
  const planPhase = usePlanUnlockable(phase);
  const { unlocksTiers = [] } = phase;
  const planLabel = t("planThisFor", { name: phase.name });
  const outcome =
    unlocksTiers.length > 0
      ? t("elevator.opensTiers", { count: unlocksTiers.length, tiers: unlocksTiers.join(t("elevator.tierSeparator")) })
      : t("elevator.finalPhase");

  return (
    <ChecklistCard>
      <ChecklistRow
        title={getUnlockableLabel(game, phase.id)}
        description={outcome}
        checked={isDelivered}
        onChange={(delivered) => void setUnlocked(phase, delivered)}
        action={isDelivered && <IconButton icon={planIcon} label={planLabel} variant="text" onPress={planPhase} />}
      >
        {isDelivered && <ItemAmountList amounts={phase.costs} muted />}
        <Text variant={isDelivered ? "caption" : "detail"} color="muted">
          {outcome}
        </Text>
      </ChecklistRow>
      {!isDelivered && (
        <View>
          {phase.costs.map((cost) => (
            <PhasePartRow key={cost.itemId} phase={phase} cost={cost} onEdit={onEditPart} />
          ))}
          <Button
            label={t("planThis")}
            accessibilityLabel={planLabel}
            icon={planIcon}
            variant={isCurrent ? "primary" : "raised"}
            onPress={planPhase}
            style={styles.planButton}
          />
        </View>
      )}
    </ChecklistCard>
  );
});

const styles = StyleSheet.create({ planButton: { margin: 14, marginTop: spacing.sm } });
