import type { ItemAmount, Position } from "@/domain/game/types";
import {
  createBoolean,
  createByteEnum,
  createFloat,
  createInteger,
  createProperty,
  createReference,
  createReferenceArray,
  createString,
  createStructArray,
  type Property,
} from "./encoding";

export interface SaveObject {
  classPath: string;
  instanceName?: string;
  isComponent?: boolean;
  /** Defaults to true. */
  hasComponent?: boolean;
  /** Metres. */
  position?: Position;
  /** Defaults to the version of the level. */
  objectVersion?: number;
  properties?: Property[];
}

const getClassPath = (directory: string, className: string) =>
  `/Game/FactoryGame/${directory}/${className.replace(/_C$/, "")}.${className}`;

export const createSchematicManager = (schematicIds: string[]): SaveObject => ({
  classPath: getClassPath("Schematics/Progression", "BP_SchematicManager_C"),
  properties: [
    createReferenceArray(
      "mPurchasedSchematics",
      schematicIds.map((id) => getClassPath("Schematics", id)),
    ),
  ],
});

export const createPhaseManager = (
  currentPhase: number,
  parts: ItemAmount[] = [],
  amountName = "Amount",
): SaveObject => ({
  classPath: getClassPath("Schematics/Progression", "BP_GamePhaseManager_C"),
  properties: [
    createReference("mCurrentGamePhase", getClassPath("GamePhases", `GP_Project_Assembly_Phase_${currentPhase}`)),
    createStructArray(
      "mTargetGamePhasePaidOffCosts",
      "ItemAmount",
      parts.map(({ itemId, amount }) => [
        createReference("ItemClass", getClassPath("Resource/Parts", itemId)),
        createInteger(amountName, amount),
      ]),
    ),
  ],
});

export const createGameState = (...properties: Property[]): SaveObject => ({
  classPath: getClassPath("-Shared/Blueprint", "BP_GameState_C"),
  properties,
});

export const createPlayer = (position: Position, name?: string): SaveObject => ({
  classPath: getClassPath("Character/Player", "Char_Player_C"),
  position,
  properties: name ? [createString("mCachedPlayerName", name)] : [],
});

export const createDropPod = (pointId: string, isOpened: boolean): SaveObject => ({
  classPath: getClassPath("World/Benefit/DropPod", "BP_DropPod_C"),
  instanceName: pointId,
  properties: [createBoolean("mHasBeenOpened", isOpened)],
});

export const createNode = (pointId: string, resourceId?: string, purityMember?: string): SaveObject => ({
  classPath: getClassPath("Resource", "BP_ResourceNode_C"),
  instanceName: pointId,
  properties: [
    ...(resourceId
      ? [createReference("mResourceClassOverride", getClassPath("Resource/RawResources", resourceId))]
      : []),
    ...(purityMember ? [createByteEnum("mPurityOverride", "EResourcePurity", purityMember)] : []),
  ],
});

export const createMinerMk2 = (pointId: string, potential?: number): SaveObject => ({
  classPath: getClassPath("Buildable/Factory/MinerMk2", "Build_MinerMk2_C"),
  properties: [
    createReference("mExtractableResource", pointId),
    ...(potential === undefined ? [] : [createFloat("mPendingPotential", potential)]),
  ],
});

/** An object of a class that the parser skips. */
export const createBuilding = (payload: Buffer): SaveObject => ({
  classPath: getClassPath("Buildable/Factory/ConveyorBeltMk1", "Build_ConveyorBeltMk1_C"),
  properties: [createProperty("mSplineData", "ArrayProperty", payload, { innerTypes: ["StructProperty"] })],
});

export const createComponent = (): SaveObject => ({
  classPath: "/Script/FactoryGame.FGFactoryConnectionComponent",
  isComponent: true,
});
