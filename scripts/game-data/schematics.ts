import type { Unlockable, UnlockRequirements } from "@/domain/game/types";
import {
  type Docs,
  type DocsClass,
  getClass,
  getDisplayName,
  getEntries,
  getNumber,
  getText,
  isEventContent,
  listClasses,
  parseClassIds,
} from "./docsFile";
import { parseItemAmounts } from "./items";
import { RESEARCH_TREES, STARTING_SCHEMATIC_ID, UNMARKED_DISCONTINUED_RESEARCH_IDS } from "./supplementalTables";

const KINDS: Partial<Record<string, Unlockable["kind"]>> = {
  EST_Tutorial: "milestone",
  EST_Milestone: "milestone",
  EST_MAM: "research",
  EST_Alternate: "alternate",
};

/** Returns the visible unlockables that give a recipe or schematic: empty for starting content, null if none does. */
export type FindUnlockers = (classId: string) => string[] | null;

function isLive(schematic: DocsClass): boolean {
  return (
    !isEventContent(schematic) &&
    !getDisplayName(schematic).startsWith("Discontinued") &&
    !UNMARKED_DISCONTINUED_RESEARCH_IDS.has(schematic.id)
  );
}

function listUnlockedIds(schematic: DocsClass, propertyName: "mRecipes" | "mSchematics"): string[] {
  return getEntries(schematic, "mUnlocks").flatMap((unlock) => parseClassIds(unlock[propertyName]));
}

/** The schematic itself, its recipes, and everything from the hidden schematics that it grants. */
function listProvidedIds(docs: Docs, schematic: DocsClass): string[] {
  const grantedSchematics = listUnlockedIds(schematic, "mSchematics").flatMap((id) => docs.get(id) ?? []);
  return [
    schematic.id,
    ...listUnlockedIds(schematic, "mRecipes"),
    ...grantedSchematics.flatMap((granted) => listProvidedIds(docs, granted)),
  ];
}

function findTreeId(research: DocsClass): string {
  const tree =
    RESEARCH_TREES.find(({ movedResearchIds }) => movedResearchIds?.includes(research.id)) ??
    RESEARCH_TREES.find(({ assetDirectory }) => getText(research, "FullName").includes(`/${assetDirectory}/`));
  if (!tree) throw new Error(`Research "${research.id}" belongs to no entry of RESEARCH_TREES`);
  return tree.id;
}

/** Sorts milestones by tier and menu position, research by tree and id, and alternates by name. */
function getSortKey(schematic: DocsClass, kind: Unlockable["kind"]): string {
  if (kind === "milestone") return `1 ${getNumber(schematic, "mTechTier")} ${getNumber(schematic, "mMenuPriority")}`;
  if (kind === "research") return `2 ${findTreeId(schematic)} ${schematic.id.replace(/_C$/, "")}`;
  return `3 ${getDisplayName(schematic)}`;
}

function listVisibleSchematics(docs: Docs): { schematic: DocsClass; kind: Unlockable["kind"] }[] {
  return listClasses(docs, /^FGSchematic$/)
    .flatMap((schematic) => {
      const kind = KINDS[getText(schematic, "mType")];
      return kind && isLive(schematic) ? { schematic, kind, sortKey: getSortKey(schematic, kind) } : [];
    })
    .sort((a, b) => a.sortKey.localeCompare(b.sortKey, "en", { numeric: true }));
}

export function createUnlockerIndex(docs: Docs): FindUnlockers {
  const startingIds = new Set(listProvidedIds(docs, getClass(docs, STARTING_SCHEMATIC_ID)));
  const providers = listVisibleSchematics(docs).map(({ schematic }) => ({
    id: schematic.id,
    providedIds: new Set(listProvidedIds(docs, schematic)),
  }));
  return (classId) => {
    if (startingIds.has(classId)) return [];
    const unlockerIds = providers.filter(({ providedIds }) => providedIds.has(classId)).map(({ id }) => id);
    return unlockerIds.length > 0 ? unlockerIds : null;
  };
}

export function listShopRecipeIds(docs: Docs): string[] {
  return listClasses(docs, /^FGSchematic$/)
    .filter((schematic) => getText(schematic, "mType") === "EST_ResourceSink" && isLive(schematic))
    .flatMap((schematic) => listProvidedIds(docs, schematic));
}

function convertRequirements(schematic: DocsClass, findUnlockers: FindUnlockers): UnlockRequirements {
  return getEntries(schematic, "mSchematicDependencies")
    .flatMap((dependency) => {
      const options = parseClassIds(dependency.mSchematics).map((id) => findUnlockers(id) ?? []);
      return dependency.mRequireAllSchematicsToBePurchased === "True" ? options : [options.flat()];
    })
    .filter((unlockableIds) => unlockableIds.length > 0);
}

function listBuildingNames(docs: Docs, schematic: DocsClass): string[] | undefined {
  const names = listProvidedIds(docs, schematic)
    .flatMap((id) => docs.get(id) ?? [])
    .filter((provided) => provided.nativeClass === "FGRecipe" && getText(provided, "mProducedIn").includes("BuildGun"))
    .map(getDisplayName)
    .filter((name) => name !== "");
  return names.length > 0 ? [...new Set(names)] : undefined;
}

export function convertUnlockables(docs: Docs, findUnlockers: FindUnlockers): Unlockable[] {
  return listVisibleSchematics(docs).map(({ schematic, kind }) => {
    const inventorySlots = getEntries(schematic, "mUnlocks").find((unlock) => unlock.mNumInventorySlotsToUnlock);
    return {
      id: schematic.id,
      kind,
      name: getDisplayName(schematic),
      tier: kind === "milestone" ? getNumber(schematic, "mTechTier") : undefined,
      treeId: kind === "research" ? findTreeId(schematic) : undefined,
      costs: parseItemAmounts(docs, getText(schematic, "mCost")),
      requires: convertRequirements(schematic, findUnlockers),
      inventorySlots: inventorySlots && Number(inventorySlots.mNumInventorySlotsToUnlock),
      buildingNames: listBuildingNames(docs, schematic),
    };
  });
}
