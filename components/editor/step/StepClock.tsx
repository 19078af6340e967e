import evenIcon from "@iconify-icons/material-symbols/balance-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { formatClock } from "@/components/editor/formatFigures";
import type { PlanEditor } from "@/components/editor/usePlanEditor";
import { ClockControl } from "@/components/fields/ClockControl";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { setStepClock } from "@/domain/planner/edits/stepEdits";
import type { MachineStep } from "@/domain/planner/planResult";
import { Badge } from "@/ui/Badge";
import { spacing, textRoles } from "@/ui/theme";
import { ResearchNote } from "./ResearchNote";

const SOLVE_DEBOUNCE_MS = 40;
const SOLVE_MAX_WAIT_MS = 100;
/** Above this, the longer hints take two lines on a phone. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.2;

export function StepClock({ editor, step }: { editor: PlanEditor; step: MachineStep }): ReactElement {
  const { t } = useTranslation("editor");
  const [draggedClockPct, setDraggedClockPct] = useState<number | null>(null);
  const { fontScale } = useWindowDimensions();
  const hintHeight =
    fontScale > MAX_SINGLE_LINE_FONT_SCALE ? 2 * textRoles.chip.lineHeight * fontScale + spacing.sm : 0;
  const groupKey = `clock:${step.id}`;
  const scheduleSolve = useDebouncedCallback(
    (clockPct: number) => editor.applyEdit((current) => setStepClock(current, step, clockPct), groupKey),
    SOLVE_DEBOUNCE_MS,
    { maxWait: SOLVE_MAX_WAIT_MS },
  );
  // A sheet's content receives new props one commit after the edit, so the dragged value stays until they arrive.
  const [isDragFinished, setIsDragFinished] = useState(false);
  if (isDragFinished && draggedClockPct === step.clockPct) {
    setDraggedClockPct(null);
    setIsDragFinished(false);
  }

  const evenMachines = { count: step.wholeMachineCount, amount: formatNumber(step.wholeMachineCount) };
  return (
    <View style={styles.section}>
      <ClockControl
        isInteger
        value={draggedClockPct ?? step.clockPct}
        onChange={(clockPct) => {
          setDraggedClockPct(clockPct);
          scheduleSolve(clockPct);
        }}
        onChangeEnd={(clockPct) => {
          scheduleSolve.cancel();
          setIsDragFinished(true);
          editor.applyFieldEdit((current) => setStepClock(current, step, clockPct), groupKey);
        }}
      />
      {/* The hint is always present, so that the sheet keeps its height during a drag. */}
      {!step.batch && (
        <View style={[styles.hint, { minHeight: hintHeight }]}>
          <Badge
            icon={evenIcon}
            label={
              step.evenClockPct === null
                ? t("clock.even")
                : t("clock.evenOut", {
                    ...evenMachines,
                    clock: formatClock(step.evenClockPct),
                  })
            }
          />
        </View>
      )}
      <ResearchNote feature="overclocking" />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  hint: { flexDirection: "row", alignItems: "center" },
});
