import type { ItemEntry } from "@/domain/game/itemAccess";
import { getItem, getUnlockable, isFluid } from "@/domain/game/lookups";
import type { GameData, Item, ItemAmount, Unlockable, UnlockRequirements } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { i18n } from "@/locales/i18n";

/** "60", "60/min", "45 m³" or "45 m³/min". */
export function formatItemQuantity(item: Item, amount: number, perMinute = false): string {
  const unit = isFluid(item) ? "fluid" : "solid";
  return i18n.t(`game:${perMinute ? "rate" : "quantity"}.${unit}`, { amount: formatNumber(amount) });
}

export function formatQuantity(game: GameData, { itemId, amount }: ItemAmount, perMinute = false): string {
  return formatItemQuantity(getItem(game, itemId), amount, perMinute);
}

/** "60/min Iron Plate". */
export function formatItemAmount(game: GameData, itemAmount: ItemAmount, perMinute = false): string {
  return `${formatQuantity(game, itemAmount, perMinute)} ${getItem(game, itemAmount.itemId).name}`;
}

/** Where the player gets the unlockable: "Tier 3", "MAM", "Hard drive" or "Phase 2". */
export function getUnlockableSource({ kind, tier, phase }: Unlockable): string {
  return i18n.t(`game:unlockSource.${kind}`, { tier, phase });
}

/** "Tier 3 · Coal Power". */
export function getUnlockableLabel(game: GameData, unlockableId: string): string {
  const unlockable = getUnlockable(game, unlockableId);
  return `${getUnlockableSource(unlockable)} · ${unlockable.name}`;
}

/** "Tier 7 · Bauxite Refinement or MAM · Silica, and Tier 5 · Oil Processing". */
export function getRequirementsLabel(game: GameData, requirements: UnlockRequirements): string {
  return requirements
    .map((unlockableIds) => unlockableIds.map((id) => getUnlockableLabel(game, id)).join(i18n.t("game:separator.or")))
    .join(i18n.t("game:separator.and"));
}

/** The machine that usually makes the item, or where else it comes from. */
export function getItemSourceLabel({ item, machine }: Pick<ItemEntry, "item" | "machine">): string {
  if (item.isRaw) return i18n.t("game:itemSource.resource");
  if (item.isHandGathered) return i18n.t("game:itemSource.handGathered");
  return machine?.name ?? i18n.t("game:itemSource.workshop");
}
