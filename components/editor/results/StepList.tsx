import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { memo, useCallback, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import type { PlanStep, SolvedPlan } from "@/domain/planner/planResult";
import { useIncrementalItems } from "@/ui/IncrementalList";
import { sizes, spacing } from "@/ui/theme";
import { StepCard } from "./StepCard";

interface StepListProps {
  plan: SolvedPlan | null;
  header: ReactElement;
  selectedStepId: string | null;
  onSelectStep: (stepId: string) => void;
}

const ROWS_PER_BATCH = 1;
/** About one card on each side of the viewport. Every mounted card renders again after each edit. */
const DRAW_DISTANCE = 200;
const FIXED_SCROLL_OFFSET = { disabled: true };

const getStepKey = ({ id }: PlanStep): string => id;

/** Lists the steps from product to ore. */
export const StepList = memo(function StepList({ plan, header, selectedStepId, onSelectStep }: StepListProps) {
  // The cards render in a task of their own. `plan` can change in a transition, which FlashList's data must not.
  const [listedPlan] = useDebounce(plan, 0);
  const steps = useMemo(() => listedPlan?.steps.toReversed() ?? [], [listedPlan]);
  const shownSteps = useIncrementalItems(steps, ROWS_PER_BATCH);
  const isRate = listedPlan?.mode !== "batch";
  const renderStep = useCallback<ListRenderItem<PlanStep>>(
    ({ item: step }) => (
      <View style={styles.cell}>
        <StepCard step={step} isRate={isRate} isSelected={step.id === selectedStepId} onPress={onSelectStep} />
      </View>
    ),
    [isRate, selectedStepId, onSelectStep],
  );
  return (
    <FlashList
      testID="step-list"
      data={shownSteps}
      keyExtractor={getStepKey}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderStep}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  cell: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
