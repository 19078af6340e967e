import milestoneIcon from "@iconify-icons/material-symbols/flag-outline-rounded";
import phaseIcon from "@iconify-icons/material-symbols/rocket-launch-outline-rounded";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getUnlockableLabel } from "@/components/game/gameWording";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useAvailability, useGame, useWorldData } from "@/context/world";
import type { Unlockable } from "@/domain/game/types";
import { findUpNext } from "@/domain/progress/upNext";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { sizes, spacing } from "@/ui/theme";
import { usePlanUnlockable } from "./usePlanUnlockable";

// At font scale 1. When the name would get less than this, the button wraps to its own line.
const MIN_GOAL_WIDTH = 160;

function GoalCard({ unlockable }: { unlockable: Unlockable }): ReactElement {
  const { t } = useTranslation("progress");
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const planUnlockable = usePlanUnlockable(unlockable);
  const name = getUnlockableLabel(useGame(), unlockable.id);
  return (
    <Card variant="filled" style={styles.card}>
      <Pressable
        role="link"
        label={t("upNext.open", { name })}
        pressedScale={0.98}
        onPress={() => navigation.push("Progress", { unlockableId: unlockable.id })}
        style={[styles.goal, { flexBasis: MIN_GOAL_WIDTH * fontScale }]}
      >
        <Icon icon={unlockable.kind === "elevatorPhase" ? phaseIcon : milestoneIcon} size={28} color="accent" />
        <View style={styles.lines}>
          <Text variant="eyebrow">{t("upNext.eyebrow")}</Text>
          <Text variant="bodyStrong">{name}</Text>
        </View>
      </Pressable>
      <Button
        label={t("planThis")}
        accessibilityLabel={t("planThisFor", { name: unlockable.name })}
        variant="raised"
        onPress={planUnlockable}
      />
    </Card>
  );
}

/** The next elevator phase or milestone. Renders nothing once all are ticked. */
export function UpNextCard(): ReactNode {
  const game = useGame();
  const availability = useAvailability();
  const unlocks = useWorldData((data) => data.unlocks);
  const unlockable = useMemo(() => findUpNext(game, availability, unlocks), [game, availability, unlocks]);
  return unlockable && <GoalCard unlockable={unlockable} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    paddingVertical: spacing.sm,
  },
  goal: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: sizes.touchTarget,
  },
  lines: { flex: 1 },
});
