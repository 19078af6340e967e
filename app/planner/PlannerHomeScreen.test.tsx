import { fireEvent, screen } from "@testing-library/react-native";
import { createSamplePlans } from "@/dev/samplePlans";
import { EMPTY_PLAN_DEFINITION } from "@/domain/planner/planDefinition";
import { advanceTime, enterText, pressControl, renderApp, restartApp } from "@/test/renderApp";

const platePlan = { id: "plates", name: "Plates", targets: [{ itemId: "Desc_IronPlate_C", ratePerMin: 60 }] };

function createPlanRows(plans: Parameters<typeof createSamplePlans>[0]) {
  return createSamplePlans(plans, new Set());
}

function createDraft(planId: string) {
  const definition = { ...EMPTY_PLAN_DEFINITION, targets: [{ itemId: "Desc_Wire_C", ratePerMin: 30 }] };
  return { planId, suggestedName: "Wire", definition, updatedAt: new Date().toISOString() };
}

function renderPlatePlan(rows = {}) {
  return renderApp({ world: "tier1", rows: { ...createPlanRows([platePlan]), ...rows } });
}

function renderLockedPlan() {
  const targets = [{ itemId: "Desc_Plastic_C", ratePerMin: 1 }];
  return renderPlatePlan({ plans: createPlanRows([platePlan]).plans.map((plan) => ({ ...plan, targets })) });
}

async function chooseAction(planName: string, action: string) {
  await pressControl(`Options for ${planName}`);
  await pressControl(action);
}

