import { fireEvent, screen } from "@testing-library/react-native";
import type { MapView } from "@/components/map/mapCamera";
import { formatOffset } from "@/components/points/offsetWording";
import type { MapPoint } from "@/domain/game/types";
import { getOffset } from "@/domain/map/geometry";
import { createClaimRow, listPoints, NOW } from "@/test/mapFixtures";
import { getScreenPoint, layOutMap, readMapView, touchMap } from "@/test/mapGestures";
import { CROWDED_SLUG, ISOLATED_SLUG, PLAYER_POSITION, PURE_IRON_NODE } from "@/test/mapPoints";
import { advanceTime, createDevice, pressControl, restartApp, startApp } from "@/test/renderApp";

const PLAYER_ROWS = { marker: [{ ...PLAYER_POSITION, z: 95, setAt: NOW }] };

// Reanimated times the camera's animations with performance.now(), which the fake timers leave on the real clock.
beforeEach(() => void jest.spyOn(performance, "now").mockImplementation(() => Date.now()));

async function openMap(mapView?: MapView, options?: Parameters<typeof createDevice>[0]) {
  const device = await createDevice(options);
  await device.services.preferences.writeJson(JSON.stringify({ tab: "map", mapView }));
  await startApp(device);
  await layOutMap();
  return device;
}

async function findNearestPureIron() {
  await pressControl("Find nearest");
  await pressControl("Iron Ore", "radio");
  await pressControl("Pure", "radio");
  await pressControl("Find");
  await advanceTime();
}

function createMarkerAt({ x, y, z }: MapPoint, southM: number) {
  return { x, y: y + southM, z, setAt: NOW };
}

function formatOffsetToNextSlug() {
  const offsets = listPoints({ type: "slug" }).map((slug) => getOffset(ISOLATED_SLUG, slug));
  return formatOffset(offsets.sort((first, second) => first.distanceM - second.distanceM)[1]!);
}

function expectSlugCount(collectedCount: number) {
  expect(screen.getByText(`${collectedCount}/1,242`)).toBeOnTheScreen();
}

test("a fresh install shows every layer with nothing collected", async () => {
  await openMap();
  for (const counter of ["0/1,242", "0/106", "0/298", "0/118"]) expect(screen.getByText(counter)).toBeOnTheScreen();

  await pressControl("Layers");

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(24);
  expect(screen.queryAllByRole("checkbox", { checked: false })).toEqual([]);
});

describe("double-tap", () => {
  test("collects a slug, and unmarks it the second time", async () => {
    const device = await openMap({ centre: ISOLATED_SLUG, scale: 0.6 });

    await touchMap(device, "double-tap", ISOLATED_SLUG);
    expectSlugCount(1);

    await touchMap(device, "double-tap", ISOLATED_SLUG);
    expectSlugCount(0);
  });

  test("can be undone from the toast", async () => {
    const device = await openMap({ centre: ISOLATED_SLUG, scale: 0.6 });
    await touchMap(device, "double-tap", ISOLATED_SLUG);

    await pressControl("Undo");

    expectSlugCount(0);
  });

  test("on several collectibles marks only the one that the player then chooses", async () => {
    const device = await openMap({ centre: CROWDED_SLUG, scale: 0.25 });

    await touchMap(device, "double-tap", CROWDED_SLUG);
    expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(2);
    await pressControl("Blue Power Slug", "checkbox");

    expectSlugCount(1);
  });

  test("on empty ground zooms in", async () => {
    const openSea = { x: -2500, y: -3000 };
    const device = await openMap({ centre: openSea, scale: 0.2 });

    await touchMap(device, "double-tap", openSea);

    expect((await readMapView(device)).scale).toBeCloseTo(0.4);
  });
});

