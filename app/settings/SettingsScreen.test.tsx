import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import type { FakeDevice } from "@/test/fakeServices";
import { advanceTime, enterText, pressControl, renderApp, restartApp } from "@/test/renderApp";
import { openTestStore } from "@/test/testDatabase";

async function readStoredState(device: FakeDevice) {
  return (await openTestStore(device.database)).getState();
}

async function clearAllData() {
  await pressControl("Clear all data");
  await enterText("Type CLEAR to confirm", "clear");
  await pressControl("Clear everything");
}

async function backUp(device: FakeDevice) {
  await pressControl("Back up");
  device.setPickedFile("backup.json", device.sharedFiles[0]!.json);
}

test("backing up, clearing and restoring returns the original data", async () => {
  const device = await renderApp({ world: "mid", tab: "settings" });
  const expectedTables = device.database.dumpTables();
  await backUp(device);
  await clearAllData();
  expect((await readStoredState(device)).data.plans.size).toBe(0);

  await pressControl("Restore");
  await pressControl("Replace my data");

  expect(device.database.dumpTables()).toEqual(expectedTables);
});

test("undoing a restore returns the data that it replaced", async () => {
  const device = await renderApp({ world: "mid", tab: "settings" });
  await backUp(device);
  await clearAllData();
  const expectedTables = device.database.dumpTables();
  await pressControl("Restore");
  await pressControl("Replace my data");

  await pressControl("Undo");

  expect(device.database.dumpTables()).toEqual(expectedTables);
});

test("Undo stays on screen longer for a screen reader", async () => {
  await backUp(await renderApp({ tab: "settings" }));
  await pressControl("Restore");
  jest.mocked(AccessibilityInfo).isScreenReaderEnabled.mockResolvedValueOnce(true);
  await pressControl("Replace my data");

  await advanceTime(10_000);

  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

test("a file that is not a backup gets a message", async () => {
  const device = await renderApp({ tab: "settings" });
  device.setPickedFile("notes.txt", "iron first");

  await pressControl("Restore");

  expect(screen.getByText(/This isn't an Oreline backup/)).toBeOnTheScreen();
});

test("clearing is disabled until the word is typed", async () => {
  await renderApp({ tab: "settings" });

  await pressControl("Clear all data");

  expect(screen.getByRole("button", { name: "Clear everything" })).toBeDisabled();
});

test("a failed write tells the player", async () => {
  const device = await renderApp({ tab: "settings" });
  device.database.failWritesAfter(0);

  await clearAllData();

  expect(screen.getByText(/Couldn't save that change/)).toBeOnTheScreen();
});

test("a new world becomes the active one", async () => {
  await renderApp({ tab: "settings" });
  await pressControl("Worlds");
  await pressControl("Add a world");

  await enterText("World name", "Server");
  await pressControl("Save");

  expect(screen.getByRole("radio", { name: "Server" })).toBeChecked();
});

test("a typed multiplier is stored", async () => {
  const device = await renderApp({ tab: "settings" });
  await pressControl("World settings");

  await enterText("Recipe cost", "1,5");

  expect([...(await readStoredState(device)).data.worldSettings.values()]).toMatchObject([
    { recipeCostMultiplier: 1.5 },
  ]);
});

test("invalid text restores the multiplier from before the edit", async () => {
  const device = await renderApp({ tab: "settings" });
  await pressControl("World settings");
  await enterText("Recipe cost", "2");

  await enterText("Recipe cost", "2x4");

  expect([...(await readStoredState(device)).data.worldSettings.values()]).toMatchObject([{ recipeCostMultiplier: 1 }]);
});

test("the chosen hue survives a restart", async () => {
  const device = await renderApp({ tab: "settings" });
  await pressControl("Appearance");
  await pressControl("Mint", "radio");

  await restartApp(device);
  await advanceTime();

  expect(screen.getByText("System · Mint")).toBeOnTheScreen();
});

test("Keep screen awake holds the display lock", async () => {
  const device = await renderApp({ tab: "settings" });

  await pressControl("Keep screen awake", "switch");

  expect(device.services.display.keepAwake).toHaveBeenCalledTimes(1);
});
