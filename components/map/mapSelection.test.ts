import { loadBundledMap } from "@/domain/game/bundledData";
import { createWorldData } from "@/domain/world/worldData";
import { PLAYER_POSITION, PURE_IRON_NODE } from "@/test/mapPoints";
import { selectAfterPlayerMove, selectFocus, selectNextResult, type Search } from "./mapSelection";

const mapData = loadBundledMap();
const data = createWorldData({ marker: [{ ...PLAYER_POSITION, z: 0, setAt: "" }] });
const search: Search = { filter: { types: ["node"], resourceId: "Desc_OreIron_C", purity: "pure" }, resultIds: [] };

test("a search that waited for a position resumes when the marker is set", () => {
  const waitingSelection = selectNextResult(mapData, createWorldData(), search);
  expect(selectAfterPlayerMove(mapData, data, waitingSelection)).toMatchObject({ pointId: PURE_IRON_NODE.id });
});

test("the next result differs from the earlier one", () => {
  const selection = selectNextResult(mapData, data, { ...search, resultIds: [PURE_IRON_NODE.id] });
  expect(selection.status).toBe("found");
  expect(selection).not.toMatchObject({ pointId: PURE_IRON_NODE.id });
});

test("moving the marker makes the skipped results eligible again", () => {
  const selection = {
    status: "found",
    pointId: "second",
    search: { ...search, resultIds: ["first", "second"] },
  } as const;
  expect(selectAfterPlayerMove(mapData, data, selection)).toMatchObject({ search: { resultIds: ["second"] } });
});

test("a link to a resource that has only wells finds a well", () => {
  const selection = selectFocus(mapData, data, { nearestResourceId: "Desc_NitrogenGas_C" });
  expect("pointId" in selection && mapData.pointsById.get(selection.pointId)?.type).toBe("wellCore");
});
