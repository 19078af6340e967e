import { createRandom } from "@/test/random";
import { buildSave, type SaveSpec } from "./buildSave";
import { concat, encodeFloat32, encodeString, zeroFill } from "./encoding";
import { createBuilding, createComponent, createMinerMk2, createSchematicManager } from "./saveObjects";

const SPLINE_POINT_COUNT = 4;
const LAST_MINER_SHARE = 0.9;

/**
 * Builds a factory with the proportions of a long-played world: streaming levels, one large record for foundations,
 * buildings with miners among them, then components. 35,000 buildings inflate to about 120 MB.
 */
export function buildLargeSave(buildingCount: number, nodeIds: readonly string[], spec: SaveSpec = {}) {
  const random = createRandom(buildingCount);
  const fieldNames = ["Location", "ArriveTangent", "LeaveTangent"].map((name) =>
    concat(...[name, "StructProperty", "Vector", "/Script/CoreUObject"].map(encodeString), zeroFill(40)),
  );
  const createPayload = (pointCount: number) =>
    Buffer.concat(Array.from({ length: pointCount }, () => concat(...fieldNames, encodeFloat32(random(), random()))));
  const createObjects = <Item>(count: number, createItem: () => Item) =>
    Array.from({ length: Math.ceil(count) }, createItem);

  const buildings = createObjects(buildingCount, () => createBuilding(createPayload(SPLINE_POINT_COUNT)));
  nodeIds.forEach((nodeId, index) => {
    buildings[Math.floor(((index + 1) / nodeIds.length) * LAST_MINER_SHARE * buildingCount)] = createMinerMk2(nodeId);
  });
  return buildSave({
    streamingLevels: createObjects(buildingCount / 12, () => ({ objects: [createBuilding(createPayload(3))] })),
    objects: [
      createBuilding(createPayload(buildingCount)),
      createSchematicManager(["Schematic_1-1_C"]),
      ...buildings,
      ...createObjects(buildingCount * 1.8, () => ({ ...createBuilding(createPayload(1)), ...createComponent() })),
    ],
    ...spec,
  });
}
