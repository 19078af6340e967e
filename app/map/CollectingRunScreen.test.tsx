import { fireEvent, screen } from "@testing-library/react-native";
import { dequal } from "dequal/lite";
import type { MapPoint } from "@/domain/game/types";
import { isCollectible } from "@/domain/map/collected";
import type { RowLists } from "@/domain/world/worldData";
import { createCollectedRow, findPoint, mapData, NOW } from "@/test/mapFixtures";
import { pressControl, renderApp, restartApp } from "@/test/renderApp";

const slug = findPoint({ slugColour: "purple" });
const sphere = findPoint({ type: "sphere" });
const marker = [{ x: slug.x + 300, y: slug.y + 400, z: slug.z + 25, setAt: NOW }];

async function openRun(rows: Partial<RowLists>) {
  const device = await renderApp({ tab: "map", rows });
  await pressControl(/^(Collecting run|Run \d)/);
  await fireEvent(screen.getByTestId("run-map"), "layout", { nativeEvent: { layout: { width: 350, height: 300 } } });
  return device;
}

function openStartedRun(stops: MapPoint[]) {
  const stopPointIds = stops.map(({ id }) => id);
  return openRun({ marker, collectingRun: [{ pointTypes: [], stopPointIds, skippedPointIds: [], startedAt: NOW }] });
}

test("a run cannot start without a player marker", async () => {
  await openRun({});
  expect(screen.getByText("Long-press the map to set your position")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start run" })).toBeDisabled();
});

test("a run cannot start when everything is collected", async () => {
  await openRun({ marker, collected: mapData.points.filter(isCollectible).map(createCollectedRow) });
  expect(screen.getByText(/^You have collected all of these/)).toBeOnTheScreen();
});

test("a run of the chosen length survives a restart", async () => {
  const device = await openRun({ marker });
  await pressControl("5", "radio");
  await pressControl("Start run");
  await pressControl("Collected, next");
  await restartApp(device);
  await pressControl("Run 1/5");
  expect(screen.getByText("Stop 2 of 5")).toBeOnTheScreen();
});

test("the next stop shows its distance, bearing and height", async () => {
  await openStartedRun([slug]);
  expect(screen.getByLabelText("500 m north-west, 25 m down")).toHaveTextContent(/323°/);
});

test("undoing a collected stop returns the player to the earlier position", async () => {
  await openStartedRun([slug, sphere]);
  await pressControl("Collected, next");
  expect(screen.getByRole("heading", { name: "Mercer Sphere" })).toBeOnTheScreen();
  await pressControl("Undo");
  expect(screen.getByText("500 m")).toBeOnTheScreen();
});

test("a stop that was collected by mistake can be put back", async () => {
  await openStartedRun([slug, sphere]);
  await pressControl("Collected, next");
  await pressControl(/^1 stop ·/);
  await pressControl("Put stop 1 back");
  await pressControl("Close");
  expect(screen.getByText("Stop 1 of 2")).toBeOnTheScreen();
});

test("a finished run counts the collected and the skipped stops", async () => {
  await openStartedRun([slug, sphere]);
  await pressControl("Skip");
  await pressControl("Collected, next");
  expect(screen.getByLabelText("1 collected")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 skipped")).toBeOnTheScreen();
});

test("Done clears a finished run from the map", async () => {
  await openStartedRun([slug]);
  await pressControl("Collected, next");
  await pressControl("Done");
  expect(screen.getByRole("button", { name: "Collecting run" })).toBeOnTheScreen();
});

test("the packing list totals the power that the crash sites need", async () => {
  const findSite = (powerMW: number) => mapData.points.find(({ requirement }) => dequal(requirement, { powerMW }))!;
  await openStartedRun([findSite(30), findSite(70)]);
  await pressControl("Packing list");
  expect(screen.getByText("100 MW of power")).toBeOnTheScreen();
});
