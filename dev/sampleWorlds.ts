import { loadBundledGame, loadBundledMap } from "@/domain/game/bundledData";
import type { MapPoint, Unlockable } from "@/domain/game/types";
import { isSolidNode } from "@/domain/map/claims";
import { isCollectible } from "@/domain/map/collected";
import { getDistance } from "@/domain/map/geometry";
import type { ClaimRow, World } from "@/domain/world/rows";
import type { RowLists, WorldContent } from "@/domain/world/worldData";
import {
  createSamplePlans,
  LATE_GAME_PLANS,
  listLargeWorldPlans,
  MID_GAME_PLANS,
  type SamplePlan,
} from "./samplePlans";

const SAMPLE_NAMES = ["fresh", "tier1", "mid", "late", "large"] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];

interface SampleProgress {
  isUnlocked: (unlockable: Unlockable) => boolean;
  plans: readonly SamplePlan[];
  collectedCount: number;
  claimCount: number;
  minerTier: number;
}

const LARGE_WORLD_COUNT = 10;
const STARTED_AT = "2026-11-02T18:00:00.000Z";
const PLAYER_POSITION = { x: 0, y: -1050, z: 95 };
const MID_GAME_RESEARCH_TREES = /Caterium|PowerSlugs/;
const MID_GAME_ALTERNATES = ["Cast Screws", "Stitched Iron Plate", "Solid Steel Ingot", "Steel Rotor"];

export function isSampleName(name: string | null): name is SampleName {
  return SAMPLE_NAMES.some((sampleName) => sampleName === name);
}

function isUnlockedInMidGame({ kind, tier, phase, treeId, name }: Unlockable): boolean {
  if (kind === "alternate") return MID_GAME_ALTERNATES.includes(name);
  return (tier ?? Infinity) <= 5 || (phase ?? Infinity) <= 2 || MID_GAME_RESEARCH_TREES.test(treeId ?? "");
}

export function createUnlockRows(isUnlocked: (unlockable: Unlockable) => boolean): RowLists["unlocks"] {
  return [...loadBundledGame().unlockables.values()]
    .filter(isUnlocked)
    .map(({ id }) => ({ unlockableId: id, unlocked: true, source: "manual" }));
}

function listNearestPoints(isMatch: (point: MapPoint) => boolean, count: number): MapPoint[] {
  return loadBundledMap()
    .points.filter(isMatch)
    .sort((left, right) => getDistance(left, PLAYER_POSITION) - getDistance(right, PLAYER_POSITION))
    .slice(0, count);
}

function createClaim(point: MapPoint, minerTier: number): ClaimRow {
  return {
    pointId: point.id,
    minerTier: isSolidNode(loadBundledGame(), point) ? minerTier : null,
    clockPct: 100,
    claimedAt: STARTED_AT,
    source: "manual",
  };
}

function createSampleRows(progress: SampleProgress): Partial<RowLists> {
  const unlocks = createUnlockRows(progress.isUnlocked);
  const isClaimable = ({ type }: MapPoint): boolean => type === "node" || type === "wellCore" || type === "geyser";
  return {
    ...createSamplePlans(progress.plans, new Set(unlocks.map(({ unlockableId }) => unlockableId))),
    unlocks,
    marker: [{ ...PLAYER_POSITION, setAt: STARTED_AT }],
    claims: listNearestPoints(isClaimable, progress.claimCount).map((point) => createClaim(point, progress.minerTier)),
    collected: listNearestPoints(isCollectible, progress.collectedCount).map(({ id }) => ({
      pointId: id,
      collectedAt: STARTED_AT,
      source: "manual",
    })),
  };
}

function createSampleWorld(id: string, name: string | null = null): World {
  return { id, name, createdAt: STARTED_AT, openedAt: STARTED_AT };
}

const ROW_FACTORIES: Record<SampleName, () => Partial<RowLists>> = {
  fresh: () => ({}),
  tier1: () => ({ unlocks: createUnlockRows(({ tier }) => (tier ?? Infinity) <= 1) }),
  mid: () =>
    createSampleRows({
      isUnlocked: isUnlockedInMidGame,
      plans: MID_GAME_PLANS,
      collectedCount: 60,
      claimCount: 8,
      minerTier: 2,
    }),
  late: () =>
    createSampleRows({
      isUnlocked: ({ phase }) => phase !== 5,
      plans: LATE_GAME_PLANS,
      collectedCount: 700,
      claimCount: 70,
      minerTier: 3,
    }),
  large: () =>
    createSampleRows({
      isUnlocked: () => true,
      plans: listLargeWorldPlans(),
      collectedCount: Infinity,
      claimCount: Infinity,
      minerTier: 3,
    }),
};

/** `rows` replaces whole tables of the sample. The "large" sample is ten times a heavy player's data, for timing. */
export function createSampleWorlds(sampleName: SampleName, rows: Partial<RowLists> = {}): WorldContent[] {
  const sampleRows = { ...ROW_FACTORIES[sampleName](), ...rows };
  const otherWorlds = Array.from({ length: sampleName === "large" ? LARGE_WORLD_COUNT - 1 : 0 }, (_, index) => ({
    world: createSampleWorld(`sample-server-${index}`, `Server ${index + 1}`),
    rows: { ...sampleRows, plans: sampleRows.plans?.slice(0, 50) },
  }));
  return [{ world: createSampleWorld(`sample-${sampleName}`), rows: sampleRows }, ...otherWorlds];
}
