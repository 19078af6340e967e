import { createSampleWorlds } from "@/dev/sampleWorlds";
import { loadBundledMap } from "@/domain/game/bundledData";
import { EMPTY_PLAN_DEFINITION } from "@/domain/planner/planDefinition";
import type { RowLists, WorldContent } from "@/domain/world/worldData";

const TIMESTAMP = "2027-01-05T19:30:00.000Z";

/** Two worlds, the second of which has a row in every table. */
export function createCompleteWorlds(): WorldContent[] {
  const { points } = loadBundledMap();
  const [nodeId, slugId] = ["node", "slug"].map((type) => points.find((point) => point.type === type)!.id) as [
    string,
    string,
  ];
  const override = {
    recipeId: "Recipe_IronPlate_C",
    itemId: "Desc_IronPlate_C",
    isPinned: true,
    clockPct: 250,
    somersloops: 1,
    batchMachineCount: 2,
  };
  const definition = {
    ...EMPTY_PLAN_DEFINITION,
    targets: [{ itemId: "Desc_IronPlate_C", ratePerMin: 11.25, quantity: 100 }],
    selectedRecipeIds: ["Recipe_IronPlate_C", "Recipe_IngotIron_C"],
    extractors: [{ itemId: "Desc_OreIron_C", machineId: "Build_MinerMk1_C", purity: "pure", clockPct: 150 }] as const,
    suppliedInputs: [{ itemId: "Desc_IronIngot_C", limit: 5 }],
    maximization: { source: "inputs", limits: [{ itemId: "Desc_OreIron_C", ratePerMin: 120 }] } as const,
  };
  const { overrides, ...planFields } = definition;
  const collectedRow = { pointId: slugId, collectedAt: TIMESTAMP, source: "import" } as const;
  const rows: RowLists = {
    plans: [
      {
        ...planFields,
        id: "plates",
        name: `Größe "1"; DROP TABLE plans {{x}} 🏭`,
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
      },
    ],
    overrides: [{ ...override, planId: "plates" }],
    drafts: [
      {
        planId: "draft",
        suggestedName: "Phase 1",
        definition: { ...definition, overrides: [override] },
        updatedAt: TIMESTAMP,
      },
    ],
    builtSteps: [{ planId: "plates", stepId: "Recipe_IronPlate_C" }],
    collected: [collectedRow],
    claims: [{ pointId: nodeId, minerTier: null, clockPct: 133.333, claimedAt: TIMESTAMP, source: "import" }],
    unlocks: [
      { unlockableId: "Schematic_1-1_C", unlocked: true, source: "import" },
      { unlockableId: "Schematic_1-2_C", unlocked: false, source: "manual" },
    ],
    deliveries: [
      { phaseId: "GP_Project_Assembly_Phase_1", itemId: "Desc_SpaceElevatorPart_1_C", amount: 20, source: "manual" },
    ],
    marker: [{ x: -1234.56, y: 789.01, z: 42, setAt: TIMESTAMP }],
    worldSettings: [{ recipeCostMultiplier: 2, powerConsumptionMultiplier: 0.5, elevatorCostMultiplier: 10 }],
    nodeOverrides: [{ pointId: nodeId, resourceId: null, purity: "pure" }],
    collectingRun: [{ pointTypes: ["slug"], stopPointIds: [slugId], skippedPointIds: [], startedAt: TIMESTAMP }],
    saveLink: [{ saveIdentifier: "save-1", playDurationSec: 7200, savedAt: TIMESTAMP, fileHash: "ab12" }],
    importSnapshot: [
      {
        id: "import-1",
        fileName: "server.sav",
        fileHash: "ab12",
        sessionName: "Server",
        importedAt: TIMESTAMP,
        applied: true,
        createdWorld: true,
        changes: [{ table: "collected", before: null, after: collectedRow }],
      },
    ],
  };
  const world = { id: "server", name: "Server", createdAt: TIMESTAMP, openedAt: TIMESTAMP };
  return [...createSampleWorlds("tier1"), { world, rows }];
}
