import { WATER_ID } from "@/domain/game/constants";
import { getCraftsPerMin } from "@/domain/game/formulas";
import type { GameData } from "@/domain/game/types";
import { sumBy } from "@/domain/planner/amounts";
import type { Objective } from "@/domain/planner/planDefinition";

import type { Process, ProcessRun } from "./processes";
import { isChosenRecipe, type PlanRequest } from "./request";

const TIE_BREAK_WEIGHT = 1e-6;
/** Below every other cost, so that a supplied item is used before anything is made, but after by-products. */
const SUPPLIED_COST = 1e-8;
const COMMON_PLANT_IDS: readonly string[] = ["Desc_Wood_C", "Desc_Leaves_C"];
const SCARCE_GATHERED_COST = 100;
const ALTERNATE_PENALTY = 1e-3;

/** The weight of one unit of a raw resource in the objective's sum. */
export function getResourceWeight(game: GameData, objective: Objective, itemId: string): number {
  if (itemId === WATER_ID) return 0;
  if (objective !== "spareRareResources") return 1;
  const supplies = [...game.mapSupplyPerMin].filter(([resourceId]) => resourceId !== WATER_ID);
  const largestSupply = Math.max(...supplies.map(([, supply]) => supply));
  return largestSupply / (game.mapSupplyPerMin.get(itemId) ?? largestSupply);
}

function getGatheringCost(itemId: string): number {
  return COMMON_PLANT_IDS.includes(itemId) ? 1 : SCARCE_GATHERED_COST;
}

/** The cost of one craft under the request's objective. */
export function getObjectiveCost({ context, objective }: PlanRequest, process: Process): number {
  if (process.kind === "supplied" || process.kind === "handCrafted") return SUPPLIED_COST;
  if (process.kind === "handGathered") return getGatheringCost(process.itemId);

  const isExtraction = process.kind === "extraction";
  // Two chains can tie in both resources and power, and a tie could go the other way once the plan is saved.
  const machineCount = process.kind === "recipe" ? 1 / getCraftsPerMin(process.recipe) : 0;
  if (objective === "leastPower") return process.powerMW + (isExtraction ? 1 : machineCount) * TIE_BREAK_WEIGHT;
  const resourceCost = isExtraction
    ? getResourceWeight(context.game, objective, process.itemId) || TIE_BREAK_WEIGHT
    : 0;
  return resourceCost + (process.powerMW + machineCount) * TIE_BREAK_WEIGHT;
}

export function getTotalCost(request: PlanRequest, runs: readonly ProcessRun[]): number {
  return sumBy(runs, ({ process, craftCount }) => getObjectiveCost(request, process) * craftCount);
}

/** Positive for a process that may run only where nothing else works; the higher, the later it is resorted to. */
export function getFallbackPenalty(request: PlanRequest, process: Process): number {
  if (process.kind === "handGathered") return getGatheringCost(process.itemId);
  if (process.kind !== "recipe" || request.objective !== "standardRecipes") return 0;
  const { recipe } = process;
  return recipe.isAlternate && !isChosenRecipe(request, recipe) ? ALTERNATE_PENALTY * recipe.outputs[0].amount : 0;
}
