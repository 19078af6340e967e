import duplicateIcon from "@iconify-icons/material-symbols/content-copy-outline-rounded";
import deleteIcon from "@iconify-icons/material-symbols/delete-outline-rounded";
import draftIcon from "@iconify-icons/material-symbols/edit-outline-rounded";
import menuIcon from "@iconify-icons/material-symbols/more-vert";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ItemGlyph } from "@/components/game/Glyph";
import { useGame } from "@/context/world";
import { isSavedPlan, type ListedPlan } from "@/domain/world/planList";
import { Badge } from "@/ui/Badge";
import { PressableCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { ProgressBar } from "@/ui/ProgressBar";
import { SwipeRow, type SwipeAction } from "@/ui/SwipeRow";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes, spacing } from "@/ui/theme";
import { describeGoal, getGoalItemId, getPlanGoal, getPlanName } from "./planWording";
import type { PlanActions } from "./usePlanActions";
import { usePlanFacts } from "./usePlanFacts";

const GLYPH_SIZE = 48;

interface PlanCardProps {
  plan: ListedPlan;
  actions: PlanActions;
  onOpenMenu: (plan: ListedPlan) => void;
}

/** Apart from `PlanCard`, so that a new summary does not rebuild the swipe gesture. */
function PlanCardContent({ plan, actions, onOpenMenu }: PlanCardProps): ReactElement {
  const styles = useStyles();
  const { badges, progress, editedText } = usePlanFacts(plan);
  const name = getPlanName(plan);
  const goal = getPlanGoal(plan);
  const goalText = describeGoal(useGame(), goal);
  const itemId = getGoalItemId(goal);

  return (
    <PressableCard
      label={[name, goalText, ...badges.map(({ label }) => label), progress?.text, editedText]
        .filter(Boolean)
        .join(", ")}
      variant={isSavedPlan(plan) ? "outlined" : "dashed"}
      onPress={() => actions.openPlan(plan)}
      onLongPress={() => onOpenMenu(plan)}
    >
      <View style={styles.heading}>
        {itemId === undefined ? (
          <View style={styles.emptyGlyph}>
            <Icon icon={draftIcon} />
          </View>
        ) : (
          <ItemGlyph itemId={itemId} size={GLYPH_SIZE} />
        )}
        <View style={styles.titles}>
          <Text variant="label" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={2}>
            {goalText}
          </Text>
        </View>
      </View>
      <View style={styles.facts}>
        {badges.map((badge, index) => (
          <Badge key={index} {...badge} />
        ))}
        <Text variant="detail" color="muted" style={styles.edited}>
          {editedText}
        </Text>
      </View>
      {progress && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={progress.fraction}
            tone={progress.fraction === 1 ? "success" : "accent"}
            style={styles.progressBar}
          />
          <Text variant="detailStrong" color={progress.fraction === 1 ? "success" : "default"}>
            {progress.text}
          </Text>
        </View>
      )}
    </PressableCard>
  );
}

export const PlanCard = memo(function PlanCard({ plan, actions, onOpenMenu }: PlanCardProps) {
  const { t } = useTranslation("plans");
  const styles = useStyles();
  const deleteAction = { icon: deleteIcon, destructive: true, onPress: () => actions.deletePlan(plan) };
  const swipeActions: SwipeAction[] = isSavedPlan(plan)
    ? [
        { label: t("action.duplicate"), icon: duplicateIcon, onPress: () => actions.duplicatePlan(plan) },
        { label: t("action.delete"), ...deleteAction },
      ]
    : [{ label: t("action.discard"), ...deleteAction }];

  return (
    <SwipeRow actions={swipeActions}>
      <PlanCardContent plan={plan} actions={actions} onOpenMenu={onOpenMenu} />
      <IconButton
        icon={menuIcon}
        label={t("options", { name: getPlanName(plan) })}
        variant="text"
        onPress={() => onOpenMenu(plan)}
        style={styles.menuButton}
      />
    </SwipeRow>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flexDirection: "row", alignItems: "center", gap: 12, paddingRight: sizes.touchTarget - spacing.md },
  titles: { flex: 1 },
  emptyGlyph: {
    width: GLYPH_SIZE,
    height: GLYPH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    backgroundColor: colors.controlRaised,
  },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  edited: { marginLeft: "auto" },
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  progressBar: { flex: 1 },
  menuButton: { position: "absolute", top: spacing.sm, right: spacing.xxs },
}));
