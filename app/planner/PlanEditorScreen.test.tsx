import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AppState } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createSampleWorlds, createUnlockRows } from "@/dev/sampleWorlds";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import { advanceTime, enterText, pressControl, renderApp, restartApp } from "@/test/renderApp";

const PLATE_RATE = "Iron Plate per minute";
const TIER_1 = createUnlockRows(({ tier }) => (tier ?? Infinity) <= 1);
const STANDARD_TIER_5 = createUnlockRows(({ tier }) => (tier ?? Infinity) <= 5);

/** Starts the app with a draft of `fields` and opens it. */
async function openDraft(fields: Partial<PlanDefinition>, unlocks = TIER_1) {
  const definition = { ...EMPTY_PLAN_DEFINITION, ...fields };
  const draft = { planId: "plan", suggestedName: "Draft", definition, updatedAt: new Date().toISOString() };
  const device = await renderApp({ rows: { unlocks, drafts: [draft] } });
  await pressControl(/^Draft,/);
  return device;
}

const openRateDraft = (itemId: string, ratePerMin: number, unlocks = TIER_1) =>
  openDraft({ targets: [{ itemId, ratePerMin }] }, unlocks);
const openPlateDraft = () => openRateDraft("Desc_IronPlate_C", 60);

async function savePlan(name: string) {
  await pressControl("Save");
  await enterText("Plan name", name);
  await pressControl("Save");
}

const getStep = (title: string) => screen.getByLabelText(`${title} step`);
const getTotals = () => screen.getByLabelText(/^Show totals/);

async function dragSlider(positions: number[]) {
  await fireEvent(screen.getByTestId("clock-slider"), "layout", { nativeEvent: { layout: { width: 300 } } });
  const moves = positions.map((x) => ({ state: State.ACTIVE, x }));
  await act(() => fireGestureHandler(getByGestureTestId("clock-slider-pan"), [{ state: State.BEGAN }, ...moves]));
  await advanceTime();
}

describe("Rate mode", () => {
  test("60 Iron Plate a minute lists every step with its machines, and the totals", async () => {
    await renderApp({ world: "tier1" });
    expect(screen.getByText("No plans yet")).toBeOnTheScreen();

    await pressControl("New Plan");
    await pressControl("Iron Plate");
    await enterText(PLATE_RATE, "60");

    expect(getStep("Iron Plate")).toHaveTextContent(/Constructor · 100% · 12\sMW3×3\.00/);
    expect(getStep("Iron Ingot")).toHaveTextContent(/Smelter.*3×/);
    expect(getStep("Iron Ore")).toHaveTextContent(/Miner Mk\.1.*2×1\.50/);
    expect(getTotals()).toHaveAccessibleName("Show totals: 31.5 MW, 8 machines, 90/min Iron Ore");
  });

  test("a clock of 250% lowers the machine count, raises the power and needs 3 shards", async () => {
    await openPlateDraft();
    await pressControl("Iron Plate step");

    await enterText("Clock speed in percent", "250");

    expect(screen.getByLabelText("2 (1.20) machines")).toBeOnTheScreen();
    expect(screen.getByLabelText("16.12 MW")).toBeOnTheScreen();
    expect(screen.getByLabelText("3 shards each")).toBeOnTheScreen();
  });

  test("each slider drag is one undo entry", async () => {
    await openPlateDraft();
    await pressControl("Iron Plate step");
    await dragSlider([150, 200, 300]);
    await dragSlider([100, 50, 0]);
    await pressControl("Close");

    await pressControl("Undo edit");

    expect(getStep("Iron Plate")).toHaveTextContent(/250%/);
  });

  test("a locked target is planned once its milestone is ticked on Progress", async () => {
    await openRateDraft("Desc_Rotor_C", 4);
    expect(screen.getByText("No unlocked recipe for Rotor")).toBeOnTheScreen();

    await pressControl("Open Progress");
    await pressControl(/^Part Assembly/, "checkbox");
    await pressControl("Back");

    expect(getStep("Rotor")).toBeOnTheScreen();
  });

  test("supplying an item removes the steps that make it", async () => {
    await openPlateDraft();
    await pressControl("Iron Ingot step");

    await pressControl("I already have");
    await pressControl("Done");

    expect(getTotals()).toHaveAccessibleName("Show totals: 12 MW, 3 machines");
  });

  test("choosing a use for a surplus adds its product as a target", async () => {
    await openRateDraft("Desc_Plastic_C", 20, STANDARD_TIER_5);
    await pressControl("Plastic step");
    await pressControl("Use the spare Heavy Oil Residue");

    await pressControl("Petroleum Coke");

    expect(screen.getByLabelText("Petroleum Coke per minute")).toHaveDisplayValue("30");
    expect(getStep("Plastic")).not.toHaveTextContent(/spare/);
  });
});

