import { getItem, isFluid } from "@/domain/game/lookups";
import type { Transport } from "@/domain/game/types";
import { RELATIVE_TOLERANCE, roundUp } from "@/domain/planner/amounts";
import type { PlanContext } from "@/domain/planner/planContext";
import type { EdgeTransport } from "@/domain/planner/planResult";

function countLines(transport: Transport, ratePerMin: number): number {
  return Math.max(1, roundUp(ratePerMin / transport.capacityPerMin));
}

/** The belts or pipes that carry `ratePerMin` of an item. */
export function getTransport({ game, availability }: PlanContext, itemId: string, ratePerMin: number): EdgeTransport {
  const kind = isFluid(getItem(game, itemId)) ? "pipe" : "belt";
  const tiers = kind === "pipe" ? game.pipes : game.belts;
  const best = kind === "pipe" ? availability.bestPipe : availability.bestBelt;
  const minimum =
    tiers.find(({ capacityPerMin }) => ratePerMin <= capacityPerMin * (1 + RELATIVE_TOLERANCE)) ?? tiers.at(-1);
  if (!minimum) throw new Error(`game has no ${kind} tiers`);

  const buildable = best && best.tier >= minimum.tier ? minimum : best;
  return {
    kind,
    tier: minimum.tier,
    lineCount: countLines(minimum, ratePerMin),
    isUnlocked: buildable === minimum,
    buildable: buildable && { tier: buildable.tier, lineCount: countLines(buildable, ratePerMin) },
  };
}
