import type { SaveSpec } from "@/test/saves/buildSave";
import { createFloat, createProperty, zeroFill } from "@/test/saves/encoding";
import { findPointIds, mapData, parseBuiltSave } from "@/test/saves/parseBuiltSave";
import {
  createBuilding,
  createComponent,
  createDropPod,
  createGameState,
  createMinerMk2,
  createNode,
  createPhaseManager,
  createPlayer,
  createSchematicManager,
} from "@/test/saves/saveObjects";
import { CHUNK_SIZE } from "./chunks";

const slugId = findPointIds({ type: "slug" })[0]!;
const crashSiteId = findPointIds({ type: "crashSite" })[0]!;
const nodeId = findPointIds({ type: "node" })[0]!;

describe.each([46, 52, 60])("save version %i", (saveVersion) => {
  const parse = (spec: SaveSpec) => parseBuiltSave({ saveVersion, ...spec });

  it("lists purchased schematics, including those of mods", async () => {
    const save = await parse({ objects: [createSchematicManager(["Schematic_1-1_C", "Mod_Zoop_C"])] });
    expect(save.purchasedSchematicIds).toEqual(["Schematic_1-1_C", "Mod_Zoop_C"]);
  });

  it.each(["Amount", "amount"])("reads elevator deliveries from a field named %s", async (amountName) => {
    const parts = [{ itemId: "Desc_SpaceElevatorPart_1_C", amount: 420 }];
    const save = await parse({ objects: [createPhaseManager(1, parts, amountName)] });
    expect(save).toMatchObject({ completedElevatorPhaseCount: 1, targetPhaseDeliveredParts: parts });
  });

  it.each<[string, SaveSpec]>([
    ["a streaming level's list", { streamingLevels: [{ destroyedIds: [slugId] }] }],
    [
      "the copy in a streaming level",
      { streamingLevels: [{ objects: [createComponent()], destroyedCopyIds: [slugId] }] },
    ],
    ["the persistent level's list", { objects: [createComponent()], destroyedIds: [slugId] }],
    ["the unresolved list", { unresolvedDestroyedIds: [slugId] }],
    ["an edited save", { objects: [createComponent()], destroyedCopyIds: [slugId], hasEditorTrailer: true }],
  ])("finds a collected slug in %s", async (_name, spec) => {
    expect((await parse(spec)).collectedPointIds.slug).toEqual([slugId]);
  });

  it.each([
    [true, [crashSiteId]],
    [false, []],
  ])("reads a drop pod whose opened state is %s", async (isOpened, expectedIds) => {
    const save = await parse({ streamingLevels: [{ objects: [createDropPod(crashSiteId, isOpened)] }] });
    expect(save.collectedPointIds.crashSite).toEqual(expectedIds);
  });

  it("skips unknown properties of every tag layout", async () => {
    const value = zeroFill(9);
    const gameState = createGameState(
      createProperty("mMap", "MapProperty", value, { innerTypes: ["IntProperty", "StrProperty"] }),
      createProperty("mSet", "SetProperty", value, { innerTypes: ["IntProperty"] }),
      createProperty("mStruct", "StructProperty", value, { innerTypes: ["Vector"], flags: 0x08 }),
      createProperty("mModded", "ModProperty", value, { flags: 0x01 | 0x02 }),
      createFloat("mEnergyCostMultiplier", 5),
    );
    expect((await parse({ objects: [gameState] })).worldSettings.powerConsumptionMultiplier).toBe(5);
  });
});

it("counts a finished game as five phases", async () => {
  expect((await parseBuiltSave({ objects: [createPhaseManager(7)] })).completedElevatorPhaseCount).toBe(5);
});

it("counts a dismantled drop pod as collected", async () => {
  expect((await parseBuiltSave({ destroyedIds: [crashSiteId] })).collectedPointIds.crashSite).toEqual([crashSiteId]);
});

it("lists a point once when several lists name it", async () => {
  const save = await parseBuiltSave({ destroyedIds: [slugId], unresolvedDestroyedIds: [slugId] });
  expect(save.collectedPointIds.slug).toEqual([slugId]);
});

