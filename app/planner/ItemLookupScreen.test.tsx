import { screen } from "@testing-library/react-native";
import { DEFAULT_WORLD_SETTINGS } from "@/domain/game/worldSettings";
import { enterText, pressControl, renderApp } from "@/test/renderApp";

async function searchItems(query: string) {
  await pressControl("Look up an item");
  await enterText("Search items", query);
}

async function lookUpItem(name: string) {
  await searchItems(name);
  await pressControl(new RegExp(`^${name}(, locked)?$`));
}

test("says when no item matches", async () => {
  await renderApp();

  await searchItems("zzz");

  expect(screen.getByText("No such item")).toBeOnTheScreen();
});

test("shows the stack size, the sink points and the recipe with the world's costs", async () => {
  await renderApp({ rows: { worldSettings: [{ ...DEFAULT_WORLD_SETTINGS, recipeCostMultiplier: 2 }] } });

  await lookUpItem("Iron Plate");

  expect(screen.getByLabelText("200 per stack")).toBeOnTheScreen();
  expect(screen.getByLabelText("6 sink points")).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: "60/min Iron Ingot" })).toBeOnTheScreen();
});

test("lists the elevator phase that needs a part", async () => {
  await renderApp({ world: "mid" });
  await lookUpItem("Smart Plating");

  await pressControl(/^Used for/, "tab");

  expect(screen.getByRole("button", { name: "Phase 1 · Distribution Platform" })).toBeOnTheScreen();
});

test("names what unlocks a locked item", async () => {
  await renderApp();

  await lookUpItem("Smart Plating");

  expect(screen.getByText("Not unlocked yet")).toBeOnTheScreen();
  expect(screen.getAllByText("Needs Tier 2 · Part Assembly")[0]).toBeOnTheScreen();
});

test("Plan it opens a plan for the item", async () => {
  await renderApp();
  await lookUpItem("Iron Plate");

  await pressControl("Plan it");

  expect(screen.getByLabelText("Iron Plate per minute")).toHaveDisplayValue("20");
});

test("Nearest node searches the map from the player's position", async () => {
  await renderApp();
  await lookUpItem("Coal");

  await pressControl("Nearest node");

  expect(screen.getByText("Long-press the map to set your position")).toBeOnTheScreen();
});
