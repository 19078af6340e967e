import type { ParsedSave } from "@/domain/save-file/types";
import { applyChanges, diffWrites } from "@/domain/world/rowChanges";
import type { ClaimRow, MarkSource, TableName } from "@/domain/world/rows";
import { createWorldData, type RowLists } from "@/domain/world/worldData";
import { createImportRequest, IMPORTED_AT, listSlugs } from "@/test/saves/importRequest";
import { findPointIds, mapData } from "@/test/saves/parseBuiltSave";
import { getContentWrites, type ImportOptions } from "./importWrites";

const MILESTONE_ID = "Schematic_1-1_C";
const SMART_PLATING_ID = "Desc_SpaceElevatorPart_1_C";
const EARLIER = "2026-01-01T00:00:00.000Z";
const slugId = findPointIds({ type: "slug" })[0]!;
const nodeId = findPointIds({ type: "node", resourceId: "Desc_OreIron_C" })[0]!;
const getPhaseId = (phase: number) => `GP_Project_Assembly_Phase_${phase}`;
const createClaim = (source: MarkSource): ClaimRow => ({
  pointId: nodeId,
  minerTier: 1,
  clockPct: 100,
  claimedAt: EARLIER,
  source,
});

function importRows(
  table: TableName,
  save: Partial<ParsedSave>,
  rows: Partial<RowLists> = {},
  options: Partial<ImportOptions> = {},
) {
  const data = createWorldData(rows);
  return [
    ...applyChanges(data, diffWrites(data, getContentWrites(data, createImportRequest(save, options))))[table].values(),
  ];
}

describe("marks", () => {
  it("are added for known schematics only", () => {
    expect(importRows("unlocks", { purchasedSchematicIds: [MILESTONE_ID, "Mod_Zoop_C"] })).toEqual([
      { unlockableId: MILESTONE_ID, unlocked: true, source: "import" },
    ]);
  });

  it("are added for each completed elevator phase", () => {
    expect(importRows("unlocks", { completedElevatorPhaseCount: 2 })).toMatchObject([
      { unlockableId: getPhaseId(1) },
      { unlockableId: getPhaseId(2) },
    ]);
  });

  it("are added where the player had unticked the row", () => {
    const unlocks = [{ unlockableId: MILESTONE_ID, unlocked: false, source: "manual" as const }];
    expect(importRows("unlocks", { purchasedSchematicIds: [MILESTONE_ID] }, { unlocks })).toMatchObject([
      { unlocked: true },
    ]);
  });

  it("keep their date and source when the save confirms them", () => {
    const collected = [{ pointId: slugId, collectedAt: EARLIER, source: "manual" as const }];
    expect(importRows("collected", { collectedPointIds: listSlugs(slugId) }, { collected })).toEqual(collected);
  });

  describe.each(["unlocks", "collected", "claims"] as const)("in %s that the save lacks", (table) => {
    it.each([
      ["manual", true, 1],
      ["manual", false, 0],
      ["import", true, 0],
    ] as const)("with source %s and keepsManualMarks %s leave %i rows", (source, keepsManualMarks, expectedCount) => {
      const rows = {
        unlocks: [{ unlockableId: MILESTONE_ID, unlocked: true, source }],
        collected: [{ pointId: slugId, collectedAt: EARLIER, source }],
        claims: [createClaim(source)],
      };
      expect(importRows(table, {}, rows, { keepsManualMarks })).toHaveLength(expectedCount);
    });
  });
});

describe("claims", () => {
  const miner = { pointId: nodeId, machineId: "Build_MinerMk2_C", clockPct: 133.3333 };

  it("take the miner's tier and fractional clock", () => {
    expect(importRows("claims", { extractors: [miner] })).toEqual([
      { pointId: nodeId, minerTier: 2, clockPct: 133.3333, claimedAt: IMPORTED_AT, source: "import" },
    ]);
  });

  it("take a well from its pressurizer, not from its satellite extractors", () => {
    const satellite = mapData.points.find(({ wellId }) => wellId)!;
    const extractors = [
      { pointId: satellite.id, machineId: "Build_FrackingExtractor_C", clockPct: 100 },
      { pointId: satellite.wellId!, machineId: "Build_FrackingSmasher_C", clockPct: 200 },
    ];
    expect(importRows("claims", { extractors })).toMatchObject([
      { pointId: satellite.wellId, minerTier: null, clockPct: 200 },
    ]);
  });

  it("take the most productive of several extractors on one node", () => {
    const extractors = [{ ...miner, machineId: "Build_MinerMk3_C", clockPct: 100 }, miner];
    expect(importRows("claims", { extractors })).toMatchObject([{ minerTier: 3 }]);
  });

  it("limit a modded clock to the game's range", () => {
    expect(importRows("claims", { extractors: [{ ...miner, clockPct: 800 }] })).toMatchObject([{ clockPct: 250 }]);
  });

  it.each([
    ["import", 2],
    ["manual", 1],
  ] as const)("with source %s have miner tier %i after the miner was upgraded", (source, minerTier) => {
    expect(importRows("claims", { extractors: [miner] }, { claims: [createClaim(source)] })).toMatchObject([
      { minerTier },
    ]);
  });

  it("are untouched when their switch is off", () => {
    const claims = [createClaim("import")];
    expect(importRows("claims", { extractors: [miner] }, { claims }, { takesClaims: false })).toEqual(claims);
  });
});

