import { loadBundledGame } from "@/domain/game/bundledData";
import { buildSave, type SaveSpec } from "./buildSave";
import { createFloat } from "./encoding";
import { findPointIds } from "./parseBuiltSave";
import {
  createGameState,
  createMinerMk2,
  createNode,
  createPhaseManager,
  createPlayer,
  createSchematicManager,
} from "./saveObjects";

const TIER_1_MILESTONE_IDS = ["Schematic_1-1_C", "Schematic_1-2_C", "Schematic_1-3_C"];

/** "Coal Lake": the three tier 1 milestones, two slugs, one miner and one player. */
export function buildEarlySave(spec: SaveSpec = {}) {
  return buildSave({
    streamingLevels: [{ destroyedIds: findPointIds({ slugColour: "blue" }).slice(0, 2) }],
    objects: [
      createSchematicManager(TIER_1_MILESTONE_IDS),
      createMinerMk2(findPointIds({ type: "node", resourceId: "Desc_OreIron_C" })[0]!),
      createPlayer({ x: -700, y: 2400, z: 10 }),
    ],
    ...spec,
  });
}

/** A modded multiplayer world with randomised nodes and multipliers, which fills every row of the summary. */
export function buildServerSave(spec: SaveSpec = {}) {
  const schematicIds = [...loadBundledGame().unlockables.values()]
    .filter(({ kind, tier = 0 }, index) => (kind === "milestone" ? tier <= 6 : index % 3 === 0))
    .filter(({ kind }) => kind !== "elevatorPhase")
    .map(({ id }) => id);
  const collectibleIds = (["slug", "somersloop", "sphere", "crashSite"] as const).flatMap((type) =>
    findPointIds({ type }).filter((_id, index) => index % 7 === 0),
  );
  const nodeIds = findPointIds({ type: "node", resourceId: "Desc_OreIron_C" }).slice(0, 24);
  return buildSave({
    sessionName: "Thursday Night Spaghetti Works and Aluminium Casing Company",
    worldIdentifier: "server-identifier",
    playDurationSec: 874_109,
    isModded: true,
    streamingLevels: [{ destroyedIds: collectibleIds }],
    objects: [
      createSchematicManager(schematicIds),
      createPhaseManager(2, [{ itemId: "Desc_SpaceElevatorPart_2_C", amount: 1850 }]),
      createGameState(createFloat("mPartsCostMultiplier", 2)),
      ...nodeIds.slice(0, 9).map((id) => createNode(id, "Desc_Coal_C", "RP_Pure")),
      ...nodeIds.map((id) => createMinerMk2(id, 1.5)),
      createPlayer({ x: -2394, y: -348, z: 5 }, "Ada"),
      createPlayer({ x: 2775, y: -1441, z: 48 }, "Grace"),
    ],
    ...spec,
  });
}
