import checkIcon from "@iconify-icons/material-symbols/check-rounded";
import costIcon from "@iconify-icons/material-symbols/receipt-long-outline-rounded";
import clearIcon from "@iconify-icons/material-symbols/restart-alt-rounded";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { describeBlockers } from "@/components/editor/failureWording";
import { getStepTitle } from "@/components/editor/stepWording";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { useAvailability, useCommit, useGame, useWorldData } from "@/context/world";
import { listBuildEntries, type BuildEntry } from "@/domain/build/buildSheet";
import { getSetBuiltWrites, isStepBuilt } from "@/domain/build/builtSteps";
import { DEFAULT_CLOCK_PCT } from "@/domain/game/constants";
import { isMachineStep, type SolvedPlan } from "@/domain/planner/planResult";
import { Button } from "@/ui/Button";
import { playHaptic } from "@/ui/haptics";
import { Notice } from "@/ui/Notice";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { sizes, spacing } from "@/ui/theme";
import { BuildCostSheet } from "./BuildCostSheet";
import { BuildStepCard } from "./BuildStepCard";

function PlanNotices({ planId, plan }: { planId: string; plan: SolvedPlan }): ReactElement {
  const { t } = useTranslation("build");
  const game = useGame();
  const hasDraft = useWorldData(({ drafts }) => drafts.has(planId));
  const canSetClocks = useAvailability().isUnlocked(game.features.overclocking);
  const needsClocks = plan.steps
    .filter(isMachineStep)
    .some((step) => (step.evenClockPct ?? step.clockPct) !== DEFAULT_CLOCK_PCT);
  return (
    <>
      {needsClocks && !canSetClocks && <Notice message={t("clockNotice")} style={styles.item} />}
      {hasDraft && <Notice message={t("draftNotice")} style={styles.item} />}
      {plan.notices.length > 0 && <Notice tone="warning" message={t("substituteNotice")} style={styles.item} />}
      {describeBlockers(game, plan).map(({ itemId, title, message }) => (
        <Notice key={itemId} tone="warning" title={title} message={message} style={styles.item} />
      ))}
    </>
  );
}

export function BuildChecklist({ planId, plan }: { planId: string; plan: SolvedPlan }): ReactElement {
  const { t } = useTranslation("build");
  const game = useGame();
  const commit = useCommit();
  const commitWithUndo = useUndoableCommit();
  const isMotionReduced = useReducedMotion();
  const list = useRef<FlashListRef<BuildEntry>>(null);
  const [isCostOpen, setIsCostOpen] = useState(false);
  const builtSteps = useWorldData((data) => data.builtSteps);
  const entries = useMemo(() => listBuildEntries(plan), [plan]);
  const titlesByStepId = useMemo(
    () => new Map(plan.steps.map((step) => [step.id, getStepTitle(game, step)])),
    [game, plan],
  );
  const remainingEntries = entries.filter(({ step }) => !isStepBuilt(builtSteps, planId, step.id));
  const [nextEntry, followingEntry] = remainingEntries;
  const builtCount = entries.length - remainingEntries.length;
  // Opens on the last built step, so that the next one is in view with its context.
  const [initialIndex] = useState(nextEntry ? entries.indexOf(nextEntry) - 1 : 0);

  const setBuilt = useCallback(
    (stepId: string, isBuilt: boolean) => void commit(() => getSetBuiltWrites(planId, [stepId], isBuilt)),
    [commit, planId],
  );

  async function tickNextStep({ step }: BuildEntry): Promise<void> {
    playHaptic("completion");
    const result = await commit(() => getSetBuiltWrites(planId, [step.id], true));
    if (result.status !== "committed" || !followingEntry) return;
    await list.current?.scrollToIndex({ index: entries.indexOf(followingEntry) - 1, animated: !isMotionReduced });
  }

  function clearTicks(): void {
    void commitWithUndo(t("cleared"), () => getSetBuiltWrites(planId, [...titlesByStepId.keys()], false));
  }

  return (
    <>
      <View style={styles.progress}>
        <View style={styles.progressHeading}>
          <Text variant="figure" aria-live="polite">
            {t("progress", { built: builtCount, total: entries.length })}
          </Text>
          <Button label={t("cost.title")} icon={costIcon} onPress={() => setIsCostOpen(true)} />
        </View>
        <ProgressBar fraction={builtCount / entries.length} tone={nextEntry ? "accent" : "success"} />
      </View>
      <FlashList
        ref={list}
        data={entries}
        extraData={builtSteps}
        keyExtractor={({ step }) => step.id}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<PlanNotices planId={planId} plan={plan} />}
        ListFooterComponent={
          builtCount > 0 ? <Button label={t("clear")} icon={clearIcon} variant="text" onPress={clearTicks} /> : null
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <BuildStepCard
              entry={item}
              titlesByStepId={titlesByStepId}
              perMinute={plan.mode !== "batch"}
              isBuilt={isStepBuilt(builtSteps, planId, item.step.id)}
              isNext={item === nextEntry}
              onChange={setBuilt}
            />
          </View>
        )}
      />
      <View style={styles.footer}>
        {nextEntry ? (
          <Button
            label={t("tickNext", { step: titlesByStepId.get(nextEntry.step.id) })}
            icon={checkIcon}
            variant="primary"
            size="large"
            onPress={() => void tickNextStep(nextEntry)}
          />
        ) : (
          <Notice tone="success" title={t("complete")} />
        )}
      </View>
      <BuildCostSheet
        entries={entries}
        remainingEntries={remainingEntries}
        isOpen={isCostOpen}
        onClose={() => setIsCostOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
  progressHeading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  content: { paddingHorizontal: sizes.gutter },
  item: { marginBottom: spacing.sm },
  footer: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
});
