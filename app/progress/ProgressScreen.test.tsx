import { screen } from "@testing-library/react-native";
import * as rewardWording from "@/components/progress/rewardWording";
import { createUnlockRows } from "@/test/progressFixtures";
import { enterText, pressControl, renderApp, restartApp } from "@/test/renderApp";

async function openSegment(name: string) {
  const device = await renderApp({ tab: "progress" });
  await pressControl(name, "tab");
  return device;
}

function getCheckboxNames() {
  return screen.getAllByRole("checkbox").map(({ props }) => String(props.accessibilityLabel));
}

afterEach(() => jest.restoreAllMocks());

describe("milestones", () => {
  test("shows a row's cost and what it unlocks", async () => {
    await renderApp({ tab: "progress" });

    expect(screen.getByText("20 Wire")).toBeOnTheScreen();
    expect(screen.getByText(/^Unlocks Smelter, Cable/)).toBeOnTheScreen();
  });

  test("keeps a tick after a restart", async () => {
    const device = await renderApp({ tab: "progress" });

    await pressControl("HUB Upgrade 1", "checkbox");
    await restartApp(device);

    expect(screen.getByRole("checkbox", { name: "HUB Upgrade 1" })).toBeChecked();
    expect(screen.getByText("1/48")).toBeOnTheScreen();
  });

  test("re-renders only the ticked row", async () => {
    await renderApp({ tab: "progress" });
    // Each row calls this once per render.
    const getRewardsLabel = jest.spyOn(rewardWording, "getRewardsLabel");

    await pressControl("HUB Upgrade 2", "checkbox");

    expect(getRewardsLabel.mock.calls.map(([, { name }]) => name)).toEqual(["HUB Upgrade 2"]);
  });

  test("leaves the row unticked when the write fails", async () => {
    const device = await renderApp({ tab: "progress" });
    device.database.failWritesAfter(0);

    await pressControl("HUB Upgrade 1", "checkbox");

    expect(screen.getByRole("checkbox", { name: "HUB Upgrade 1" })).not.toBeChecked();
  });

  test("undoes ticking a whole tier without losing an earlier tick", async () => {
    await renderApp({ tab: "progress", rows: { unlocks: createUnlockRows("HUB Upgrade 1") } });

    await pressControl("Tick all: Tier 0");
    expect(screen.getByText("6/48")).toBeOnTheScreen();
    await pressControl("Undo");

    expect(screen.getByText("1/48")).toBeOnTheScreen();
  });

  test("opens the following tier after the player picks one", async () => {
    await renderApp({ tab: "progress" });

    await pressControl("I'm at tier…");
    await pressControl("I'm at tier 2", "radio");

    expect(screen.getByText("14/48")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Tier 3, 0/4" })).toBeExpanded();
  });

  test("opens the next tier when a tick completes the current one", async () => {
    const unlocks = createUnlockRows(...[1, 2, 3, 4, 5].map((number) => `HUB Upgrade ${number}`));
    await renderApp({ tab: "progress", rows: { unlocks } });

    await pressControl("HUB Upgrade 6", "checkbox");

    expect(screen.getByRole("button", { name: "Tier 1, 0/3" })).toBeExpanded();
  });

  test("lists what is left of the working tier first", async () => {
    await renderApp({ tab: "progress", rows: { unlocks: createUnlockRows("Base Building") } });

    expect(screen.getAllByRole("button", { name: /^Tier \d,/ })[0]).toHaveAccessibleName("Tier 1, 1/3");
    expect(getCheckboxNames()).toEqual(["Logistics", "Field Research", "Base Building"]);
  });

  test("finds a milestone in a collapsed tier by a machine that it unlocks", async () => {
    await renderApp({ tab: "progress" });

    await pressControl("Search milestones");
    await enterText("Search milestones", "foundry");

    expect(getCheckboxNames()).toEqual(["Basic Steel Production"]);
  });
});

test("lists only the unlockable that the Up next card links to", async () => {
  await renderApp({ world: "tier1" });

  await pressControl(/^Up next/, "link");

  expect(getCheckboxNames()).toEqual(["Part Assembly"]);
});

test("counts ticked research in its tree", async () => {
  await openSegment("MAM research");

  await pressControl(/^Nutrients, 0\//);
  await pressControl("Nutritional Processor", "checkbox");

  expect(screen.getByRole("button", { name: /^Nutrients, 1\// })).toBeOnTheScreen();
});

test("shows an alternate's rates and requirement", async () => {
  await openSegment("Alternates");

  await pressControl("Search alternates");
  await enterText("Search alternates", "wet concrete");

  expect(screen.getByText("120/min Limestone")).toBeOnTheScreen();
  expect(screen.getByText("80/min Concrete")).toBeOnTheScreen();
  expect(screen.getByText("Needs Tier 3 · Coal Power")).toBeOnTheScreen();
});

describe("Space Elevator", () => {
  async function enterDelivery(text: string) {
    await openSegment("Space Elevator");
    await pressControl("Smart Plating, 0 of 50 delivered");
    await enterText("Delivered", text);
  }

  test("saves a delivered amount", async () => {
    await enterDelivery("20");

    await pressControl("Save");

    expect(screen.getByRole("button", { name: "Smart Plating, 20 of 50 delivered" })).toBeOnTheScreen();
  });

  test("refuses more than the phase needs", async () => {
    await enterDelivery("51");

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("ticks the phase when its last part is delivered", async () => {
    await enterDelivery("50");

    await pressControl("Save");

    expect(screen.getByRole("checkbox", { name: "Phase 1 · Distribution Platform" })).toBeChecked();
  });
});

describe("crash sites", () => {
  test("hides an opened site under the Unopened filter until it is undone", async () => {
    await openSegment("Crash sites");
    await pressControl("Search regions and items");
    await enterText("Search regions and items", "abyss");
    await pressControl("Unopened", "checkbox");

    await pressControl("Abyss Cliffs 1", "checkbox");
    expect(getCheckboxNames()).not.toContain("Abyss Cliffs 1");
    await pressControl("Undo");

    expect(getCheckboxNames()).toContain("Abyss Cliffs 1");
  });

  test("filters by the required item", async () => {
    await openSegment("Crash sites");

    await pressControl("Any requirement");
    await pressControl("Computer", "radio");

    expect(screen.getAllByRole("button", { name: /^Show on map/ })).toHaveLength(3);
    expect(screen.getAllByText(/^Needs \d+ Computer$/)).toHaveLength(3);
  });
});
