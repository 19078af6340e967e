import type { GameData, MapData } from "@/domain/game/types";
import type { PlanDefinition, PowerTarget, StepOverride } from "@/domain/planner/planDefinition";
import { getStepId } from "@/domain/planner/solver/processes";
import type { RowByTable, RowChange, TableName } from "@/domain/world/rows";

export interface UnknownIdFilter {
  /** Returns `row` without its unknown ids, or null if the row itself is about an unknown id. */
  filterRow: <Table extends TableName>(table: Table, row: RowByTable[Table]) => RowByTable[Table] | null;
  skippedIds: ReadonlySet<string>;
}

type RowFilters = { [Table in TableName]?: (row: RowByTable[Table]) => RowByTable[Table] | null };

export function createUnknownIdFilter(game: GameData, mapData: MapData): UnknownIdFilter {
  const skippedIds = new Set<string>();

  function createIdCheck(knownIds: { has: (id: string) => boolean }): (id: string) => boolean {
    return (id) => {
      if (!knownIds.has(id)) skippedIds.add(id);
      return knownIds.has(id);
    };
  }

  const fuelStepIds = game.generatorFuels.map(({ fuelItemId }) => getStepId("fuelBurning", fuelItemId));
  const isKnownItem = createIdCheck(game.items);
  const isKnownMachine = createIdCheck(game.machines);
  const isKnownUnlockable = createIdCheck(game.unlockables);
  const isKnownPoint = createIdCheck(mapData.pointsById);
  const isKnownRecipe = createIdCheck(new Set([...game.recipes.keys(), ...fuelStepIds]));
  const hasKnownItem = ({ itemId }: { itemId: string }): boolean => isKnownItem(itemId);
  const isKnownOverride = (override: StepOverride): boolean =>
    isKnownRecipe(override.recipeId) && hasKnownItem(override);

  function isKnownPower({ generatorId, fuelItemId }: PowerTarget): boolean {
    const fuels = game.generatorFuels.filter((fuel) => fuel.generatorId === generatorId);
    return isKnownMachine(generatorId) && createIdCheck(new Set(fuels.map((fuel) => fuel.fuelItemId)))(fuelItemId);
  }

  function filterPlan<Plan extends Omit<PlanDefinition, "overrides">>(plan: Plan): Plan {
    const { power, maximization } = plan;
    return {
      ...plan,
      targets: plan.targets.filter(hasKnownItem),
      power: power && isKnownPower(power) ? power : null,
      selectedRecipeIds: plan.selectedRecipeIds.filter(isKnownRecipe),
      extractors: plan.extractors.filter((extractor) => hasKnownItem(extractor) && isKnownMachine(extractor.machineId)),
      suppliedInputs: plan.suppliedInputs.filter(hasKnownItem),
      maximization:
        maximization?.source === "inputs"
          ? { ...maximization, limits: maximization.limits.filter(hasKnownItem) }
          : maximization,
    };
  }

  function isKnownChange<Table extends TableName>({ table, before, after }: RowChange<Table>): boolean {
    return [before, after].every((row) => row === null || filterRow(table, row) !== null);
  }

  const rowFilters: RowFilters = {
    plans: filterPlan,
    overrides: (row) => (isKnownOverride(row) ? row : null),
    drafts: ({ definition, ...row }) => ({
      ...row,
      definition: { ...filterPlan(definition), overrides: definition.overrides.filter(isKnownOverride) },
    }),
    collected: (row) => (isKnownPoint(row.pointId) ? row : null),
    claims: (row) => (isKnownPoint(row.pointId) ? row : null),
    unlocks: (row) => (isKnownUnlockable(row.unlockableId) ? row : null),
    deliveries: (row) => (isKnownUnlockable(row.phaseId) && hasKnownItem(row) ? row : null),
    nodeOverrides: (row) =>
      isKnownPoint(row.pointId) && (row.resourceId === null || isKnownItem(row.resourceId)) ? row : null,
    collectingRun: (row) => ({
      ...row,
      stopPointIds: row.stopPointIds.filter(isKnownPoint),
      skippedPointIds: row.skippedPointIds.filter(isKnownPoint),
    }),
    importSnapshot: (row) => ({ ...row, changes: row.changes.filter(isKnownChange) }),
  };

  function filterRow<Table extends TableName>(table: Table, row: RowByTable[Table]): RowByTable[Table] | null {
    const filter = rowFilters[table];
    return filter ? filter(row) : row;
  }

  return { filterRow, skippedIds };
}
