import { GAME_DATA_VERSION } from "@/domain/game/constants";
import { getExtractorRatePerMin } from "@/domain/game/formulas";
import type { GameTables, ItemAmount, Machine, MapData } from "@/domain/game/types";
import { convertBelts, convertGeneratorFuels, convertMachines, convertPipes } from "./buildings";
import type { Docs } from "./docsFile";
import { convertItem } from "./items";
import { convertRecipes, convertWorkshopRecipes } from "./recipes";
import { convertUnlockables, createUnlockerIndex } from "./schematics";
import {
  AMPLIFICATION_RESEARCH_ID,
  ELEVATOR_PHASES,
  HAND_GATHERED_ITEM_IDS,
  HARD_DRIVE,
  OVERCLOCKING_RESEARCH_ID,
  RESEARCH_TREES,
} from "./supplementalTables";

function sortByName<T extends { id: string; name: string }>(records: T[]): T[] {
  return records.sort((a, b) => a.name.localeCompare(b.name, "en") || a.id.localeCompare(b.id, "en"));
}

function sumMapSupply(map: MapData, machines: readonly Machine[]): ItemAmount[] {
  const supplyByResourceId = new Map<string, number>();
  for (const { type, resourceId, purity } of map.points) {
    if (!resourceId || !purity) continue;
    const rates = machines
      .filter((machine) => machine.pointType === type && machine.resourceIds?.includes(resourceId))
      .map((extractor) => getExtractorRatePerMin(extractor, purity));
    supplyByResourceId.set(resourceId, (supplyByResourceId.get(resourceId) ?? 0) + Math.max(...rates));
  }
  return Array.from(supplyByResourceId, ([itemId, amount]) => ({ itemId, amount })).sort((a, b) => b.amount - a.amount);
}

export function createGameTables(docs: Docs, map: MapData): GameTables {
  const findUnlockers = createUnlockerIndex(docs);
  const recipes = sortByName(convertRecipes(docs, findUnlockers));
  const workshopRecipes = sortByName(convertWorkshopRecipes(docs, findUnlockers));
  const machines = convertMachines(docs, findUnlockers);
  const generatorFuels = convertGeneratorFuels(docs, machines);

  // Listing only the items that have a source leaves out those of seasonal events.
  const automatedItemIds = new Set([
    ...machines.flatMap(({ resourceIds }) => resourceIds ?? []),
    ...recipes.flatMap(({ outputs }) => outputs.map(({ itemId }) => itemId)),
    ...generatorFuels.flatMap(({ wasteItemId }) => wasteItemId ?? []),
  ]);
  const workshopItemIds = new Set(workshopRecipes.map(({ output }) => output.itemId));
  const itemIds = new Set([...automatedItemIds, ...workshopItemIds, ...HAND_GATHERED_ITEM_IDS, HARD_DRIVE.id]);

  return {
    version: GAME_DATA_VERSION,
    items: sortByName(
      Array.from(itemIds, (id) => convertItem(docs, id, workshopItemIds.has(id) && !automatedItemIds.has(id))),
    ),
    recipes,
    workshopRecipes,
    machines,
    generatorFuels,
    belts: convertBelts(docs, findUnlockers),
    pipes: convertPipes(docs, findUnlockers),
    unlockables: [...convertUnlockables(docs, findUnlockers), ...ELEVATOR_PHASES],
    researchTrees: RESEARCH_TREES.map(({ id, name }) => ({ id, name })),
    features: {
      overclocking: { unlockedBy: [OVERCLOCKING_RESEARCH_ID] },
      somersloopAmplification: { unlockedBy: [AMPLIFICATION_RESEARCH_ID] },
    },
    mapSupplyPerMin: sumMapSupply(map, machines),
  };
}