describe("deliveries", () => {
  const save = {
    completedElevatorPhaseCount: 1,
    targetPhaseDeliveredParts: [{ itemId: SMART_PLATING_ID, amount: 420 }],
  };
  const imported = { phaseId: getPhaseId(2), itemId: SMART_PLATING_ID, amount: 420, source: "import" } as const;
  const manual = { ...imported, amount: 500, source: "manual" } as const;

  it("of an earlier import are replaced", () => {
    const deliveries = [
      { ...imported, amount: 900 },
      { ...imported, itemId: "Desc_SpaceElevatorPart_2_C" },
      { ...imported, phaseId: getPhaseId(3), itemId: "Desc_SpaceElevatorPart_2_C" },
    ];
    expect(importRows("deliveries", save, { deliveries })).toEqual([imported]);
  });

  it("that were entered by hand stay when the save has fewer", () => {
    expect(importRows("deliveries", save, { deliveries: [manual] })).toEqual([manual]);
  });

  it("that were entered by hand are raised when the save has more", () => {
    expect(importRows("deliveries", save, { deliveries: [{ ...manual, amount: 5 }] })).toEqual([imported]);
  });

  it("that were entered by hand are replaced unless manual marks are kept", () => {
    expect(importRows("deliveries", save, { deliveries: [manual] }, { keepsManualMarks: false })).toEqual([imported]);
  });

  it("that were entered by hand for a later phase stay", () => {
    expect(importRows("deliveries", {}, { deliveries: [manual] })).toEqual([manual]);
  });

  it("are ignored in a finished game", () => {
    const finishedSave = {
      completedElevatorPhaseCount: 5,
      targetPhaseDeliveredParts: [{ itemId: SMART_PLATING_ID, amount: 9 }],
    };
    expect(importRows("deliveries", finishedSave)).toEqual([]);
  });
});

describe("the marker", () => {
  const player = { name: "Ada", x: 10, y: 20, z: 30 };

  it("moves to the chosen player", () => {
    const players = [{ ...player, x: -500 }, player];
    expect(importRows("marker", { players }, {}, { player })).toEqual([{ x: 10, y: 20, z: 30, setAt: IMPORTED_AT }]);
  });

  it.each<[string, Partial<ParsedSave>]>([
    ["on a modded map", { isDefaultMap: false, players: [player] }],
    ["outside the map", { players: [{ ...player, x: 90_000 }] }],
  ])("ignores a player %s", (_name, save) => {
    expect(importRows("marker", save)).toEqual([]);
  });
});

describe("world settings", () => {
  it("take the save's multipliers, limited to the supported range", () => {
    const worldSettings = { recipeCostMultiplier: 2, powerConsumptionMultiplier: 0, elevatorCostMultiplier: 10 };
    expect(importRows("worldSettings", { worldSettings })).toEqual([
      { ...worldSettings, powerConsumptionMultiplier: 0.01 },
    ]);
  });

  it("lose the node overrides that the save lacks", () => {
    const nodeOverrides = [{ pointId: nodeId, resourceId: "Desc_Coal_C", purity: null }];
    expect(importRows("nodeOverrides", {}, { nodeOverrides })).toEqual([]);
  });

  it("keep the default resource of a node that a mod changed", () => {
    const nodeOverrides = [{ pointId: nodeId, resourceId: "Desc_ModOre_C", purity: "pure" as const }];
    expect(importRows("nodeOverrides", { nodeOverrides })).toEqual([
      { pointId: nodeId, resourceId: null, purity: "pure" },
    ]);
  });
});
