import { applyNodeOverrides, createMapData } from "./mapData";

const map = createMapData({
  idPrefix: "Level.",
  points: [
    ["Node", "node", 1, 2, 3, { resourceId: "iron", purity: "normal" }],
    ["Geyser", "geyser", 0, 0, 0, { purity: "normal" }],
    ["Core", "wellCore", 0, 0, 0, { resourceId: "water" }],
    ["Satellite", "wellSatellite", 0, 0, 0, { resourceId: "water", purity: "pure", wellId: "Level.Core" }],
  ],
});

describe("createMapData", () => {
  test("expands a row into a point", () => {
    expect(map.points[0]).toEqual({
      id: "Level.Node",
      type: "node",
      x: 1,
      y: 2,
      z: 3,
      resourceId: "iron",
      purity: "normal",
    });
  });

  test("rejects a row without coordinates", () => {
    expect(() => createMapData({ idPrefix: "", points: [["Node", "node"]] })).toThrow("malformed row at index 0");
  });
});

describe("applyNodeOverrides", () => {
  test("returns the same map when there are no overrides", () => {
    expect(applyNodeOverrides(map, [])).toBe(map);
  });

  test("keeps the default of a null field", () => {
    const overridden = applyNodeOverrides(map, [{ pointId: "Level.Node", resourceId: "coal", purity: null }]);

    expect(overridden.pointsById.get("Level.Node")).toMatchObject({ resourceId: "coal", purity: "normal" });
  });

  test("applies the resource of a well core to its satellites", () => {
    const overridden = applyNodeOverrides(map, [{ pointId: "Level.Core", resourceId: "oil", purity: null }]);

    expect(overridden.satellitesByWellId.get("Level.Core")).toMatchObject([{ resourceId: "oil", purity: "pure" }]);
  });

  test("gives a geyser no resource", () => {
    const overridden = applyNodeOverrides(map, [{ pointId: "Level.Geyser", resourceId: "oil", purity: "pure" }]);

    expect(overridden.pointsById.get("Level.Geyser")).toEqual({ ...map.points[1], purity: "pure" });
  });
});
