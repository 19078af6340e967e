import type { ItemAmount, NodeOverride, Purity, WorldSettings } from "@/domain/game/types";
import { getClassName } from "./actorClasses";
import {
  booleanProperty,
  createStructArrayProperty,
  enumProperty,
  floatProperty,
  integerProperty,
  readProperties,
  referenceArrayProperty,
  referenceProperty,
  stringProperty,
  type PropertyList,
} from "./properties";

/** The game's phases 6 and 7 are the launch and the finished game. */
const ELEVATOR_PHASE_COUNT = 5;

const PURITIES_BY_MEMBER_NAME = new Map<string | undefined, Purity>([
  ["RP_Inpure", "impure"], // The game's spelling.
  ["RP_Normal", "normal"],
  ["RP_Pure", "pure"],
]);

export function readPurchasedSchematicIds(list: PropertyList): string[] {
  const { mPurchasedSchematics = [] } = readProperties(list, { mPurchasedSchematics: referenceArrayProperty });
  return mPurchasedSchematics.filter((path) => path !== "").map(getClassName);
}

export function readElevatorProgress(list: PropertyList): {
  completedPhaseCount: number;
  deliveredParts: ItemAmount[];
} {
  const { mCurrentGamePhase = "", mTargetGamePhasePaidOffCosts = [] } = readProperties(list, {
    mCurrentGamePhase: referenceProperty,
    mTargetGamePhasePaidOffCosts: createStructArrayProperty({ ItemClass: referenceProperty, Amount: integerProperty }),
  });
  const currentPhase = Number(/\.GP_Project_Assembly_Phase_(\d+)$/.exec(mCurrentGamePhase)?.[1] ?? 0);
  return {
    completedPhaseCount: Math.min(currentPhase, ELEVATOR_PHASE_COUNT),
    deliveredParts: mTargetGamePhasePaidOffCosts.flatMap(({ ItemClass, Amount = 0 }) =>
      ItemClass ? [{ itemId: getClassName(ItemClass), amount: Amount }] : [],
    ),
  };
}

export function readWorldSettings(list: PropertyList): WorldSettings {
  const properties = readProperties(list, {
    mPartsCostMultiplier: floatProperty,
    mEnergyCostMultiplier: floatProperty,
    mSpacePartsCostMultiplier: floatProperty,
  });
  return {
    recipeCostMultiplier: properties.mPartsCostMultiplier ?? 1,
    powerConsumptionMultiplier: properties.mEnergyCostMultiplier ?? 1,
    elevatorCostMultiplier: properties.mSpacePartsCostMultiplier ?? 1,
  };
}

export function readPlayerName(list: PropertyList): string | null {
  const { mCachedPlayerName = "" } = readProperties(list, { mCachedPlayerName: stringProperty });
  return mCachedPlayerName === "" ? null : mCachedPlayerName;
}

export function readDropPodOpened(list: PropertyList): boolean {
  return readProperties(list, { mHasBeenOpened: booleanProperty }).mHasBeenOpened ?? false;
}

export function readNodeOverride(list: PropertyList): Omit<NodeOverride, "pointId"> {
  const { mResourceClassOverride, mPurityOverride } = readProperties(list, {
    mResourceClassOverride: referenceProperty,
    mPurityOverride: enumProperty,
  });
  return {
    resourceId: mResourceClassOverride ? getClassName(mResourceClassOverride) : null,
    purity: PURITIES_BY_MEMBER_NAME.get(mPurityOverride) ?? null,
  };
}

export function readExtractorSettings(list: PropertyList): { resourceName: string; clockPct: number } {
  // mCurrentPotential can lag behind the clock that the player set.
  const { mExtractableResource = "", mPendingPotential = 1 } = readProperties(list, {
    mExtractableResource: referenceProperty,
    mPendingPotential: floatProperty,
  });
  // The game accepts four decimal places.
  return { resourceName: mExtractableResource, clockPct: Number((mPendingPotential * 100).toFixed(4)) };
}
