import { getMachine, getRecipe } from "@/domain/game/lookups";
import type { GameData, GeneratorFuel } from "@/domain/game/types";

import { scaleAmounts, sumBy } from "./amounts";
import { assemblePlan } from "./assemblePlan";
import type { PlanContext } from "./planContext";
import type { PlanDefinition, PowerTarget } from "./planDefinition";
import type { PlanFailure, PlanResult, PowerDetails, SolvedPlan } from "./planResult";
import { createFuelProcess } from "./solver/processes";
import { createRequest, type PlanRequest } from "./solver/request";
import { solveRequest } from "./solver/solveRequest";
import { createGeneratorSetup } from "./steps/machineSetup";

type PowerPlan = SolvedPlan & { power: PowerDetails };

const MAX_NET_ITERATION_COUNT = 40;
const NET_TOLERANCE = 1e-9;

function findGeneratorFuel(game: GameData, power: PowerTarget): GeneratorFuel | undefined {
  return game.generatorFuels.find(
    ({ generatorId, fuelItemId }) => generatorId === power.generatorId && fuelItemId === power.fuelItemId,
  );
}

function solveGeneratorCount(
  baseRequest: PlanRequest,
  definition: PlanDefinition,
  { fuel, clockPct }: { fuel: GeneratorFuel; clockPct: number },
  requestedCount: number,
): PowerPlan | PlanFailure {
  const { game } = baseRequest.context;
  const setup = createGeneratorSetup(game, fuel, clockPct);
  const process = createFuelProcess("generator", fuel);
  const request = { ...baseRequest, demands: scaleAmounts(process.inputs, requestedCount * setup.craftsPerMin) };
  const flows = solveRequest(request);
  if (flows.status !== "solved") return flows;

  const generatorCount = requestedCount * flows.scale;
  const runs = [{ process, craftCount: generatorCount * setup.craftsPerMin }, ...flows.runs];
  const plan = assemblePlan(request, definition, { ...flows, runs }, []);
  const { generatedMW, powerMW, surplus } = plan.totals;
  const power = {
    generatorCount,
    grossMW: generatorCount * setup.generatedMW,
    upstreamMW: sumBy(plan.steps, (step) => (step.kind === "fuelBurning" ? step.generatedMW : 0)),
    drawMW: powerMW,
    netMW: generatedMW - powerMW,
    waste: surplus.filter(({ itemId }) => game.generatorFuels.some(({ wasteItemId }) => wasteItemId === itemId)),
  };
  return { ...plan, power };
}

/**
 * Finds the generator count for `targetMW` net by the secant method. Net power is proportional to the count, which
 * takes one iteration, except where a supplied input runs out. A secant that then leaves the interval known to hold
 * the count is replaced by bisection.
 */
function solveNetTarget(
  solveCount: (generatorCount: number, previousPlan?: PowerPlan) => PowerPlan | PlanFailure,
  initialCount: number,
  targetMW: number,
): PlanResult {
  let previous = { generatorCount: 0, netMW: 0 };
  let [minCount, maxCount] = [0, Infinity];
  let plan = solveCount(initialCount);
  for (let iteration = 0; iteration < MAX_NET_ITERATION_COUNT && plan.status === "solved"; iteration++) {
    const { generatorCount, netMW, drawMW } = plan.power;
    if (Math.abs(netMW - targetMW) <= targetMW * NET_TOLERANCE) break;
    if (netMW < targetMW) minCount = generatorCount;
    else maxCount = generatorCount;
    const netMWPerGenerator = (netMW - previous.netMW) / (generatorCount - previous.generatorCount);
    if (netMWPerGenerator <= 0 && maxCount === Infinity) {
      return { status: "negativeNetPower", drawRatio: Math.max(1, drawMW / plan.totals.generatedMW) };
    }
    previous = plan.power;
    const secantCount = generatorCount + (targetMW - netMW) / netMWPerGenerator;
    const isInInterval = secantCount > minCount && secantCount < maxCount;
    plan = solveCount(isInInterval ? secantCount : (minCount + maxCount) / 2, plan);
  }
  return plan;
}

export function solvePowerPlan(
  context: PlanContext,
  definition: PlanDefinition,
  openItemIds: readonly string[] = [],
): PlanResult {
  const { game, availability } = context;
  const { power } = definition;
  const fuel = power && findGeneratorFuel(game, power);
  if (!power || !fuel || power.amount <= 0) return { status: "empty" };
  const missingUnlocks = availability.getMissingUnlocks(getMachine(game, fuel.generatorId));
  if (missingUnlocks.length > 0) return { status: "lockedGenerator", generatorId: fuel.generatorId, missingUnlocks };

  const request = createRequest(context, definition, [], openItemIds);
  const solveCount = (generatorCount: number, previousPlan?: PowerPlan): PowerPlan | PlanFailure => {
    const generator = { fuel, clockPct: power.clockPct };
    if (!previousPlan) return solveGeneratorCount(request, definition, generator, generatorCount);
    const previousRecipes = previousPlan.selectedRecipeIds.map((recipeId) => getRecipe(game, recipeId));
    const keptRecipes = new Set([...request.keptRecipes, ...previousRecipes]);
    const plan = solveGeneratorCount({ ...request, keptRecipes }, definition, generator, generatorCount);
    // The previous count's recipes may depend on a supply that this count exceeds.
    return plan.status === "insufficientSupply" ? solveCount(generatorCount) : plan;
  };
  if (power.basis === "generatorCount") return solveCount(power.amount);
  const grossCount = power.amount / createGeneratorSetup(game, fuel, power.clockPct).generatedMW;
  const isNetTarget = power.basis === "netMW" && !request.inputLimits;
  return isNetTarget ? solveNetTarget(solveCount, grossCount, power.amount) : solveCount(grossCount);
}
