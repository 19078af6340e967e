import { tickRecipes } from "@/e2e/support/adviser";
import { openTab, tapControl } from "@/e2e/support/preview";
import { defineTiming } from "@/e2e/support/timing";

const TRIALS_SETTLE_MS = 4000;

defineTiming("progress", async (page, { timeAction, timeTap }) => {
  await timeTap("open Progress", page.getByRole("tab", { name: "Progress" }));
  await timeTap("expand a tier", page.getByRole("button", { name: /^Tier 2,/ }));
  await timeTap("tick a milestone", page.getByRole("checkbox").first());
  await timeTap("open the tier menu", page.getByRole("button", { name: /^I'm at tier/ }));
  await timeTap("choose a tier", page.getByRole("radio", { name: "I'm at tier 4" }));
  await timeTap("tick a whole tier", page.getByRole("button", { name: "Tick all: Tier 5" }));
  await timeTap("MAM research segment", page.getByRole("tab", { name: "MAM research" }));
  await timeTap("expand a research tree", page.getByRole("button", { name: /^Alien Technology,/ }));
  for (const name of ["Alternates", "Space Elevator", "Crash sites"])
    await timeTap(`${name} segment`, page.getByRole("tab", { name }));
  await timeTap("tick a crash site", page.getByRole("checkbox", { name: /\d$/ }).first());
  await page.getByRole("button", { name: "Search regions and items" }).tap();
  await timeAction("crash site search keystroke", () => page.keyboard.type("r"));
});

defineTiming("hard drive adviser", async (page, { timeAction, timeTap }) => {
  await openTab(page, "progress");
  await tapControl(page, "Alternates", "tab");
  // Both samples have every alternate unlocked.
  await timeTap("untick every alternate", page.getByRole("button", { name: /^Untick all/ }));
  await timeTap("filter the alternates", page.getByRole("radio", { name: "Can find now" }));
  await tapControl(page, "Search alternates");
  await timeAction("alternate search keystroke", () => page.keyboard.type("w"));
  await tapControl(page, "Close search");
  await timeTap("open the adviser", page.getByRole("button", { name: "Hard drive adviser" }));
  await timeTap("tick a recipe", page.getByRole("checkbox", { name: "Adhered Iron Plate" }));
  await page.getByRole("searchbox", { name: "Search recipes" }).focus();
  await timeAction("recipe search keystroke", () => page.keyboard.type("p"));
  await tapControl(page, "Clear search");
  await tickRecipes(page, ["Pure Iron Ingot"]);
  await timeTap("compare two recipes", page.getByRole("button", { name: "Compare 2 recipes" }), TRIALS_SETTLE_MS);
  await page.getByText("Best pick").waitFor();
  await timeTap("unlock the best pick", page.getByRole("button", { name: /^Unlock / }).last());
});

defineTiming("item look-up", async (page, { timeAction, timeTap }) => {
  await timeTap("open the item search", page.getByRole("button", { name: "Look up an item" }));
  await page.getByRole("searchbox").focus();
  await timeAction("item search keystroke", () => page.keyboard.type("w"));
  await page.getByRole("searchbox").fill("Wire");
  await timeTap("open an item", page.getByRole("button", { name: "Wire", exact: true }));
  await timeTap("list its uses", page.getByRole("tab", { name: /Used for/ }));
});

defineTiming("settings pages", async (page, { timeAction, timeTap }) => {
  // A new theme re-renders every visited tab.
  for (const tab of ["map", "progress", "settings"] as const) await openTab(page, tab);
  for (const name of ["World settings", "Worlds", "About"]) {
    await timeTap(`open ${name}`, page.getByRole("button", { name, exact: true }));
    await page.getByRole("button", { name: "Back", exact: true }).tap();
  }
  await timeTap("open Appearance", page.getByRole("button", { name: "Appearance" }));
  await timeTap("change the hue", page.getByRole("radio").nth(5));
  await tapControl(page, "Back");
  await tapControl(page, "World settings");
  await timeTap("make every node pure", page.getByRole("button", { name: "All pure" }));
  await page.getByRole("textbox", { name: "Recipe cost" }).focus();
  await timeAction("multiplier keystroke", () => page.keyboard.type("2"));
});
