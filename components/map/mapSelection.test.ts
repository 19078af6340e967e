import { loadBundledMap } from "@/domain/game/bundledData";
import { createWorldData } from "@/domain/world/worldData";
import { PLAYER_POSITION, PURE_IRON_NODE } from "@/test/mapPoints";
import { selectFocus, selectSearchResult, type Search } from "./mapSelection";

const mapData = loadBundledMap();
const data = createWorldData({ marker: [{ ...PLAYER_POSITION, z: 0, setAt: "" }] });
const search: Search = { filter: { types: ["node"], resourceId: "Desc_OreIron_C", purity: "pure" }, skippedIds: [] };

test("a search without a player marker waits for a position", () => {
  expect(selectSearchResult(mapData, createWorldData(), search).status).toBe("needsPosition");
});

test("a skipped result is not found again", () => {
  const selection = selectSearchResult(mapData, data, { ...search, skippedIds: [PURE_IRON_NODE.id] });
  expect(selection.status).toBe("found");
  expect(selection).not.toMatchObject({ pointId: PURE_IRON_NODE.id });
});

test("a link to a resource that has only wells finds a well", () => {
  const selection = selectFocus(mapData, data, { nearestResourceId: "Desc_NitrogenGas_C" });
  expect("pointId" in selection && mapData.pointsById.get(selection.pointId)?.type).toBe("wellCore");
});
