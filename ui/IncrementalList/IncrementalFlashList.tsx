import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { FLASH_LIST_DEFAULTS } from "./flashListDefaults";
import { useIncrementalItems } from "./useIncrementalItems";

/** About one card on each side of the viewport. */
const DRAW_DISTANCE = 200;

interface IncrementalFlashListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  data: readonly Item[];
  /** Change it when most of `data` is replaced. The list then returns to its first card. */
  restartKey: string;
}

/** A list of large cards, which mounts one card per task. */
export function IncrementalFlashList<Item>({
  data,
  restartKey,
  ...listProps
}: IncrementalFlashListProps<Item>): ReactElement {
  return (
    <FlashList
      data={useIncrementalItems(data, 1, restartKey)}
      {...FLASH_LIST_DEFAULTS}
      drawDistance={DRAW_DISTANCE}
      {...listProps}
    />
  );
}
