import { createAvailability } from "@/domain/game/availability";
import { loadBundledGame } from "@/domain/game/bundledData";
import type { ItemAmount, Unlockable } from "@/domain/game/types";
import type { EditContext, PlanContext } from "@/domain/planner/planContext";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition, type PowerTarget } from "@/domain/planner/planDefinition";
import type { MachineStep, PlanStep, SolvedPlan } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";

// Items and recipes are named as the player sees them, so that a test reads like the game.

export const game = loadBundledGame();

function findByName<T extends { id: string; name: string }>(table: ReadonlyMap<string, T>, name: string): T {
  const record = [...table.values()].find((candidate) => candidate.name === name);
  if (!record) throw new Error(`No record has the name "${name}"`);
  return record;
}

export const getItemId = (name: string) => findByName(game.items, name).id;
export const getRecipeId = (name: string) => findByName(game.recipes, name).id;
export const getMachineId = (name: string) => findByName(game.machines, name).id;

export function createContext(isUnlocked: (unlockable: Unlockable) => boolean, worldGame = game): EditContext {
  const unlockedIds = new Set([...game.unlockables.values()].filter(isUnlocked).map(({ id }) => id));
  return { game: worldGame, availability: createAvailability(worldGame, unlockedIds), isSaved: false };
}

/** Every milestone up to `tier`, and the alternate recipes with the given names. */
export function createTierContext(tier: number, ...alternateNames: string[]) {
  const alternateIds = alternateNames.flatMap((name) => findByName(game.recipes, name).unlockedBy);
  return createContext((unlockable) => (unlockable.tier ?? Infinity) <= tier || alternateIds.includes(unlockable.id));
}

export const standardContext = createContext(({ kind }) => kind !== "alternate");
export const everythingContext = createContext(() => true);

export const asSaved = (context: EditContext): EditContext => ({ ...context, isSaved: true });

export function createRatePlan(
  ratesByName: Record<string, number>,
  rest: Partial<PlanDefinition> = {},
): PlanDefinition {
  const targets = Object.entries(ratesByName).map(([name, ratePerMin]) => ({ itemId: getItemId(name), ratePerMin }));
  return { ...EMPTY_PLAN_DEFINITION, targets, ...rest };
}

export function createBatchPlan(
  quantitiesByName: Record<string, number>,
  rest: Partial<PlanDefinition> = {},
): PlanDefinition {
  const targets = Object.entries(quantitiesByName).map(([name, quantity]) => ({ itemId: getItemId(name), quantity }));
  return { ...EMPTY_PLAN_DEFINITION, mode: "batch", targets, ...rest };
}

export function createPowerPlan(
  fuelName: string,
  target: Partial<PowerTarget>,
  rest: Partial<PlanDefinition> = {},
): PlanDefinition {
  const { generatorId, fuelItemId } = game.generatorFuels.find((fuel) => fuel.fuelItemId === getItemId(fuelName))!;
  const power = { generatorId, fuelItemId, basis: "generatorCount" as const, amount: 1, clockPct: 100, ...target };
  return { ...EMPTY_PLAN_DEFINITION, mode: "power", power, ...rest };
}

export function createPin(itemName: string, recipeName: string) {
  const settings = { isPinned: true, clockPct: 100, somersloops: 0, batchMachineCount: 1 };
  return { itemId: getItemId(itemName), recipeId: getRecipeId(recipeName), ...settings };
}

export function getSolvedPlan(context: PlanContext, definition: PlanDefinition): SolvedPlan {
  const result = solvePlan(context, definition);
  if (result.status !== "solved") throw new Error(`Expected a solved plan, received ${JSON.stringify(result)}`);
  return result;
}

function getStep<Kind extends PlanStep["kind"]>(plan: SolvedPlan, kind: Kind, id: string) {
  const step = plan.steps.find((candidate) => candidate.id === id);
  if (step?.kind !== kind) throw new Error(`The plan has no ${kind} step "${id}"`);
  return step as MachineStep & { kind: Kind };
}

export const getRecipeStep = (plan: SolvedPlan, recipeName: string) => getStep(plan, "recipe", getRecipeId(recipeName));

export function getItemStep<Kind extends Exclude<MachineStep["kind"], "recipe">>(
  plan: SolvedPlan,
  kind: Kind,
  itemName: string,
) {
  return getStep(plan, kind, `${kind}:${getItemId(itemName)}`);
}

export function listRecipeNames(plan: SolvedPlan): string[] {
  return plan.steps.flatMap((step) => (step.kind === "recipe" ? game.recipes.get(step.recipeId)!.name : []));
}

/** Amounts by item name, rounded to four decimals. */
export function nameAmounts(amounts: readonly ItemAmount[]): Record<string, number> {
  return Object.fromEntries(
    amounts.map(({ itemId, amount }) => [game.items.get(itemId)!.name, Number(amount.toFixed(4))]),
  );
}