describe("Find nearest", () => {
  test("asks for a position, then centres on the nearest pure iron node", async () => {
    const device = await openMap();
    await findNearestPureIron();
    expect(screen.getByText("Long-press the map to set your position")).toBeOnTheScreen();

    await touchMap(device, "long-press", PLAYER_POSITION);
    await findNearestPureIron();

    expect(screen.getByLabelText("529 m north-west")).toBeOnTheScreen();
    expect(screen.getByText("Altitude 80 m")).toBeOnTheScreen();
    expect((await getScreenPoint(device, PURE_IRON_NODE)).x).toBeCloseTo(195);
  });

  test("turns on the layer of its result", async () => {
    await openMap(undefined, { rows: PLAYER_ROWS });
    await pressControl("Layers");
    await pressControl("Hide all layers");
    await pressControl("Done");

    await findNearestPureIron();

    await pressControl(/^Layers/);
    expect(screen.getByRole("checkbox", { name: "Iron Ore" })).toBeChecked();
  });

  test("continues from a collected result to the next one", async () => {
    await openMap(undefined, { rows: { marker: [createMarkerAt(ISOLATED_SLUG, 50)] } });
    await pressControl(/^Slugs: /);

    await pressControl("Collected, next");

    expect(screen.getByLabelText(formatOffsetToNextSlug())).toBeOnTheScreen();
  });

  test("returns to a collected result on Undo", async () => {
    await openMap(undefined, { rows: { marker: [createMarkerAt(ISOLATED_SLUG, 50)] } });
    await pressControl(/^Slugs: /);
    await pressControl("Collected, next");

    await pressControl("Undo");

    expect(screen.getByLabelText("50 m north")).toBeOnTheScreen();
  });

  test("collects one result for a double press", async () => {
    await openMap(undefined, { rows: PLAYER_ROWS });
    await pressControl(/^Slugs: /);

    await fireEvent.press(screen.getByRole("button", { name: "Collected, next" }));
    await advanceTime(150);
    await pressControl("Collected, next");

    expectSlugCount(1);
  });

  test("explains a search without a match", async () => {
    await openMap(undefined, { rows: PLAYER_ROWS });
    await pressControl("Find nearest");
    await pressControl("Uranium", "radio");
    await pressControl("Pure", "radio");

    await pressControl("Find");

    expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
  });
});

test("the Extraction chip sums two claimed nodes", async () => {
  await openMap(undefined, { rows: PLAYER_ROWS });
  await findNearestPureIron();

  await pressControl("Claim");
  await pressControl("Next nearest");
  await pressControl("Claim");

  expect(screen.getByRole("button", { name: "Extraction 240/min" })).toBeOnTheScreen();
});

test("the card of a tapped slug collects it", async () => {
  const device = await openMap({ centre: ISOLATED_SLUG, scale: 0.6 });

  await touchMap(device, "tap", ISOLATED_SLUG);
  await pressControl("Collected");

  expectSlugCount(1);
});

test.each([0.11, 0.28, 0.6])("a tablet's map has at most 300 native views at scale %f", async (scale) => {
  await openMap({ centre: { x: 300, y: -400 }, scale }, { world: "late" });
  await layOutMap({ width: 950, height: 780 });

  expect(screen.getByTestId("map").queryAll(() => true).length).toBeLessThanOrEqual(300);
});

test("a link to a point opens its card above the linking screen", async () => {
  await openMap(undefined, { rows: { claims: [createClaimRow(PURE_IRON_NODE)] } });
  await pressControl(/^Extraction/);
  await pressControl(/^Iron Ore/);

  await pressControl("Show on map");

  expect(screen.getByText("Pure node · claimed")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();
});

test("a screen reader can set the position without a gesture", async () => {
  await openMap({ centre: PLAYER_POSITION, scale: 0.3 });

  const canvas = screen.getByRole("img", { name: "World map, centred on Northern Forest" });
  await fireEvent(canvas, "accessibilityAction", { nativeEvent: { actionName: "setPosition" } });
  await advanceTime();

  expect(screen.getByText("Position set in Northern Forest")).toBeOnTheScreen();
});

test("a screen reader can open a marker without a gesture", async () => {
  await openMap({ centre: ISOLATED_SLUG, scale: 0.6 });

  const canvas = screen.getByRole("img", { name: /^World map/ });
  await fireEvent(canvas, "accessibilityAction", { nativeEvent: { actionName: "openMarker" } });

  expect(screen.getByRole("heading", { name: "Blue Power Slug" })).toBeOnTheScreen();
});

test("the camera and the layers survive a restart", async () => {
  const device = await openMap({ centre: PLAYER_POSITION, scale: 0.2 });
  await pressControl("Zoom in");
  await pressControl("Layers");
  await pressControl("Coal", "checkbox");

  await restartApp(device);
  await layOutMap();

  expect(screen.getByText("200 m")).toBeOnTheScreen();
  await pressControl(/^Layers/);
  expect(screen.getByRole("checkbox", { name: "Coal" })).not.toBeChecked();
});