describe("Planner home", () => {
  test("a fresh install has no plans, and offers a new one and the tier picker", async () => {
    await renderApp();

    expect(screen.getByText("No plans yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "New Plan" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /at tier/ })).toBeOnTheScreen();
  });

  test("a card shows the target, power and last edit", async () => {
    await renderPlatePlan();

    expect(await screen.findByLabelText("Plates, 60/min Iron Plate, Rate, 31.5 MW, 2 min ago")).toBeOnTheScreen();
  });

  test("a power plan shows its net power", async () => {
    await renderApp({ world: "mid" });

    expect(
      await screen.findByLabelText(/^Coal lake, 8× Coal-Powered Generator on Coal, Power, \+5\d\d.* MW net/),
    ).toBeOnTheScreen();
  });

  test("a plan that cannot be solved says so", async () => {
    await renderLockedPlan();

    expect(await screen.findByText("Needs a fix")).toBeOnTheScreen();
  });

  test("a plan can be duplicated", async () => {
    await renderPlatePlan();

    await chooseAction("Plates", "Duplicate");

    expect(await screen.findByLabelText(/^Plates copy, 60\/min Iron Plate/)).toBeOnTheScreen();
  });

  test("undo restores a deleted plan with its ticks", async () => {
    const device = await renderPlatePlan({ builtSteps: [{ planId: "plates", stepId: "Recipe_IronPlate_C" }] });
    const tablesBefore = device.database.dumpTables();
    await chooseAction("Plates", "Delete");
    expect(screen.getByText("No plans yet")).toBeOnTheScreen();

    await pressControl("Undo");

    expect(device.database.dumpTables()).toEqual(tablesBefore);
  });

  test("a plan can be renamed", async () => {
    await renderPlatePlan();
    await chooseAction("Plates", "Rename");

    await enterText("Plan name", "North plates");
    await pressControl("Save");

    expect(screen.getByText("North plates")).toBeOnTheScreen();
  });

  test("a draft that was never saved can be discarded", async () => {
    await renderApp({ rows: { drafts: [createDraft("unsaved")] } });

    await chooseAction("Wire", "Discard");

    expect(screen.getByText("No plans yet")).toBeOnTheScreen();
  });

  test("discarding unsaved changes keeps the saved plan", async () => {
    await renderPlatePlan({ drafts: [createDraft("plates")] });

    await chooseAction("Plates", "Discard unsaved changes");

    expect(screen.getByLabelText("Plates, 60/min Iron Plate, Rate, 31.5 MW, 2 min ago")).toBeOnTheScreen();
  });

  test("a long list can be filtered by name", async () => {
    const plans = Array.from({ length: 12 }, (_, index) => ({
      ...platePlan,
      id: `plan-${index}`,
      name: `Line ${index}`,
    }));
    await renderApp({ world: "tier1", rows: createPlanRows(plans) });

    await enterText("Find a plan", "line 7");

    expect(screen.getAllByRole("button", { name: /^Line/ })).toHaveLength(1);
  });

  test("sharing passes the plan's text to the share sheet", async () => {
    const device = await renderPlatePlan();

    await chooseAction("Plates", "Share as text");

    expect(device.sharedTexts).toEqual([expect.stringMatching(/^Plates\n60\/min Iron Plate\n31.5 MW/)]);
  });
});

describe("Build view", () => {
  test("a step shows its even clock and the belts that the player has", async () => {
    await renderPlatePlan();

    await chooseAction("Plates", "Build view");

    expect(screen.getByRole("checkbox", { name: /^Iron Ore, 2× Miner Mk.1 at 75%.*2 × Mk.1 belt/ })).not.toBeChecked();
  });

  test("ticks survive a restart and are counted on Planner home", async () => {
    const device = await renderPlatePlan();
    await chooseAction("Plates", "Build view");
    await pressControl("Built: Iron Ore");
    await pressControl(/^Iron Plate/, "checkbox");

    await restartApp(device);

    expect(await screen.findByText("2 of 3 built")).toBeOnTheScreen();
  });

  test("a resumed build starts at the last built step, and can show the earlier ones", async () => {
    await renderPlatePlan();
    await chooseAction("Plates", "Build view");
    await pressControl("Built: Iron Ore");
    await pressControl("Built: Iron Ingot");
    await pressControl("Back");

    await chooseAction("Plates", "Build view");
    expect(screen.queryByRole("checkbox", { name: /^Iron Ore/ })).toBeNull();
    await pressControl("Show 1 earlier step");

    expect(screen.getByRole("checkbox", { name: /^Iron Ore/ })).toBeChecked();
  });

  test("a tick that cannot be stored is not shown", async () => {
    const device = await renderPlatePlan();
    await chooseAction("Plates", "Build view");
    device.database.failWritesAfter(0);

    await pressControl("Built: Iron Ore");

    expect(screen.getByRole("checkbox", { name: /^Iron Ore/ })).not.toBeChecked();
  });

  test("a plan that cannot be solved names the cause", async () => {
    await renderLockedPlan();

    await chooseAction("Plates", "Build view");

    expect(screen.getByText(/^No unlocked recipe for/)).toBeOnTheScreen();
  });

  test("the cost sheet totals the machines' parts", async () => {
    await renderPlatePlan();
    await chooseAction("Plates", "Build view");

    await pressControl("Build cost");

    expect(screen.getByLabelText("24 Cable")).toBeOnTheScreen();
  });
});

describe("Network", () => {
  async function openNetwork() {
    await renderPlatePlan();
    await pressControl(/^Plates/);
    await pressControl("Network", "tab");
    await fireEvent(screen.getByTestId("network"), "layout", { nativeEvent: { layout: { width: 390, height: 600 } } });
  }

  async function performAction(actionName: string) {
    await fireEvent(screen.getByRole("adjustable", { name: "Network" }), "accessibilityAction", {
      nativeEvent: { actionName },
    });
    await advanceTime(500);
  }

  test("a screen reader steps from ore to product and hears each belt", async () => {
    await openNetwork();

    await performAction("increment");

    expect(screen.getByRole("adjustable", { name: "Network" })).toHaveAccessibilityValue({
      text: "Iron Ore, 2× Miner Mk.1. Sends Iron Ore, 90/min, Mk.2, For now 2 × Mk.1",
    });
  });

  test("a screen reader opens the sheet of the current step", async () => {
    await openNetwork();
    await performAction("increment");
    await performAction("increment");

    await performAction("activate");

    expect(await screen.findByRole("button", { name: "Change recipe" })).toBeOnTheScreen();
  });
});
