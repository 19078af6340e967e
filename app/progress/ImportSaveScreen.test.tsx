import { screen } from "@testing-library/react-native";
import type { FakeDevice } from "@/test/fakeServices";
import { advanceTime, pressControl, renderApp, restartApp } from "@/test/renderApp";
import { buildSave } from "@/test/saves/buildSave";
import { buildEarlySave, buildServerSave } from "@/test/saves/sampleSaves";

const earlySave = buildEarlySave();

async function chooseFile(device: FakeDevice, bytes: Uint8Array, fileName = "coal-lake.sav") {
  device.setPickedFile(fileName, bytes);
  await pressControl("Import save");
  await pressControl("Choose save file");
}

async function renderSummary(bytes: Uint8Array = earlySave, world: "fresh" | "mid" = "fresh") {
  const device = await renderApp({ world, tab: "progress" });
  await chooseFile(device, bytes);
  return device;
}

async function renderAfterImport() {
  const device = await renderSummary();
  await pressControl("Apply");
  return device;
}

it("changes the Progress counts on Apply", async () => {
  await renderAfterImport();

  expect(screen.getByRole("button", { name: /^Tier 1, 3\/3/ })).toBeOnTheScreen();
});

it("returns the Progress counts on Undo after a restart", async () => {
  await restartApp(await renderAfterImport());

  await pressControl("Undo import");

  expect(screen.getByRole("button", { name: /^Tier 1, 0\/3/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Undo import" })).toBeNull();
});

it("summarises the session", async () => {
  await renderSummary();

  expect(screen.getByRole("heading", { name: "Coal Lake" })).toBeOnTheScreen();
  expect(screen.getByText("12 h 35 min played")).toBeOnTheScreen();
});

it("expands a count to names", async () => {
  await renderSummary();

  await pressControl("Milestones, +3");

  expect(screen.getByText("Field Research")).toBeOnTheScreen();
});

it("lists what would be unmarked once manual marks are not kept", async () => {
  await renderSummary(earlySave, "mid");
  expect(screen.queryByText("Would be unmarked")).toBeNull();

  await pressControl("Keep my manual marks", "switch");

  expect(screen.getByText("Would be unmarked")).toBeOnTheScreen();
});

it("writes nothing when the summary is cancelled", async () => {
  const device = await renderApp({ tab: "progress" });
  const expectedTables = device.database.dumpTables();
  await chooseFile(device, earlySave);

  await pressControl("Cancel");

  expect(device.database.dumpTables()).toEqual(expectedTables);
});

it("names the cause of each refused file and leaves the data unchanged", async () => {
  const device = await renderApp({ world: "tier1", tab: "progress" });
  const expectedTables = device.database.dumpTables();
  await chooseFile(device, earlySave.subarray(0, -20));
  expect(screen.getByText("This save is damaged")).toBeOnTheScreen();

  for (const [expectedTitle, ...file] of [
    ["This save version isn't supported", "update-8.sav", buildSave({ saveVersion: 42 })],
    ["This isn't a world save", "ServerSettings.sav", "These are not world data."],
    ["Choose a .sav file", "coal-lake.zip", earlySave],
    ["This file is too large", "huge.sav", earlySave, 300_000_000],
  ] satisfies [string, ...Parameters<FakeDevice["setPickedFile"]>][]) {
    device.setPickedFile(...(file as Parameters<FakeDevice["setPickedFile"]>));
    await pressControl("Choose another file");
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  }
  expect(device.database.dumpTables()).toEqual(expectedTables);
});

it("reports a file that cannot be read and releases it", async () => {
  const device = await renderApp({ tab: "progress" });
  const file = {
    name: "a.sav",
    sizeBytes: 1,
    readBytes: () => Promise.reject(new Error("I/O error")),
    release: jest.fn(),
  };
  jest.spyOn(device.services.files, "pickFile").mockResolvedValue(file);

  await pressControl("Import save");
  await pressControl("Choose save file");

  expect(screen.getByText("This file couldn't be opened")).toBeOnTheScreen();
  expect(file.release).toHaveBeenCalledTimes(1);
});

it("returns to the instructions when reading is cancelled", async () => {
  const device = await renderApp({ tab: "progress" });
  const readBytes = () => new Promise<Uint8Array>((resolve) => setTimeout(() => resolve(earlySave), 5000));
  jest
    .spyOn(device.services.files, "pickFile")
    .mockResolvedValue({ name: "a.sav", sizeBytes: 1, readBytes, release: jest.fn() });
  await pressControl("Import save");
  await pressControl("Choose save file");
  expect(screen.getByRole("progressbar", { name: "Reading your save" })).toBeOnTheScreen();

  await pressControl("Cancel");
  await advanceTime(5000);

  expect(screen.getByRole("button", { name: "Choose save file" })).toBeOnTheScreen();
});

it("keeps the summary for another try when the write fails", async () => {
  const device = await renderSummary();
  device.database.failWritesAfter(2);
  await pressControl("Apply");

  device.database.failWritesAfter(Infinity);
  await pressControl("Apply");

  expect(screen.getByRole("button", { name: "Undo import" })).toBeOnTheScreen();
});

it("warns of a file that was already imported", async () => {
  await chooseFile(await renderAfterImport(), earlySave);

  expect(screen.getByText("You've already imported this file")).toBeOnTheScreen();
});

it("adds a save from another world as a new world, which Undo removes", async () => {
  const device = await renderAfterImport();
  const expectedTables = device.database.dumpTables();
  await chooseFile(device, buildServerSave({ sessionName: "Server" }));

  await pressControl("Add as a new world");
  expect(screen.getByText("Server")).toBeOnTheScreen();
  await pressControl("Undo import");

  expect(device.database.dumpTables()).toEqual(expectedTables);
});

it("takes the position of the chosen player", async () => {
  const device = await renderSummary(buildServerSave());

  await pressControl("Grace", "radio");
  await pressControl("Apply");

  expect(await device.database.driver.query("SELECT x, y FROM marker", [])).toEqual([{ x: 2775, y: -1441 }]);
});
