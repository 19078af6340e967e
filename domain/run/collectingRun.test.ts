import { getCollectAndMoveWrites } from "@/domain/map/collected";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { createWorldData, type WorldData } from "@/domain/world/worldData";
import { applyWrites, createCollectedRow, listPoints, mapData, NOW } from "@/test/mapFixtures";
import {
  getCollectingRun,
  getRestoreStopWrites,
  getRetrySkippedWrites,
  getRunProgress,
  getSkipStopWrites,
  getStartRunWrites,
} from "./collectingRun";

const route = listPoints({ type: "slug" }).slice(0, 3);
const [first, second, third] = [route[0]!, route[1]!, route[2]!];
const startWrites = getStartRunWrites(["slug"], route, NOW);
const started = applyWrites(createWorldData(), startWrites);

function getProgress(data: WorldData) {
  return getRunProgress(mapData, getCollectingRun(data)!, data.collected);
}

test("collecting a stop advances the run", () => {
  const data = applyWrites(started, getCollectAndMoveWrites(started, first, NOW));
  expect(getProgress(data)).toMatchObject({ pendingPoints: [second, third], collectedCount: 1 });
});

test("collecting a stop moves the player to it, altitude included", () => {
  const data = applyWrites(started, getCollectAndMoveWrites(started, first, NOW));
  expect(getPlayerMarker(data)).toEqual({ x: first.x, y: first.y, z: first.z, setAt: NOW });
});

test("skipping a stop advances the run without collecting it", () => {
  const data = applyWrites(started, getSkipStopWrites(started, first.id));
  expect(getProgress(data)).toMatchObject({ pendingPoints: [second, third], collectedCount: 0, skippedCount: 1 });
});

test("retrying makes skipped stops pending again", () => {
  const skipped = applyWrites(started, getSkipStopWrites(started, first.id));
  expect(getProgress(applyWrites(skipped, getRetrySkippedWrites(skipped))).pendingPoints).toEqual(route);
});

test("a stop that was collected outside the run is passed over", () => {
  const data = applyWrites(createWorldData({ collected: [createCollectedRow(second)] }), startWrites);
  expect(getProgress(data).pendingPoints).toEqual([first, third]);
});

test("restoring a skipped stop makes it pending again", () => {
  const skipped = applyWrites(started, getSkipStopWrites(started, first.id));
  expect(getProgress(applyWrites(skipped, getRestoreStopWrites(skipped, first.id))).pendingPoints).toEqual(route);
});