it("ignores destroyed actors that are not collectibles", async () => {
  const save = await parseBuiltSave({ destroyedIds: [nodeId, "Persistent_Level:PersistentLevel.BP_MercerShrine"] });
  expect(Object.values(save.collectedPointIds).flat()).toEqual([]);
});

it("decodes an old object in an old level of a newer save", async () => {
  const level = { levelVersion: 46, objects: [{ ...createDropPod(crashSiteId, true), objectVersion: 42 }] };
  expect((await parseBuiltSave({ streamingLevels: [level] })).collectedPointIds.crashSite).toEqual([crashSiteId]);
});

it("reads values that span a chunk boundary", async () => {
  const schematicIds = Array.from({ length: 400 }, (_, index) => `Schematic_${index}_C`);
  const objects = [createBuilding(zeroFill(CHUNK_SIZE - 10_000)), createSchematicManager(schematicIds)];
  expect((await parseBuiltSave({ objects })).purchasedSchematicIds).toEqual(schematicIds);
});

it("finds an actor that an editor placed after the components", async () => {
  const save = await parseBuiltSave({ md5: "stale", objects: [createComponent(), createMinerMk2(nodeId)] });
  expect(save.extractors).toHaveLength(1);
});

describe("players", () => {
  it("have positions in metres", async () => {
    const save = await parseBuiltSave({ objects: [createPlayer({ x: -768.5, y: 2481, z: 12 })] });
    expect(save.players).toEqual([{ name: null, x: -768.5, y: 2481, z: 12 }]);
  });

  it("have names in a multiplayer save", async () => {
    const position = { x: 0, y: 0, z: 0 };
    const save = await parseBuiltSave({ objects: [createPlayer(position, "Zoë"), createPlayer(position)] });
    expect(save.players.map(({ name }) => name)).toEqual(["Zoë", null]);
  });
});

describe("extractors", () => {
  it.each([
    [undefined, 100],
    [1.1, 110],
    [4 / 3, 133.3333],
  ])("convert the potential %p to a clock of %p%%", async (potential, clockPct) => {
    const save = await parseBuiltSave({ objects: [createMinerMk2(nodeId, potential)] });
    expect(save.extractors).toEqual([{ pointId: nodeId, machineId: "Build_MinerMk2_C", clockPct }]);
  });

  it("are dropped when their node is unknown", async () => {
    expect((await parseBuiltSave({ objects: [createMinerMk2("Mod:Level.Node_1")] })).extractors).toEqual([]);
  });

  it("use the current id of a renamed node", async () => {
    const { id, legacyId } = mapData.points.find((point) => point.legacyId)!;
    const save = await parseBuiltSave({ saveVersion: 46, objects: [createMinerMk2(legacyId!)] });
    expect(save.extractors[0]?.pointId).toBe(id);
  });
});

describe("world settings", () => {
  it.each([
    ["Desc_Coal_C", "RP_Inpure", [{ pointId: nodeId, resourceId: "Desc_Coal_C", purity: "impure" }]],
    [undefined, "RP_Pure", [{ pointId: nodeId, resourceId: null, purity: "pure" }]],
    [undefined, undefined, []],
  ])("include a node with resource %p and purity %p", async (resourceId, purityMember, expectedOverrides) => {
    const save = await parseBuiltSave({ objects: [createNode(nodeId, resourceId, purityMember)] });
    expect(save.nodeOverrides).toEqual(expectedOverrides);
  });

  it("default each absent multiplier to 1", async () => {
    const gameState = createGameState(
      createFloat("mPartsCostMultiplier", 1.1),
      createFloat("mSpacePartsCostMultiplier", 10),
    );
    expect((await parseBuiltSave({ objects: [gameState] })).worldSettings).toEqual({
      recipeCostMultiplier: 1.1,
      powerConsumptionMultiplier: 1,
      elevatorCostMultiplier: 10,
    });
  });
});
