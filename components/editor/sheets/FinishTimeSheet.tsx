import rateIcon from "@iconify-icons/material-symbols/autorenew-rounded";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { formatPower } from "@/components/editor/formatFigures";
import { NumberField } from "@/components/fields/NumberField";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { convertBatchToRate, finishInHours } from "@/domain/planner/edits/batchEdits";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import { BATCH_HOURS_RULES } from "@/domain/planner/planLimits";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import { formatDuration } from "@/locales/formatTime";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { StatTile, StatTileGroup } from "@/ui/StatTile";
import { spacing } from "@/ui/theme";
import { showToast } from "@/ui/Toast";

const DEFAULT_HOURS = 1;

function FinishTimeForm({ editor, plan, onClose }: EditorSheetProps & { plan: SolvedPlan }): ReactElement {
  const { t } = useTranslation("editor");
  const { context, definition } = editor;
  const [hours, setHours] = useState(DEFAULT_HOURS);
  const [isValid, setIsValid] = useState(true);
  const timedDefinition = useMemo(() => finishInHours(definition, plan, hours), [definition, plan, hours]);
  const timedResult = useMemo(() => solvePlan(context, timedDefinition), [context, timedDefinition]);
  const timedPlan = timedResult.status === "solved" ? timedResult : plan;
  const rateDefinition = convertBatchToRate(context.game, timedDefinition, timedPlan);
  const { wholeMachineCount, powerMW } = timedPlan.totals;

  function applyDefinition(nextDefinition: PlanDefinition): void {
    editor.applyEdit(() => nextDefinition);
    onClose();
  }

  return (
    <>
      <NumberField
        {...BATCH_HOURS_RULES}
        label={t("finishTime.field")}
        suffix={t("finishTime.hours", { count: hours })}
        value={hours}
        onChange={setHours}
        onValidityChange={setIsValid}
      />
      <StatTileGroup>
        <StatTile value={formatDuration(60 * (timedPlan.batch?.durationMin ?? 0))} label={t("finishTime.duration")} />
        <StatTile
          value={formatNumber(wholeMachineCount)}
          label={t("finishTime.machines", { count: wholeMachineCount, power: formatPower(powerMW) })}
        />
      </StatTileGroup>
      <View style={styles.actions}>
        <Button
          label={t("finishTime.apply")}
          variant="primary"
          size="large"
          disabled={!isValid}
          onPress={() => applyDefinition(timedDefinition)}
          style={styles.action}
        />
        {rateDefinition && (
          <Button
            label={t("finishTime.toRate")}
            icon={rateIcon}
            size="large"
            disabled={!isValid}
            onPress={() => {
              applyDefinition(rateDefinition);
              showToast(t("finishTime.converted"));
            }}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}

export function FinishTimeSheet(props: EditorSheetProps): ReactNode {
  const { t } = useTranslation("editor");
  const { plan } = props.editor;
  if (!plan?.batch) return null;
  return (
    <Sheet
      isOpen
      title={t("finishTime.title")}
      eyebrow={t("finishTime.current", { duration: formatDuration(60 * plan.batch.durationMin) })}
      onClose={props.onClose}
    >
      <FinishTimeForm {...props} plan={plan} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row-reverse", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
