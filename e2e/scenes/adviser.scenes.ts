import { compareRecipes, openAdviser, tickRecipes } from "@/e2e/support/adviser";
import { tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
import { holdLoadingStates, holdToasts } from "@/e2e/support/transientStates";

defineScene("comparing and unlocking", { world: "mid", tab: "progress" }, async (page, capture) => {
  await openAdviser(page);
  await capture("adviser-start");
  await tickRecipes(page, ["Copper Rotor", "Adhered Iron Plate", "Heavy Oil Residue"]);
  // The browser takes quick taps at one position for a triple click, which selects text.
  await page.evaluate(() => getSelection()?.empty());
  await capture("adviser-picker");
  await tapControl(page, "Compare 3 recipes");
  await page.getByText("Best pick").waitFor();
  await capture("adviser-results");
  await holdToasts(page);
  await tapControl(page, "Unlock Adhered Iron Plate");
  await capture("adviser-unlocked");
});

defineScene("no effect", { world: "mid", tab: "progress" }, async (page, capture) => {
  await openAdviser(page);
  await compareRecipes(page, ["Coated Iron Canister", "Diluted Fuel"]);
  await capture("adviser-no-effect");
  await tapControl(page, "Add a recipe");
  await holdLoadingStates(page);
  await compareRecipes(page, ["Pure Iron Ingot"]);
  await capture("adviser-checking");
});

defineScene("everything unlocked", { world: "late", tab: "progress" }, async (page, capture) => {
  await openAdviser(page);
  await capture("adviser-all-unlocked");
});

defineScene("nothing to try recipes on", { tab: "progress" }, async (page, capture) => {
  await openAdviser(page);
  await capture("adviser-no-plans");
  await page.getByRole("searchbox", { name: "Search recipes" }).fill("zzz");
  await capture("adviser-no-match");
});
