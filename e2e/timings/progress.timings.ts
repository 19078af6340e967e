import { openTab } from "@/e2e/support/preview";
import { defineTiming } from "@/e2e/support/timing";

defineTiming("progress", async (page, { timeAction, timeTap }) => {
  await timeTap("open Progress", page.getByRole("tab", { name: "Progress" }));
  await timeTap("expand a tier", page.getByRole("button", { name: /^Tier 2,/ }));
  await timeTap("tick a milestone", page.getByRole("checkbox").first());
  await timeTap("open the tier menu", page.getByRole("button", { name: /^I'm at tier/ }));
  await page.touchscreen.tap(10, 10);
  await timeTap("MAM research segment", page.getByRole("tab", { name: "MAM research" }));
  await timeTap("expand a research tree", page.getByRole("button", { name: /^Alien Technology,/ }));
  for (const name of ["Alternates", "Space Elevator", "Crash sites"])
    await timeTap(`${name} segment`, page.getByRole("tab", { name }));
  await page.getByRole("button", { name: "Search regions and items" }).tap();
  await timeAction("crash site search keystroke", () => page.keyboard.type("r"));
});

defineTiming("item look-up", async (page, { timeAction, timeTap }) => {
  await timeTap("open the item search", page.getByRole("button", { name: "Look up an item" }));
  await page.getByRole("searchbox").focus();
  await timeAction("item search keystroke", () => page.keyboard.type("w"));
  await page.getByRole("searchbox").fill("Wire");
  await timeTap("open an item", page.getByRole("button", { name: "Wire", exact: true }));
  await timeTap("list its uses", page.getByRole("tab", { name: /Used for/ }));
});

defineTiming("settings pages", async (page, { timeTap }) => {
  await openTab(page, "settings");
  for (const name of ["World settings", "Worlds", "About"]) {
    await timeTap(`open ${name}`, page.getByRole("button", { name, exact: true }));
    await page.getByRole("button", { name: "Back", exact: true }).tap();
  }
  await timeTap("open Appearance", page.getByRole("button", { name: "Appearance" }));
  await timeTap("change the hue", page.getByRole("radio").nth(5));
});
