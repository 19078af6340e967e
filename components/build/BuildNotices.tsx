import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeBlockers } from "@/components/editor/failureWording";
import { useAvailability, useGame, useWorldData } from "@/context/world";
import { DEFAULT_CLOCK_PCT } from "@/domain/game/constants";
import { isMachineStep, type SolvedPlan } from "@/domain/planner/planResult";
import { Notice } from "@/ui/Notice";
import { spacing } from "@/ui/theme";

export function BuildNotices({ planId, plan }: { planId: string; plan: SolvedPlan }): ReactElement {
  const { t } = useTranslation("build");
  const game = useGame();
  const hasDraft = useWorldData(({ drafts }) => drafts.has(planId));
  const canSetClocks = useAvailability().isUnlocked(game.features.overclocking);
  const needsClocks = plan.steps
    .filter(isMachineStep)
    .some((step) => (step.evenClockPct ?? step.clockPct) !== DEFAULT_CLOCK_PCT);
  return (
    <>
      {needsClocks && !canSetClocks && <Notice message={t("clockNotice")} style={styles.notice} />}
      {hasDraft && <Notice message={t("draftNotice")} style={styles.notice} />}
      {plan.notices.length > 0 && <Notice tone="warning" message={t("substituteNotice")} style={styles.notice} />}
      {describeBlockers(game, plan).map(({ title, message }) => (
        <Notice key={message} tone="warning" title={title} message={message} style={styles.notice} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
