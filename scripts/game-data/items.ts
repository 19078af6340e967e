import { LITRES_PER_CUBIC_METRE } from "@/domain/game/constants";
import type { Item, ItemAmount, ItemForm } from "@/domain/game/types";
import { type Docs, type DocsClass, getClass, getDisplayName, getNumber, getText } from "./docsFile";
import { HAND_GATHERED_ITEM_IDS, HARD_DRIVE } from "./supplementalTables";

const FORMS: Partial<Record<string, ItemForm>> = { RF_SOLID: "solid", RF_LIQUID: "liquid", RF_GAS: "gas" };

function getForm(itemClass: DocsClass): ItemForm {
  const docsForm = getText(itemClass, "mForm");
  const form = FORMS[docsForm];
  if (!form) throw new Error(`Item "${itemClass.id}" has the unknown mForm "${docsForm}"`);
  return form;
}

/** The Docs file counts fluids in litres; the app counts them in m³. */
export function getDocsUnitsPerAmount(docs: Docs, itemId: string): number {
  return itemId === HARD_DRIVE.id || getForm(getClass(docs, itemId)) === "solid" ? 1 : LITRES_PER_CUBIC_METRE;
}

export function parseItemAmounts(docs: Docs, text: string): ItemAmount[] {
  return Array.from(text.matchAll(/\.([\w-]+_C)'",Amount=(\d+)/g), ([, itemId = "", amount]) => ({
    itemId,
    amount: Number(amount) / getDocsUnitsPerAmount(docs, itemId),
  }));
}

export function convertItem(docs: Docs, itemId: string, isHandCrafted: boolean): Item {
  if (itemId === HARD_DRIVE.id) return HARD_DRIVE;
  const itemClass = getClass(docs, itemId);
  return {
    id: itemId,
    name: getDisplayName(itemClass),
    form: getForm(itemClass),
    stackSize: getNumber(itemClass, "mCachedStackSize") / getDocsUnitsPerAmount(docs, itemId),
    sinkPoints: getNumber(itemClass, "mResourceSinkPoints"),
    isRaw: itemClass.nativeClass === "FGResourceDescriptor",
    isHandGathered: HAND_GATHERED_ITEM_IDS.has(itemId),
    isHandCrafted,
  };
}
