import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createSampleWorlds } from "@/dev/sampleWorlds";
import { advanceTime, enterText, pressControl, renderApp, restartApp } from "@/test/renderApp";
import {
  PLATE_RATE,
  TIER_1,
  STANDARD_TIER_5,
  openRateDraft,
  openPlateDraft,
  savePlan,
  getTotals,
} from "@/test/editorActions";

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
