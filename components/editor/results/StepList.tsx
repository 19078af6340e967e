import type { ListRenderItem } from "@shopify/flash-list";
import { memo, useCallback, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import type { PlanStep, SolvedPlan } from "@/domain/planner/planResult";
import { IncrementalFlashList } from "@/ui/IncrementalList/IncrementalFlashList";
import { sizes, spacing } from "@/ui/theme";
import { StepCard } from "./StepCard";

interface StepListProps {
  plan: SolvedPlan | null;
  header: ReactElement;
  selectedStepId: string | null;
  onSelectStep: (stepId: string) => void;
}

const getStepKey = ({ id }: PlanStep): string => id;

/** Changes when the plan makes something else, which replaces most of its cards. */
function getProductKey(plan: SolvedPlan | null): string {
  const fuelItemIds = plan?.steps.flatMap((step) => (step.kind === "generator" ? step.fuelItemId : []));
  return JSON.stringify([plan?.targets.map(({ itemId }) => itemId), fuelItemIds]);
}

/** Lists the steps from product to ore. */
export const StepList = memo(function StepList({ plan, header, selectedStepId, onSelectStep }: StepListProps) {
  // The cards render in a task of their own. `plan` can change in a transition, which FlashList's data must not.
  const [listedPlan] = useDebounce(plan, 0);
  const steps = useMemo(() => listedPlan?.steps.toReversed() ?? [], [listedPlan]);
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
    <IncrementalFlashList
      testID="step-list"
      data={steps}
      restartKey={getProductKey(listedPlan)}
      keyExtractor={getStepKey}
      renderItem={renderStep}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  cell: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
