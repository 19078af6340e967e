import { applyChanges, diffWrites } from "@/domain/world/rowChanges";
import { createWorldData } from "@/domain/world/worldData";
import { createImportRequest, IMPORTED_AT, listSlugs } from "@/test/saves/importRequest";
import { findPointIds } from "@/test/saves/parseBuiltSave";
import { summarizeImport } from "./importSummary";
import { getImportWrites } from "./snapshot";

const slugId = findPointIds({ type: "slug" })[0]!;
const nodeId = findPointIds({ type: "node", resourceId: "Desc_OreIron_C" })[0]!;
const fullSave = {
  purchasedSchematicIds: ["Schematic_1-2_C", "Schematic_1-1_C"],
  collectedPointIds: listSlugs(slugId),
  extractors: [{ pointId: nodeId, machineId: "Build_MinerMk2_C", clockPct: 100 }],
  players: [{ name: null, x: 1, y: 2, z: 3 }],
  targetPhaseDeliveredParts: [{ itemId: "Desc_SpaceElevatorPart_1_C", amount: 7 }],
  nodeOverrides: [{ pointId: nodeId, resourceId: "Desc_Coal_C", purity: null }],
  worldSettings: { recipeCostMultiplier: 2, powerConsumptionMultiplier: 1, elevatorCostMultiplier: 1 },
};
const expectedGroups = [
  { category: "milestone", ids: ["Schematic_1-1_C", "Schematic_1-2_C"] },
  { category: "slug", ids: [slugId] },
];
const emptyData = createWorldData();
const importedData = applyChanges(
  emptyData,
  diffWrites(emptyData, getImportWrites(emptyData, createImportRequest(fullSave))),
);

it("groups new marks by category in display order", () => {
  expect(summarizeImport(emptyData, createImportRequest(fullSave))).toMatchObject({
    marked: expectedGroups,
    unmarked: [],
  });
});

it("groups the marks that an earlier save would remove", () => {
  expect(summarizeImport(importedData, createImportRequest())).toMatchObject({
    marked: [],
    unmarked: [...expectedGroups, { category: "claim", ids: [nodeId] }],
  });
});

it("lists the changes that are not marks", () => {
  expect(summarizeImport(emptyData, createImportRequest(fullSave))).toMatchObject({
    deliveries: [{ key: "Desc_SpaceElevatorPart_1_C", before: 0, after: 7 }],
    multipliers: [{ key: "recipeCostMultiplier", before: 1, after: 2 }],
    addedClaimIds: [nodeId],
    changedNodeCount: 1,
    marker: { x: 1, y: 2 },
  });
});

it("lists an upgraded miner as updated, not as added or unmarked", () => {
  const data = createWorldData({
    claims: [{ pointId: nodeId, minerTier: 1, clockPct: 100, claimedAt: IMPORTED_AT, source: "import" }],
  });
  const summary = summarizeImport(data, createImportRequest({ extractors: fullSave.extractors }));
  expect(summary).toMatchObject({ updatedClaimIds: [nodeId], addedClaimIds: [], marked: [], unmarked: [] });
});

it("finds no changes in a save that was already imported", () => {
  expect(summarizeImport(importedData, createImportRequest(fullSave))).toEqual(
    summarizeImport(emptyData, createImportRequest()),
  );
});
