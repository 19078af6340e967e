import { screen, within } from "@testing-library/react-native";
import { createSampleWorlds, createUnlockRows } from "@/dev/sampleWorlds";
import { createPowerPlan } from "@/test/planFixtures";
import { advanceTime, enterText, pressControl, renderApp } from "@/test/renderApp";
import {
  PLATE_RATE,
  STANDARD_TIER_5,
  openDraft,
  openRateDraft,
  openPlateDraft,
  getStep,
  getTotals,
  dragSlider,
} from "@/test/editorActions";

describe("Rate mode", () => {
  test("60 Iron Plate a minute lists every step with its machines, and the totals", async () => {
    await renderApp({ world: "tier1" });
    expect(screen.getByText("No plans yet")).toBeOnTheScreen();

    await pressControl("New Plan");
    await pressControl("Iron Plate");
    await enterText(PLATE_RATE, "60");

    expect(getStep("Iron Plate")).toHaveTextContent(/3×3\.00Constructor · 100% · 12\sMW/);
    expect(getStep("Iron Ingot")).toHaveTextContent(/3×.*Smelter/);
    expect(getStep("Iron Ore")).toHaveTextContent(/2×1\.50Miner Mk\.1/);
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

  test("the note that a Somersloop adds to the Step sheet waits for a pause in the taps", async () => {
    await openRateDraft(
      "Desc_AluminumScrap_C",
      360,
      createUnlockRows(() => true),
    );
    await pressControl(/Aluminum Scrap step$/);

    await pressControl("Increase Somersloops");
    expect(screen.queryByText(/Water spare/)).toBeNull();
    await advanceTime();

    expect(screen.getByText(/Water spare/)).toBeOnTheScreen();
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

  test("releasing a pinned recipe whose input is locked solves the plan again", async () => {
    const leachedCopper = createUnlockRows(({ name }) => name.includes("Leached Copper Ingot"));
    await openRateDraft("Desc_CopperIngot_C", 30, [...STANDARD_TIER_5, ...leachedCopper]);
    await pressControl("Copper Ingot step");
    await pressControl("Change recipe");
    await pressControl("Use Leached Copper Ingot");
    expect(screen.getByText("No unlocked recipe for Sulfuric Acid")).toBeOnTheScreen();

    await pressControl("Choose recipes for me");

    expect(getStep("Copper Ingot")).toHaveTextContent(/Smelter/);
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

  test("nuclear waste opens a plan that turns all of it into the next fuel", async () => {
    await openDraft(
      createPowerPlan("Uranium Fuel Rod", { amount: 5 }),
      createUnlockRows(({ kind }) => kind !== "alternate"),
    );
    await pressControl("Use the spare Uranium Waste");

    await pressControl("Plutonium Fuel Rod");

    expect(screen.getByText("Limited by Uranium Waste")).toBeOnTheScreen();
    expect(getStep("Plutonium Fuel Rod")).toHaveTextContent(/0\.25\/min Plutonium Fuel Rod/);
  });

  test("a locked generator links to its milestone", async () => {
    await startPowerPlan();
    await pressControl(/^Change .*Generator/);

    await pressControl(/^Nuclear Power Plant, locked/);

    expect(screen.getByRole("checkbox", { name: /^Nuclear Power/ })).not.toBeChecked();
  });
});