describe("Recipe compare", () => {
  test("locked alternates are labelled and cannot be chosen", async () => {
    await openPlateDraft();
    await pressControl("Iron Plate step");

    await pressControl("Change recipe");

    const alternate = screen.getByLabelText("Coated Iron Plate, locked");
    expect(alternate).toBeDisabled();
    expect(alternate).toHaveTextContent(/Locked.*Unlock with Hard drive/);
  });

  test("the totals of a row become the plan's when it is chosen", async () => {
    await openRateDraft("Desc_IronPlateReinforced_C", 5, createSampleWorlds("mid")[0]!.rows.unlocks);
    await pressControl("Stitched Iron Plate step");
    await pressControl("Change recipe");
    expect(screen.getByLabelText("Use Reinforced Iron Plate")).toHaveTextContent(
      /41\.3 MW.*8 machines.*60\/min Iron Ore/,
    );

    await pressControl("Use Reinforced Iron Plate");

    expect(getTotals()).toHaveAccessibleName("Show totals: 41.3 MW, 8 machines, 60/min Iron Ore");
  });

  test("a recipe that closes an unbalanced loop shows the steps of the loop", async () => {
    await openRateDraft("Desc_LiquidFuel_C", 40, STANDARD_TIER_5);
    await pressControl("Fuel step");
    await pressControl("Change recipe");

    await pressControl("Use Unpackage Fuel");

    expect(screen.getByText("Recipe loop cannot be balanced")).toBeOnTheScreen();
    expect(screen.getByLabelText("Change Unpackage Fuel, part of the loop")).toBeOnTheScreen();
  });
});

describe("Batch mode", () => {
  const openScrewBatch = () => openDraft({ mode: "batch", targets: [{ itemId: "Desc_IronScrew_C", quantity: 50 }] });

  test("100 of an item shows its crafts, minutes and leftovers", async () => {
    await openRateDraft("Desc_IronPlateReinforced_C", 5, STANDARD_TIER_5);
    await pressControl("Batch", "radio");
    await pressControl("Add target");
    await enterText("Search items", "Screws");
    await pressControl("Screws");

    await enterText("Screws quantity", "1");

    expect(getStep("Reinforced Iron Plate")).toHaveTextContent(/20 min100 crafts/);
    expect(getStep("Screws")).toHaveTextContent(/30\.1 min301 crafts.*3 Screws left over/);
  });

  test("a finish time sets the machine counts", async () => {
    await openScrewBatch();
    await pressControl("Finish in…");
    await enterText("Finish in", "0.01");

    await pressControl("Set machine counts");

    expect(getStep("Screws")).toHaveTextContent(/3× Constructor/);
  });

  test("a batch turns into the rate plan that takes the same time", async () => {
    await openScrewBatch();
    await pressControl("Finish in…");

    await pressControl("Turn into a rate plan");

    expect(screen.getByLabelText("Screws per minute")).toHaveDisplayValue("38.4615");
  });
});

describe("Power mode", () => {
  async function startPowerPlan() {
    await openRateDraft("Desc_IronPlate_C", 60, STANDARD_TIER_5);
    await pressControl("Power", "radio");
  }

  test("4 coal generators get their fuel chain", async () => {
    await startPowerPlan();
    await pressControl(/^Change .*Generator/);
    await pressControl("Coal", "radio");

    await enterText("Number of generators", "4");

    expect(getStep("Power from Coal")).toHaveTextContent(/60\/min Coal180 m³\/min Water/);
    expect(within(getStep("Coal")).getByText("60/min")).toBeOnTheScreen();
    expect(screen.getByLabelText("300 MW gross")).toBeOnTheScreen();
  });

  test("300 Crude Oil runs 10 fuel generators at most", async () => {
    await startPowerPlan();
    await pressControl("As much as I can");
    await pressControl("My inputs", "radio");

    await enterText("Crude Oil available", "300");

    expect(screen.getByText(/^10 generators/)).toBeOnTheScreen();
    expect(screen.getByText("Limited by Crude Oil")).toBeOnTheScreen();
  });

  test("a use for a surplus opens a plan of its own that consumes exactly the surplus", async () => {
    await startPowerPlan();
    await pressControl("Fuel step");
    await pressControl("Use the spare Polymer Resin");

    await pressControl("Residual Plastic");

    expect(screen.getByLabelText("Plastic per minute")).toHaveDisplayValue("20");
    expect(getStep("Polymer Resin")).toHaveTextContent(/60\/min Polymer Resin/);
    expect(getTotals()).not.toHaveAccessibleName(/Crude Oil/);
  });

  test("a locked generator links to its milestone", async () => {
    await startPowerPlan();
    await pressControl(/^Change .*Generator/);

    await pressControl(/^Nuclear Power Plant, locked/);

    expect(screen.getByRole("checkbox", { name: /^Nuclear Power/ })).not.toBeChecked();
  });
});

