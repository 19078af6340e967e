import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EditorProps } from "@/components/editor/editorSheet";
import { NumberField } from "@/components/fields/NumberField";
import { MachineGlyph } from "@/components/game/Glyph";
import { getItem, getMachine } from "@/domain/game/lookups";
import { setPowerTarget } from "@/domain/planner/edits/targetEdits";
import type { PowerTarget } from "@/domain/planner/planDefinition";
import { GENERATOR_COUNT_RULES, TARGET_MW_RULES } from "@/domain/planner/planLimits";
import { convertPowerBasis } from "@/domain/planner/powerChoices";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { InputCard } from "./InputCard";
import { INPUT_GLYPH_SIZE, InputSubject } from "./InputSubject";

const BASES: readonly PowerTarget["basis"][] = ["generatorCount", "grossMW", "netMW"];

export function PowerInputs({ editor, sheets, power }: EditorProps & { power: PowerTarget }): ReactElement {
  const { t } = useTranslation("editor");
  const { context, definition, plan } = editor;
  const isCount = power.basis === "generatorCount";
  const generator = getMachine(context.game, power.generatorId).name;
  const subject = (
    <InputSubject
      glyph={<MachineGlyph machineId={power.generatorId} size={INPUT_GLYPH_SIZE} />}
      title={generator}
      detail={t("power.burns", { fuel: getItem(context.game, power.fuelItemId).name })}
      action={{ label: t("power.change", { generator }), onPress: () => sheets.open({ kind: "generator" }) }}
    />
  );

  if (definition.maximization) {
    return (
      <InputCard>
        <View style={styles.row}>{subject}</View>
      </InputCard>
    );
  }
  return (
    <InputCard>
      <NumberField
        key={power.basis}
        {...(isCount ? GENERATOR_COUNT_RULES : TARGET_MW_RULES)}
        variant="compact"
        label={t(isCount ? "power.countField" : "power.targetField")}
        suffix={isCount ? "×" : t("unit.megawatts")}
        value={power.amount}
        onChange={(amount) =>
          editor.applyFieldEdit((current) => setPowerTarget(context, current, { ...power, amount }), "power")
        }
        leading={subject}
      />
      <SegmentedControl
        label={t("power.basisLabel")}
        options={BASES.map((basis) => ({ value: basis, label: t(`power.basis.${basis}`) }))}
        value={power.basis}
        onChange={(basis) => {
          const converted = convertPowerBasis(context.game, power, basis, plan?.power ?? null);
          editor.applyEdit((current) => setPowerTarget(context, current, converted));
        }}
        style={styles.basis}
      />
    </InputCard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row" }, basis: { marginHorizontal: -4, marginBottom: -2 } });
