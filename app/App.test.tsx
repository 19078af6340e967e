import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { advanceTime, createDevice, pressControl, renderApp, restartApp, startApp } from "@/test/renderApp";

const throwError = () => {
  throw new SyntaxError("Unexpected end of JSON input");
};

test("reopens the last tab after a restart", async () => {
  const device = await renderApp();
  await pressControl("Settings", "tab");

  await restartApp(device);

  expect(screen.getByRole("tab", { name: "Settings" })).toBeSelected();
});

test("returns to the Planner tab on Android Back", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderApp();
  await pressControl("Settings", "tab");

  await act(() => void (addListener.mock.lastCall![1] as () => boolean)());

  expect(screen.getByRole("tab", { name: "Planner" })).toBeSelected();
});

test("opens one screen on a double press", async () => {
  await renderApp({ tab: "settings" });
  const row = await screen.findByRole("button", { name: "Worlds" });

  // Unlike "press", "click" also reaches a covered screen, as a touch that was queued earlier does.
  await fireEvent(row, "click", { nativeEvent: {} });
  await fireEvent(row, "click", { nativeEvent: {} });
  await advanceTime();

  expect(screen.getAllByText("Add a world", { includeHiddenElements: true })).toHaveLength(1);
});

test("updates a hidden tab when it is shown again", async () => {
  await renderApp();
  await pressControl("Progress", "tab");
  await pressControl("I'm at tier…");
  await pressControl("I'm at tier 1", "radio");

  await pressControl("Planner", "tab");

  expect(screen.getByRole("link", { name: /^Up next: .*(Tier 2|Phase 1)/ })).toBeOnTheScreen();
});

test("blocks with the game data version when the game tables fail to load", async () => {
  const device = await createDevice();
  device.services.gameFiles = { ...device.services.gameFiles, readGameTables: throwError };

  await startApp(device);

  expect(screen.getByText(/game version 1\.2 is damaged/)).toBeOnTheScreen();
});

test("starts without reading the map points", async () => {
  const device = await createDevice({ world: "mid" });
  const readMapPoints = jest.fn();
  device.services.gameFiles = { ...device.services.gameFiles, readMapPoints };

  await startApp(device);

  expect(readMapPoints).not.toHaveBeenCalled();
});

test("opens on a retry after the database failed to open", async () => {
  const device = await createDevice();
  device.services.openDatabase = jest
    .fn(device.services.openDatabase)
    .mockRejectedValueOnce(new Error("Disk is full."));
  await startApp(device);

  await pressControl("Try again");

  expect(screen.getByRole("tab", { name: "Planner" })).toBeOnTheScreen();
});

test("refuses a database from a newer release", async () => {
  const device = await createDevice();
  await device.database.driver.executeScript("PRAGMA user_version = 999");

  await startApp(device);

  expect(screen.getByText("Update Oreline")).toBeOnTheScreen();
});