describe("saving and drafts", () => {
  test("a saved plan reopens after a restart", async () => {
    const device = await openPlateDraft();
    await savePlan("Plates");

    await restartApp(device);
    await pressControl(/^Plates,/);

    expect(screen.getByLabelText(PLATE_RATE)).toHaveDisplayValue("60");
    expect(screen.getByText("Rate plan")).toBeOnTheScreen();
  });

  test.each([
    ["a blank name", "  ", "Enter a name."],
    ["a name of 61 characters", "x".repeat(61), "Use at most 60 characters. This name has 61."],
  ])("%s is refused", async (_title, name, message) => {
    await openPlateDraft();

    await savePlan(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("a failed save keeps the typed name", async () => {
    const device = await openPlateDraft();
    device.database.failWritesAfter(0);

    await savePlan("Plates");

    expect(screen.getByLabelText("Plan name")).toHaveDisplayValue("Plates");
  });

  test("renaming a plan does not save its edits", async () => {
    await openPlateDraft();
    await savePlan("Plates");
    await enterText(PLATE_RATE, "75");
    await pressControl("More actions");
    await pressControl("Rename");
    await enterText("Plan name", "Plate works");
    await pressControl("Save");

    await pressControl("Back");

    expect(screen.getByLabelText(/^Plate works, 60\/min Iron Plate.*Unsaved/)).toBeOnTheScreen();
  });

  test("planning the same milestone twice leaves one draft", async () => {
    await renderApp();
    await pressControl(/^Plan this/);
    await pressControl("Back");

    await pressControl(/^Plan this/);
    await pressControl("Back");

    expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(1);
  });

  test("Find a site opens for a plan that was never saved", async () => {
    await openPlateDraft();
    await pressControl("More actions");

    await pressControl("Find a site");

    expect(screen.getByRole("button", { name: /^Claim/ })).toBeOnTheScreen();
  });

  test("an edit is written at once when the app goes to the background", async () => {
    const device = await openPlateDraft();
    await fireEvent.changeText(screen.getByLabelText(PLATE_RATE), "4321");

    await act(async () => {
      for (const [event, listener] of jest.mocked(AppState).addEventListener.mock.calls) {
        if (event === "change") listener("background");
      }
    });
    await advanceTime(1);

    expect(JSON.stringify(device.database.dumpTables())).toContain("4321");
  });

  test("unsaved work survives a restart", async () => {
    const device = await openPlateDraft();
    await enterText(PLATE_RATE, "75");

    await restartApp(device);
    await pressControl(/^Draft,/);

    expect(screen.getByLabelText(PLATE_RATE)).toHaveDisplayValue("75");
  });

  test("leaving right after an edit keeps it as a draft and says so", async () => {
    await openPlateDraft();
    await fireEvent.changeText(screen.getByLabelText(PLATE_RATE), "75");

    await pressControl("Back");

    expect(screen.getByText("Kept as a draft")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Draft, 75/)).toBeOnTheScreen();
  });

  test("a saved plan is unchanged by a new alternate, which it offers instead", async () => {
    await openRateDraft("Desc_IronPlateReinforced_C", 5, STANDARD_TIER_5);
    await savePlan("Plates");
    await pressControl("Back");
    await pressControl("Progress", "tab");
    await pressControl(/^Alternate/, "tab");
    await pressControl("Search alternates");
    await enterText("Search alternates", "Stitched");
    await pressControl(/^Stitched Iron Plate/, "checkbox");
    await pressControl("Planner", "tab");

    await pressControl(/^Plates,/);
    await advanceTime();

    expect(getTotals()).toHaveAccessibleName(/60\/min Iron Ore$/);
    expect(screen.getByText("Save 31% of resources")).toBeOnTheScreen();
  });

  test("a recipe that is locked again is substituted with a notice, and nothing is written", async () => {
    const plans = createSampleWorlds("mid")[0]!.rows.plans!.slice(0, 1);
    const device = await renderApp({ rows: { plans, unlocks: STANDARD_TIER_5 } });
    const tablesBefore = device.database.dumpTables();

    await pressControl(/^Plate works,/);
    expect(screen.getByText("Stitched Iron Plate is locked")).toBeOnTheScreen();
    await pressControl("Back");

    expect(device.database.dumpTables()).toEqual(tablesBefore);
  });

  test("opening a plan that is already open returns to its editor", async () => {
    const plans = createSampleWorlds("mid")[0]!.rows.plans!.slice(0, 1);
    await renderApp({ rows: { plans, unlocks: STANDARD_TIER_5 } });
    await pressControl(/^Plate works,/);
    await enterText("Reinforced Iron Plate per minute", "20");
    await pressControl("Progress");
    await pressControl("Hard drive adviser");
    await pressControl("Pick recipes");
    await enterText("Search recipes", "Pure Iron Ingot");
    await pressControl("Pure Iron Ingot", "checkbox");
    await pressControl(/^Check 1/);

    await pressControl("Plate works");

    expect(screen.getByLabelText("Undo edit")).toBeEnabled();
  });

  test("the Build view of a locked plan leads to its editor", async () => {
    await renderApp({ world: "mid", rows: { unlocks: TIER_1 } });
    await pressControl("Options for Oil coast");
    await pressControl("Build view");

    await pressControl("Open plan");

    expect(screen.getByLabelText("Plastic per minute")).toBeOnTheScreen();
  });

  test("Share sends the plan as it is in the editor", async () => {
    const device = await openPlateDraft();
    await pressControl("More actions");

    await pressControl("Share as text");

    expect(device.sharedTexts).toEqual([expect.stringContaining("60/min Iron Plate")]);
  });
});
