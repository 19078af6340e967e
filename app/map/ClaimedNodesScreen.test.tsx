import { fireEvent, screen, within } from "@testing-library/react-native";
import { createSamplePlans } from "@/dev/samplePlans";
import type { RowLists } from "@/domain/world/worldData";
import { createClaimRow, findPoint, IRON_ORE_ID, listPoints } from "@/test/mapFixtures";
import { enterText, pressControl, renderApp } from "@/test/renderApp";

const normalIron = createClaimRow(findPoint({ resourceId: IRON_ORE_ID, purity: "normal" }));
const impureIron = createClaimRow(findPoint({ resourceId: IRON_ORE_ID, purity: "impure" }));

async function openClaimedNodes(rows: Partial<RowLists>) {
  const device = await renderApp({ tab: "map", rows });
  await pressControl(/^Extraction/);
  return device;
}

function createBuiltPlanRows(itemId: string, stepId: string, planFields = {}) {
  return {
    ...createSamplePlans(
      [{ id: "plan", name: "Plan", targets: [{ itemId, ratePerMin: 60 }], ...planFields }],
      new Set(),
    ),
    builtSteps: [{ planId: "plan", stepId }],
  };
}

function getIronTotal() {
  return within(screen.getByTestId("balance-Iron Ore"));
}

test("without claims the screen says how to make one", async () => {
  await openClaimedNodes({});
  expect(screen.getByText("No claims yet")).toBeOnTheScreen();
});

test("the claims of one resource are totalled", async () => {
  await openClaimedNodes({ claims: [normalIron, impureIron] });
  expect(getIronTotal().getByText("90/min")).toBeOnTheScreen();
});

test("a long list can be limited to one resource", async () => {
  const points = [...listPoints({ resourceId: "Desc_Coal_C" }).slice(0, 11), findPoint({ resourceId: IRON_ORE_ID })];
  await openClaimedNodes({ claims: points.map((point) => createClaimRow(point)) });
  await pressControl("Iron Ore", "tab");
  expect(screen.getAllByRole("button", { name: /Miner Mk/ })).toHaveLength(1);
});

test("editing the miner and the clock updates the row and flags the belt", async () => {
  await openClaimedNodes({ claims: [normalIron] });
  await pressControl(/^Iron Ore, 60\/min/);
  await pressControl("Mk.2", "radio");
  await enterText("Clock speed in percent", "150");
  await pressControl("Close");
  const name = /^Iron Ore, 180\/min.*Miner Mk\.2 · 150%, Only 60\/min gets through$/;
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

test("an edit that fails to save returns to the stored value", async () => {
  const device = await openClaimedNodes({ claims: [normalIron] });
  await pressControl(/^Iron Ore, 60\/min/);
  device.database.failWritesAfter(0);
  await pressControl("Mk.3", "radio");
  expect(screen.getByRole("radio", { name: "Mk.1" })).toBeChecked();
});

test("unclaiming can be undone", async () => {
  await openClaimedNodes({ claims: [normalIron, impureIron] });
  await pressControl(/^Iron Ore, 60\/min/);
  await pressControl("Unclaim");
  expect(getIronTotal().getByText("30/min")).toBeOnTheScreen();
  await pressControl("Undo");
  expect(getIronTotal().getByText("90/min")).toBeOnTheScreen();
});

test("a resource that built plans use more of than is claimed reads as short", async () => {
  await openClaimedNodes({ claims: [normalIron], ...createBuiltPlanRows("Desc_IronPlate_C", "Recipe_IngotIron_C") });
  expect(getIronTotal().getByText("Built plans use 90/min")).toBeOnTheScreen();
  expect(getIronTotal().getByText("30/min short")).toBeOnTheScreen();
});

test("a built plan without a solution is reported as left out", async () => {
  await openClaimedNodes({ claims: [normalIron], ...createBuiltPlanRows("Desc_Computer_C", "Recipe_Computer_C") });
  expect(screen.getByText(/^1 built plan can't be solved/)).toBeOnTheScreen();
});

test("a plan that is maximised from the claims uses only what the belt carries", async () => {
  const pureIron = createClaimRow(findPoint({ resourceId: IRON_ORE_ID, purity: "pure" }));
  const planRows = createBuiltPlanRows("Desc_IronPlate_C", "Recipe_IngotIron_C", {
    maximization: { source: "claims" },
  });
  await openClaimedNodes({ claims: [pureIron], ...planRows });
  expect(getIronTotal().getByText("Only 60/min gets through")).toBeOnTheScreen();
  expect(getIronTotal().getByText("Built plans use 60/min")).toBeOnTheScreen();
});

test("the totals show no spare amount while the built plans are added up", async () => {
  const rows = { claims: [normalIron], ...createBuiltPlanRows("Desc_IronPlate_C", "Recipe_IngotIron_C") };
  await renderApp({ tab: "map", rows });
  await fireEvent.press(await screen.findByRole("button", { name: /^Extraction/ }));
  expect(screen.getByLabelText("Adding up your built plans")).toBeOnTheScreen();
  expect(getIronTotal().queryByText(/spare|short/)).toBeNull();
});
