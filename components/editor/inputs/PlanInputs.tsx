import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { EditorProps } from "@/components/editor/editorSheet";
import { ModeSwitch } from "./ModeSwitch";
import { OptionChips } from "./OptionChips";
import { PowerInputs } from "./PowerInputs";
import { TargetInputs } from "./TargetInputs";

export const PlanInputs = memo(function PlanInputs(props: EditorProps) {
  const { mode, power } = props.editor.definition;
  return (
    <>
      <ModeSwitch editor={props.editor} />
      <View style={styles.inputs}>
        {mode !== "power" && <TargetInputs {...props} />}
        {mode === "power" && power && <PowerInputs {...props} power={power} />}
        <OptionChips {...props} />
      </View>
    </>
  );
});

// The chips' touch targets extend past their outlines, and supply the rest of the gap.
const styles = StyleSheet.create({ inputs: { gap: 4, marginBottom: -4 } });
