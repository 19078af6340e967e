import type { Page } from "@playwright/test";
import { pickItem } from "./editor";
import { tapControl } from "./preview";

export async function openItemSearch(page: Page) {
  await tapControl(page, "Look up an item");
}

export async function lookUpItem(page: Page, itemName: string) {
  await openItemSearch(page);
  await pickItem(page, itemName);
}
