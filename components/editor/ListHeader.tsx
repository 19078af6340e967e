import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Improvement } from "@/domain/planner/improvement";
import { sizes, spacing } from "@/ui/theme";
import type { EditorProps } from "./editorSheet";
import { ModeSwitch } from "./inputs/ModeSwitch";
import { OptionChips } from "./inputs/OptionChips";
import { PowerInputs } from "./inputs/PowerInputs";
import { TargetInputs } from "./inputs/TargetInputs";
import { FailureView } from "./results/FailureView";
import { ImprovementOffer } from "./results/ImprovementOffer";
import { ModeFigures } from "./results/ModeFigures";
import { PlanNotices } from "./results/PlanNotices";

interface ListHeaderProps extends EditorProps {
  improvement: Improvement | null;
  tabs: ReactNode;
}

/** The inputs and the messages about the whole plan, which scroll away with the steps. */
export function ListHeader({ improvement, tabs, ...props }: ListHeaderProps): ReactElement {
  const { editor, sheets } = props;
  const { definition, result, plan } = editor;
  return (
    <View style={styles.header}>
      <ModeSwitch editor={editor} />
      <View style={styles.inputs}>
        {definition.mode !== "power" && <TargetInputs {...props} />}
        {definition.mode === "power" && definition.power && <PowerInputs {...props} power={definition.power} />}
        <OptionChips {...props} />
      </View>
      {result.status !== "solved" && <FailureView {...props} failure={result} />}
      {plan && <ModeFigures plan={plan} onSelectStep={(stepId) => sheets.open({ kind: "step", stepId })} />}
      {plan && <PlanNotices {...props} plan={plan} />}
      {improvement && <ImprovementOffer editor={editor} improvement={improvement} />}
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  // The chips' touch targets extend past their outlines, and supply the rest of the gap.
  inputs: { gap: 4, marginBottom: -4 },
});
