import { screen } from "@testing-library/react-native";
import { createDevice, pressControl, renderApp, restartApp, startApp } from "@/test/renderApp";

const throwError = () => {
  throw new SyntaxError("Unexpected end of JSON input");
};

test("reopens the last tab after a restart", async () => {
  const device = await renderApp();
  await pressControl("Settings", "tab");

  await restartApp(device);

  expect(screen.getByRole("tab", { name: "Settings" })).toBeSelected();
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
