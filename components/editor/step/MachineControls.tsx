import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getCraftCountText } from "@/components/editor/results/stepFacts";
import type { PlanEditor } from "@/components/editor/usePlanEditor";
import { NumberField } from "@/components/fields/NumberField";
import { PURITIES, SOMERSLOOP_POWER_EXPONENT } from "@/domain/game/constants";
import { getSomersloopFactor } from "@/domain/game/formulas";
import { getMachine, listExtractors } from "@/domain/game/lookups";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { setBatchMachineCount, setExtractor, setStepSomersloops } from "@/domain/planner/edits/stepEdits";
import { BATCH_MACHINE_COUNT_RULES } from "@/domain/planner/planLimits";
import type { ExtractionStep, MachineStep, RecipeStep } from "@/domain/planner/planResult";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Stepper } from "@/ui/Stepper";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { ResearchNote } from "./ResearchNote";
import { StepClock } from "./StepClock";

interface ControlProps<Step> {
  editor: PlanEditor;
  step: Step;
}

function ControlLabel({ label, detail }: { label: string; detail: string }): ReactElement {
  return (
    <View style={styles.label}>
      <Text variant="eyebrow">{label}</Text>
      <Text variant="detail" color="muted">
        {detail}
      </Text>
    </View>
  );
}

function ExtractorControls({ editor, step }: ControlProps<ExtractionStep>): ReactElement {
  const { t } = useTranslation("editor");
  const { game, availability } = editor.context;
  const extractors = listExtractors(game, step.itemId);
  return (
    <View style={styles.extractor}>
      {extractors.length > 1 && (
        <SegmentedControl
          label={t("step.extractor")}
          options={extractors.map((extractor) => ({
            value: extractor.id,
            label: extractor.name,
            disabled: !availability.isUnlocked(extractor),
          }))}
          value={step.machineId}
          onChange={(machineId) => editor.applyEdit((current) => setExtractor(current, step, { machineId }))}
        />
      )}
      {step.purity && (
        <SegmentedControl
          label={t("purity.label")}
          options={PURITIES.map((purity) => ({ value: purity, label: t(`purity.${purity}`) }))}
          value={step.purity}
          onChange={(purity) => editor.applyEdit((current) => setExtractor(current, step, { purity }))}
        />
      )}
    </View>
  );
}

function SomersloopControl({ editor, step }: ControlProps<RecipeStep>): ReactElement {
  const { t } = useTranslation("editor");
  const { somersloops, somersloopSlots } = step;
  const outputFactor = getSomersloopFactor(getMachine(editor.context.game, step.machineId), somersloops);
  const detail =
    somersloops === 0
      ? t("somersloops.slots", { count: somersloopSlots })
      : t("somersloops.effect", {
          output: formatNumber(outputFactor),
          power: formatNumber(outputFactor ** SOMERSLOOP_POWER_EXPONENT),
        });
  return (
    <View style={styles.somersloops}>
      <View style={styles.row}>
        <ControlLabel label={t("somersloops.label")} detail={detail} />
        <Stepper
          label={t("somersloops.label")}
          value={somersloops}
          max={somersloopSlots}
          onChange={(count) => editor.applyEdit((current) => setStepSomersloops(current, step, count))}
        />
      </View>
      <ResearchNote feature="somersloopAmplification" />
    </View>
  );
}

export function MachineControls({ editor, step }: ControlProps<MachineStep>): ReactElement {
  const { t } = useTranslation("editor");
  return (
    <>
      {step.kind === "extraction" && <ExtractorControls editor={editor} step={step} />}
      {step.kind !== "extraction" && step.batch && (
        <NumberField
          {...BATCH_MACHINE_COUNT_RULES}
          variant="compact"
          label={t("batch.machineCount")}
          suffix="×"
          value={step.machineCount}
          onChange={(count) =>
            editor.applyFieldEdit((current) => setBatchMachineCount(current, step, count), `machines:${step.id}`)
          }
          leading={
            <ControlLabel
              label={t("summary.machines")}
              detail={t("batch.share", { crafts: getCraftCountText(step, step.batch.craftCount) })}
            />
          }
        />
      )}
      <StepClock editor={editor} step={step} />
      {step.kind === "recipe" && step.somersloopSlots > 0 && <SomersloopControl editor={editor} step={step} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
  extractor: { gap: 8 },
  somersloops: { gap: spacing.xs },
});
