export type ActorKind = "schematicManager" | "phaseManager" | "gameState" | "player" | "dropPod" | "node" | "extractor";

const CLASS_ASSETS: Record<ActorKind, readonly string[]> = {
  schematicManager: ["Schematics/Progression/BP_SchematicManager"],
  phaseManager: ["Schematics/Progression/BP_GamePhaseManager"],
  gameState: ["-Shared/Blueprint/BP_GameState"],
  player: ["Character/Player/Char_Player"],
  dropPod: ["World/Benefit/DropPod/BP_DropPod"],
  node: ["Resource/BP_ResourceNode", "Resource/BP_FrackingSatellite", "Resource/BP_FrackingCore"],
  extractor: [
    "Buildable/Factory/MinerMK1/Build_MinerMk1",
    "Buildable/Factory/MinerMk2/Build_MinerMk2",
    "Buildable/Factory/MinerMk3/Build_MinerMk3",
    "Buildable/Factory/OilPump/Build_OilPump",
    "Buildable/Factory/FrackingExtractor/Build_FrackingExtractor",
    "Buildable/Factory/FrackingSmasher/Build_FrackingSmasher",
    "Buildable/Factory/GeneratorGeoThermal/Build_GeneratorGeoThermal",
  ],
};

function getClassPath(asset: string): string {
  return `/Game/FactoryGame/${asset}.${asset.slice(asset.lastIndexOf("/") + 1)}_C`;
}

/** The classes whose actors are read. All other objects are skipped. */
export const ACTOR_KINDS_BY_CLASS_PATH: ReadonlyMap<string, ActorKind> = new Map(
  Object.entries(CLASS_ASSETS).flatMap(([kind, assets]) =>
    assets.map((asset) => [getClassPath(asset), kind as ActorKind]),
  ),
);

/** Returns the last segment of an asset path, which is the id in the game data. */
export function getClassName(path: string): string {
  return path.slice(path.lastIndexOf(".") + 1);
}
