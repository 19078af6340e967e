import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createUnlockRows } from "@/dev/sampleWorlds";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import { advanceTime, enterText, pressControl, renderApp } from "@/test/renderApp";

export const PLATE_RATE = "Iron Plate per minute";
export const TIER_1 = createUnlockRows(({ tier }) => (tier ?? Infinity) <= 1);
export const STANDARD_TIER_5 = createUnlockRows(({ tier }) => (tier ?? Infinity) <= 5);

/** Starts the app with a draft of `fields` and opens it. */
export async function openDraft(fields: Partial<PlanDefinition>, unlocks = TIER_1) {
  const definition = { ...EMPTY_PLAN_DEFINITION, ...fields };
  const draft = { planId: "plan", suggestedName: "Draft", definition, updatedAt: new Date().toISOString() };
  const device = await renderApp({ rows: { unlocks, drafts: [draft] } });
  await pressControl(/^Draft,/);
  return device;
}

export const openRateDraft = (itemId: string, ratePerMin: number, unlocks = TIER_1) =>
  openDraft({ targets: [{ itemId, ratePerMin }] }, unlocks);
export const openPlateDraft = () => openRateDraft("Desc_IronPlate_C", 60);

export async function savePlan(name: string) {
  await pressControl("Save");
  await enterText("Plan name", name);
  await pressControl("Save");
}

export const getStep = (title: string) => screen.getByLabelText(`${title} step`);
export const getTotals = () => screen.getByLabelText(/^Show totals/);

export async function dragSlider(positions: number[]) {
  await fireEvent(screen.getByTestId("clock-slider"), "layout", { nativeEvent: { layout: { width: 300 } } });
  const moves = positions.map((x) => ({ state: State.ACTIVE, x }));
  await act(() => fireGestureHandler(getByGestureTestId("clock-slider-pan"), [{ state: State.BEGAN }, ...moves]));
  await advanceTime();
}
