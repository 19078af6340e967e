import { fireEvent, screen } from "@testing-library/react-native";
import { createSamplePlans } from "@/dev/samplePlans";
import { EMPTY_PLAN_DEFINITION } from "@/domain/planner/planDefinition";
import type { RowLists } from "@/domain/world/worldData";
import { createClaimRow, findPoint, IRON_ORE_ID, NOW } from "@/test/mapFixtures";
import { advanceTime, pressControl, renderApp } from "@/test/renderApp";

const PLATE_ID = "Desc_IronPlate_C";

async function startWithPlan(ratePerMin: number, rows: Partial<RowLists> = {}, planFields = {}) {
  const plan = { id: "plan", name: "Plates", targets: [{ itemId: PLATE_ID, ratePerMin }], ...planFields };
  await renderApp({ rows: { ...createSamplePlans([plan], new Set()), ...rows } });
}

async function openPlanActions() {
  await pressControl(/^Plates/);
  await pressControl("More actions");
}

async function openFindSite(...parameters: Parameters<typeof startWithPlan>) {
  await startWithPlan(...parameters);
  await openPlanActions();
  await pressControl("Find a site");
  await advanceTime();
}

test("the screen shows that it is searching until the sites are found", async () => {
  await startWithPlan(60);
  await openPlanActions();
  await fireEvent.press(screen.getByRole("button", { name: "Find a site" }));
  expect(screen.getByLabelText("Looking for sites")).toBeOnTheScreen();
});

test("three sites are listed with their distance from the player", async () => {
  await openFindSite(60, { marker: [{ x: 0, y: -1050, z: 95, setAt: NOW }] });
  expect(screen.getAllByRole("radio", { name: /2 nodes within \d+\sm, [\d.]+ k?m, [a-z-]+$/ })).toHaveLength(3);
});

test("one press claims every node of a site", async () => {
  await openFindSite(60);
  await pressControl("Claim 2 nodes");
  await pressControl("Claimed nodes");
  expect(screen.getByText("2 claims")).toBeOnTheScreen();
});

test("undoing the claim offers the same sites again", async () => {
  await openFindSite(60);
  const listSiteLabels = () =>
    screen.getAllByRole("radio").map(({ props }) => String(props["aria-label"] ?? props.accessibilityLabel));
  const expectedLabels = listSiteLabels();
  await pressControl("Claim 2 nodes");
  expect(screen.queryByRole("radio")).toBeNull();
  await pressControl("Undo");
  await advanceTime();
  expect(listSiteLabels()).toEqual(expectedLabels);
});

test("unsaved edits of the plan set the demand", async () => {
  const definition = { ...EMPTY_PLAN_DEFINITION, targets: [{ itemId: PLATE_ID, ratePerMin: 100 }] };
  await openFindSite(60, { drafts: [{ planId: "plan", suggestedName: null, definition, updatedAt: NOW }] });
  expect(screen.getByText("needs 150/min")).toBeOnTheScreen();
});

test("a demand beyond the whole map names the resource that falls short", async () => {
  await openFindSite(10_000);
  expect(screen.getByText("Not enough free nodes")).toBeOnTheScreen();
  expect(screen.getByText("needs 15,000/min")).toBeOnTheScreen();
});

test("a plan that mines nothing needs no site", async () => {
  await openFindSite(60, {}, { suppliedInputs: [{ itemId: IRON_ORE_ID, limit: null }] });
  expect(screen.getByText("No nodes needed")).toBeOnTheScreen();
});

test("a plan that is maximised from the claims needs no site", async () => {
  const claims = [createClaimRow(findPoint({ resourceId: IRON_ORE_ID }))];
  await openFindSite(60, { claims }, { maximization: { source: "claims" } });
  expect(screen.getByText("This plan has its nodes")).toBeOnTheScreen();
});

test("a plan that loses its recipe says why it has no site", async () => {
  await startWithPlan(1, {}, { targets: [{ itemId: "Desc_Rotor_C", ratePerMin: 1 }] });
  await pressControl("Progress", "tab");
  await pressControl("I'm at tier…");
  await pressControl("I'm at tier 2", "radio");
  await pressControl("Planner", "tab");
  await openPlanActions();
  await pressControl("Find a site");

  await pressControl("Undo");
  await advanceTime();

  expect(screen.getByText("No unlocked recipe for Rotor")).toBeOnTheScreen();
});
