import powerIcon from "@iconify-icons/material-symbols/bolt-outline-rounded";
import completeIcon from "@iconify-icons/material-symbols/check-rounded";
import builtIcon from "@iconify-icons/material-symbols/construction-rounded";
import duplicateIcon from "@iconify-icons/material-symbols/content-copy-outline-rounded";
import deleteIcon from "@iconify-icons/material-symbols/delete-outline-rounded";
import draftIcon from "@iconify-icons/material-symbols/edit-outline-rounded";
import menuIcon from "@iconify-icons/material-symbols/more-vert";
import warningIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import { memo, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ItemGlyph } from "@/components/game/Glyph";
import { useGame, useWorldData } from "@/context/world";
import { countBuiltSteps } from "@/domain/build/builtSteps";
import { getPlanId, isSavedPlan, type ListedPlan } from "@/domain/world/planList";
import { formatRelativeTime } from "@/locales/formatTime";
import { Badge } from "@/ui/Badge";
import { PressableCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { SwipeRow, type SwipeAction } from "@/ui/SwipeRow";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes, spacing } from "@/ui/theme";
import { describeGoal, getGoalItemId, getPlanGoal, getPlanName } from "./planWording";
import { QueuedTask } from "./QueuedTask";
import type { PlanActions } from "./usePlanActions";
import { usePlanSummary, type PlanSummary } from "./usePlanSummary";

type BadgeProps = ComponentProps<typeof Badge>;

const GLYPH_SIZE = 48;
const NO_STEP_IDS: readonly string[] = [];

function usePlanBadges(plan: ListedPlan, summary: PlanSummary | null): BadgeProps[] {
  const { t } = useTranslation(["plans", "build"]);
  const planId = getPlanId(plan);
  const stepIds = summary?.status === "solved" ? summary.stepIds : NO_STEP_IDS;
  const builtCount = useWorldData(({ builtSteps }) => countBuiltSteps(builtSteps, planId, stepIds));
  const hasUnsavedChanges = useWorldData(({ drafts }) => isSavedPlan(plan) && drafts.has(planId));

  const badges: BadgeProps[] = [{ label: t(`mode.${getPlanGoal(plan).mode}`) }];
  if (summary === null) badges.push({ label: t("power", { amount: "…" }), icon: powerIcon });
  if (summary?.status === "solved") badges.push({ label: summary.powerText, icon: powerIcon, iconColor: "accent" });
  if (summary?.status === "failed") badges.push({ label: t("needsAttention"), icon: warningIcon, tone: "warning" });
  if (builtCount > 0) {
    const label = t("build:progress", { built: builtCount, total: stepIds.length });
    badges.push(
      builtCount === stepIds.length ? { label, icon: completeIcon, tone: "success" } : { label, icon: builtIcon },
    );
  }
  if (hasUnsavedChanges) badges.push({ label: t("hasDraft"), icon: draftIcon, tone: "warning" });
  return badges;
}

interface PlanCardProps {
  plan: ListedPlan;
  actions: PlanActions;
  onOpenMenu: (plan: ListedPlan) => void;
}

export const PlanCard = memo(function PlanCard({ plan, actions, onOpenMenu }: PlanCardProps) {
  const { t } = useTranslation("plans");
  const styles = useStyles();
  const { summary, refreshSummary } = usePlanSummary(plan);
  const badges = usePlanBadges(plan, summary);
  const name = getPlanName(plan);
  const goal = getPlanGoal(plan);
  const goalText = describeGoal(useGame(), goal);
  const itemId = getGoalItemId(goal);
  const editedText = formatRelativeTime(plan.updatedAt);

  const deleteAction = { icon: deleteIcon, destructive: true, onPress: () => actions.deletePlan(plan) };
  const swipeActions: SwipeAction[] = isSavedPlan(plan)
    ? [
        { label: t("action.duplicate"), icon: duplicateIcon, onPress: () => actions.duplicatePlan(plan) },
        { label: t("action.delete"), ...deleteAction },
      ]
    : [{ label: t("action.discard"), ...deleteAction }];

  return (
    // The key closes a swiped row when the list recycles it for another plan.
    <SwipeRow key={getPlanId(plan)} actions={swipeActions}>
      <PressableCard
        label={[name, goalText, ...badges.map(({ label }) => label), editedText].join(", ")}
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
      </PressableCard>
      <IconButton
        icon={menuIcon}
        label={t("options", { name })}
        variant="text"
        onPress={() => onOpenMenu(plan)}
        style={styles.menuButton}
      />
      {refreshSummary && <QueuedTask task={refreshSummary} />}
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
  menuButton: { position: "absolute", top: spacing.sm, right: spacing.xxs },
}));
