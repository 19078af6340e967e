import checkIcon from "@iconify-icons/material-symbols/check-rounded";
import earlierIcon from "@iconify-icons/material-symbols/expand-less-rounded";
import costIcon from "@iconify-icons/material-symbols/receipt-long-outline-rounded";
import clearIcon from "@iconify-icons/material-symbols/restart-alt-rounded";
import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { getStepTitle } from "@/components/editor/stepWording";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { useCommit, useGame, useWorldData } from "@/context/world";
import { listBuildEntries, type BuildEntry } from "@/domain/build/buildSheet";
import { getSetBuiltWrites, isStepBuilt } from "@/domain/build/builtSteps";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { Button } from "@/ui/Button";
import { EDGE_FADE_HEIGHT, EdgeFade } from "@/ui/EdgeFade";
import { playHaptic } from "@/ui/haptics";
import { IncrementalFlashList } from "@/ui/IncrementalList/IncrementalFlashList";
import { Notice } from "@/ui/Notice";
import { ProgressBar } from "@/ui/ProgressBar";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { sizes, spacing, useIsWide, useTheme } from "@/ui/theme";
import { BuildCostList } from "./BuildCostList";
import { BuildNotices } from "./BuildNotices";
import { BuildStepCard } from "./BuildStepCard";

const SIDE_PANE_WIDTH = 340;

export function BuildChecklist({ planId, plan }: { planId: string; plan: SolvedPlan }): ReactElement {
  const { t } = useTranslation("build");
  const game = useGame();
  const commit = useCommit();
  const commitWithUndo = useUndoableCommit();
  const isMotionReduced = useReducedMotion();
  const isWide = useIsWide();
  const { colors } = useTheme();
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
  const [hiddenCount, setHiddenCount] = useState(nextEntry ? Math.max(0, entries.indexOf(nextEntry) - 1) : 0);
  const listedEntries = useMemo(() => entries.slice(hiddenCount), [entries, hiddenCount]);

  const setBuilt = useCallback(
    (stepId: string, isBuilt: boolean) => void commit(() => getSetBuiltWrites(planId, [stepId], isBuilt)),
    [commit, planId],
  );

  async function tickNextStep({ step }: BuildEntry): Promise<void> {
    playHaptic("completion");
    const result = await commit(() => getSetBuiltWrites(planId, [step.id], true));
    if (result.status !== "committed" || !followingEntry) return;
    await list.current?.scrollToIndex({ index: listedEntries.indexOf(followingEntry) - 1, animated: !isMotionReduced });
  }

  function clearTicks(): void {
    setHiddenCount(0);
    void commitWithUndo(t("cleared"), () => getSetBuiltWrites(planId, [...titlesByStepId.keys()], false));
  }

  const progress = (
    <View style={styles.progress}>
      <View style={styles.progressHeading}>
        <Text variant="figure" aria-live="polite">
          {t("progress", { built: builtCount, total: entries.length })}
        </Text>
        {!isWide && <Button label={t("cost.title")} icon={costIcon} onPress={() => setIsCostOpen(true)} />}
      </View>
      <ProgressBar fraction={builtCount / entries.length} tone={nextEntry ? "accent" : "success"} />
    </View>
  );
  const nextAction = (
    <View style={styles.footer}>
      <EdgeFade color={colors.background} />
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
  );
  const costList = <BuildCostList entries={entries} remainingEntries={remainingEntries} />;

  return (
    <View style={styles.panes}>
      <View style={styles.fill}>
        {!isWide && progress}
        <IncrementalFlashList
          ref={list}
          data={listedEntries}
          restartKey={String(hiddenCount)}
          extraData={builtSteps}
          keyExtractor={({ step }) => step.id}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <>
              <BuildNotices planId={planId} plan={plan} />
              {hiddenCount > 0 && (
                <Button
                  label={t("showEarlier", { count: hiddenCount })}
                  icon={earlierIcon}
                  variant="text"
                  onPress={() => setHiddenCount(0)}
                />
              )}
            </>
          }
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

        {!isWide && nextAction}
      </View>
      {isWide && (
        <View style={styles.sidePane}>
          {progress}
          <ScrollView contentContainerStyle={styles.content}>{costList}</ScrollView>
          {nextAction}
        </View>
      )}
      <Sheet title={t("cost.title")} isOpen={isCostOpen} onClose={() => setIsCostOpen(false)}>
        {costList}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: "row" },
  // The two panes share one gutter.
  sidePane: { width: SIDE_PANE_WIDTH, marginLeft: -sizes.gutter },
  progress: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
  progressHeading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  content: { paddingHorizontal: sizes.gutter, paddingBottom: EDGE_FADE_HEIGHT },
  item: { marginBottom: spacing.sm },
  footer: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
});
