import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getStepTitle } from "@/components/editor/stepWording";
import { formatQuantity } from "@/components/game/gameWording";
import { useGame } from "@/context/world";
import { getItem } from "@/domain/game/lookups";
import { formatNumber } from "@/domain/numbers/formatNumber";
import type { PowerDetails, SolvedPlan } from "@/domain/planner/planResult";
import { formatDuration } from "@/locales/formatTime";
import { StatTile, StatTileGroup } from "@/ui/StatTile";
import { formatPower } from "./stepFacts";

function PowerFigures({ power, isMaximized }: { power: PowerDetails; isMaximized: boolean }): ReactElement {
  const { t } = useTranslation("editor");
  const game = useGame();
  return (
    <StatTileGroup>
      <StatTile value={formatPower(power.grossMW)} label={t("power.gross")} />
      <StatTile value={formatPower(power.drawMW)} label={t("power.draw")} />
      <StatTile
        value={formatPower(power.netMW)}
        label={t("unit.megawattsNet")}
        color={power.netMW < 0 ? "error" : "success"}
      />
      {isMaximized && <StatTile value={formatNumber(power.generatorCount)} label={t("power.generatorsAtMost")} />}
      {power.upstreamMW > 0 && <StatTile value={formatPower(power.upstreamMW)} label={t("power.upstream")} />}
      {power.waste.map((waste) => (
        <StatTile
          key={waste.itemId}
          value={formatQuantity(game, waste, true)}
          label={getItem(game, waste.itemId).name}
          color="warning"
        />
      ))}
    </StatTileGroup>
  );
}

/** The answer that is particular to a Power or a Batch plan. */
export function ModeFigures({ plan }: { plan: SolvedPlan }): ReactNode {
  const { t } = useTranslation("editor");
  const game = useGame();
  const { power, batch, steps } = plan;
  if (power) return <PowerFigures power={power} isMaximized={plan.limitingItemIds.length > 0} />;
  const slowestStep = steps.find(({ id }) => id === batch?.slowestStepId);
  if (!batch || !slowestStep) return null;
  return (
    <StatTileGroup>
      <StatTile
        value={formatDuration(60 * batch.durationMin)}
        label={t("batch.slowestStep", { step: getStepTitle(game, slowestStep) })}
      />
    </StatTileGroup>
  );
}
