import { getItem } from "@/domain/game/lookups";
import type { GameData } from "@/domain/game/types";
import { i18n } from "@/locales/i18n";

/** "A, B and C". Hermes has no Intl.ListFormat. */
export function joinNames(names: readonly string[]): string {
  const last = names.at(-1) ?? "";
  return names.length > 1 ? i18n.t("editor:nameList", { others: names.slice(0, -1).join(", "), last }) : last;
}

export function joinItemNames(game: GameData, itemIds: readonly string[]): string {
  return joinNames(itemIds.map((itemId) => getItem(game, itemId).name));
}
