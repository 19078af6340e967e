import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatMachineCount, formatMinutes, formatPower } from "@/components/editor/formatFigures";
import { formatNumber } from "@/domain/numbers/formatNumber";
import type { MachineStep } from "@/domain/planner/planResult";
import { StatTile, StatTileGroup } from "@/ui/StatTile";

export function StepFigures({ step }: { step: MachineStep }): ReactElement {
  const { t } = useTranslation("editor");
  const { batch, wholeMachineCount, shardsPerMachine, generatedMW, powerMW } = step;
  return (
    <StatTileGroup>
      {batch ? (
        <StatTile value={formatMinutes(batch.durationMin)} label={t("step.minutes")} />
      ) : (
        <StatTile
          value={formatNumber(wholeMachineCount)}
          note={`(${formatMachineCount(step.machineCount)})`}
          label={t("unit.machines", { count: wholeMachineCount })}
        />
      )}
      <StatTile
        value={formatPower(generatedMW || powerMW)}
        label={t(generatedMW > 0 ? "step.generated" : "unit.megawatts")}
      />
      <StatTile value={String(shardsPerMachine)} label={t("step.shardsLabel", { count: shardsPerMachine })} />
    </StatTileGroup>
  );
}
