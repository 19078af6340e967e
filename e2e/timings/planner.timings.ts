import type { Page } from "@playwright/test";
import { closeSheet, getField, openPlan } from "@/e2e/support/editor";
import { tapControl } from "@/e2e/support/preview";
import { defineTiming } from "@/e2e/support/timing";
import { dragTouch } from "@/e2e/support/touch";

/** The first plan of a sample world is its largest. */
const LARGEST_PLAN = "(Project Assembly|Everything factory)";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).first();
}

defineTiming("new plan", async (page, { timeAction, timeTap }) => {
  await timeTap("New Plan", getButton(page, "New Plan"));
  await page.getByRole("searchbox").last().focus();
  for (const key of "tu") await timeAction(`search keystroke "${key}"`, () => page.keyboard.type(key));
  await timeTap("pick an item", getButton(page, "Turbo Motor"));
  await getField(page, "Turbo Motor per minute").fill("1");
  await timeAction("rate keystroke", () => page.keyboard.type("2"));
  await timeTap("switch to Batch", page.getByRole("radio", { name: "Batch" }));
  await getField(page, "Turbo Motor quantity").fill("1");
  await timeAction("quantity keystroke", () => page.keyboard.type("2"));
  await timeTap("Finish in", getButton(page, "Finish in…"));
  await timeTap("set machine counts", getButton(page, "Set machine counts"));
  await timeTap("switch to Power", page.getByRole("radio", { name: "Power" }));
  await timeTap("generators", getButton(page, /^Change Nuclear/));
  await timeTap("choose a fuel", page.getByRole("radio", { name: "Plutonium Fuel Rod" }));
  await timeTap("uses of its waste", getButton(page, "Use the spare Plutonium Waste"));
});

defineTiming("largest plan", async (page, { timeAction, timeTap }) => {
  await timeTap("open the largest plan", getButton(page, new RegExp(`^${LARGEST_PLAN}`)), 3000);
  await tapControl(page, "More actions");
  await timeTap("leave for Find a site", getButton(page, "Find a site"), 3000);
  await timeTap("return to the plan", getButton(page, "Back"), 3000);
  await timeTap("totals", getButton(page, /^Show totals/));
  await closeSheet(page);
  await timeTap("Step sheet", getButton(page, / step$/));
  const { x, y, width, height } = (await page.getByRole("slider").boundingBox())!;
  const getPoint = (fraction: number) => ({ x: x + fraction * width, y: y + height / 2 });
  await timeAction("drag the clock slider", () => dragTouch(page, getPoint(0.4), getPoint(0.9)));
  await timeTap("Recipe compare", getButton(page, "Change recipe"));
});

defineTiming("edits of the largest plan", async (page, { timeAction, timeTap }) => {
  await openPlan(page, LARGEST_PLAN);
  await page.getByRole("textbox").first().fill("1");
  await timeAction("rate keystroke in the largest plan", () => page.keyboard.type("2"));
  await timeTap("Add target", getButton(page, "Add target"));
  await timeTap("pick another target", getButton(page, /^Alclad/));
  await timeTap("undo", getButton(page, "Undo edit"));
  await timeTap("objectives", getButton(page, /^Objective/));
  await timeTap("choose an objective", page.getByRole("radio", { name: "Least power" }));
  await timeTap("save", getButton(page, "Save"));
});

defineTiming("largest network", async (page, { timeAction, timeTap }) => {
  await openPlan(page, LARGEST_PLAN);
  await timeTap("open the network", page.getByRole("tab", { name: "Network" }), 3000);
  await timeTap("zoom in", getButton(page, "Zoom in"));
  await timeTap("zoom in to the cards", getButton(page, "Zoom in"));
  await timeAction("pan the network", () => dragTouch(page, { x: 100, y: 300 }, { x: 300, y: 600 }));
  await timeTap("fit the network", getButton(page, "Fit to screen"));
  await timeTap("back to the list", page.getByRole("tab", { name: "List" }));
});

defineTiming("Build view", async (page, { timeTap }) => {
  await timeTap("plan menu", getButton(page, new RegExp(`^Options for ${LARGEST_PLAN}`)));
  await timeTap("open the Build view", getButton(page, "Build view"));
  await timeTap("tick a step", getButton(page, /^Built: /));
  await timeTap("build cost", getButton(page, "Build cost"));
  await closeSheet(page);
  await timeTap("back to Planner home", getButton(page, "Back"));
});
