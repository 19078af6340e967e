import type { Page } from "@playwright/test";
import { tapControl } from "./preview";

/** Starts on the Progress tab. */
export async function openAdviser(page: Page) {
  await tapControl(page, "Alternates", "tab");
  await tapControl(page, "Hard drive adviser");
}

export async function tickRecipes(page: Page, recipeNames: string[]) {
  for (const recipeName of recipeNames) {
    // The search is debounced, and the introduction shows exactly while the list is unfiltered.
    const introduction = page.getByRole("heading", { name: "What does the MAM offer?" });
    await introduction.waitFor();
    await page.getByRole("searchbox", { name: "Search recipes" }).fill(recipeName);
    await introduction.waitFor({ state: "hidden" });
    await tapControl(page, recipeName, "checkbox");
  }
}

export async function compareRecipes(page: Page, recipeNames: string[]) {
  await tickRecipes(page, recipeNames);
  await tapControl(page, /^(Check|Compare) \d/);
}
