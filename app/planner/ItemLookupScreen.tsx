import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/screenProps";
import { ItemDetails } from "@/components/lookup/ItemDetails";
import { ItemSearch } from "@/components/lookup/ItemSearch";
import { useGame } from "@/context/world";
import { getItem } from "@/domain/game/lookups";

export function ItemLookupScreen({ route }: ScreenProps<"ItemLookup">): ReactElement {
  const game = useGame();
  const { itemId } = route.params;
  return itemId ? <ItemDetails item={getItem(game, itemId)} /> : <ItemSearch />;
}
