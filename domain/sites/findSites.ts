import { getClaimOutput, getClaimWrites, getDefaultClaimSettings, type ClaimContext } from "@/domain/map/claims";
import { getDistance } from "@/domain/map/geometry";
import type { Point2D } from "@/domain/map/mapBounds";
import { getRegions } from "@/domain/map/terrain";
import { sumBy } from "@/domain/planner/amounts";
import type { Task } from "@/domain/scheduling/timeSlices";
import type { RowWrite } from "@/domain/world/rowChanges";
import type { WorldData } from "@/domain/world/worldData";
import type { ResourceDemand } from "./siteDemand";
import { coversDemand, selectSite, type ResourceSupply, type Site, type SiteNode } from "./siteSelection";

export const SITE_COUNT = 3;
/** Bounds the search time; a site that starts below this rank seldom ends among the best. */
const TIGHTENED_SITE_COUNT = 40;
/** Sites whose centres are closer than this count as one location. */
const MIN_SEPARATION_M = 300;
const MAX_SHARED_NODE_FRACTION = 0.5;
/** One factory floor covers a site of this radius, so a smaller radius is not worth a longer trip. */
const COMPACT_RADIUS_M = 60;

export type SiteSearchResult =
  /** From one to three sites, smallest radius first. */
  | { status: "found"; sites: readonly [Site, ...Site[]] }
  | { status: "noDemand" }
  /** All the unclaimed nodes of these resources together fall short. */
  | { status: "shortage"; shortages: readonly ResourceSupply[] };

function createSupply(
  { resourceId, demandPerMin }: Pick<ResourceSupply, "resourceId" | "demandPerMin">,
  nodes: readonly SiteNode[],
): ResourceSupply {
  return { resourceId, demandPerMin, supplyPerMin: sumBy(nodes, ({ ratePerMin }) => ratePerMin), nodes };
}

function getAvailableSupply(
  context: ClaimContext,
  claims: WorldData["claims"],
  demand: ResourceDemand,
): ResourceSupply {
  const nodes: SiteNode[] = [];
  for (const point of context.mapData.points) {
    if (point.resourceId !== demand.resourceId || point.type === "wellSatellite" || claims.has(point.id)) continue;
    const settings = { ...getDefaultClaimSettings(context, point), clockPct: demand.clockPct };
    const { machine, deliverablePerMin } = getClaimOutput(context, point, settings);
    if (context.availability.isUnlocked(machine)) nodes.push({ point, settings, ratePerMin: deliverablePerMin });
  }
  return createSupply({ resourceId: demand.resourceId, demandPerMin: demand.ratePerMin }, nodes);
}

/** Selects again from the site's own centre for as long as that shrinks it. */
function tightenSite(available: readonly ResourceSupply[], site: Site): Site {
  if (site.radiusM === 0) return site;
  const nextSite = selectSite(available, site.centre);
  return nextSite.radiusM < site.radiusM ? tightenSite(available, nextSite) : site;
}

function areDistinct(site: Site, other: Site): boolean {
  if (getDistance(site.centre, other.centre) < MIN_SEPARATION_M) return false;
  const otherNodes = new Set(other.nodes);
  return site.nodes.filter((node) => otherNodes.has(node)).length <= site.nodes.length * MAX_SHARED_NODE_FRACTION;
}

function takeDistinctSites(rankedSites: readonly Site[], siteCount: number): Site[] {
  const sites: Site[] = [];
  for (const site of rankedSites) {
    if (sites.length < siteCount && sites.every((other) => areDistinct(site, other))) sites.push(site);
  }
  return sites;
}

/** Orders by radius, with all radii up to `minRadiusM` equal, then by distance from the nearest of `origins`. */
function createSiteComparator(origins: readonly Point2D[], minRadiusM: number): (a: Site, b: Site) => number {
  const getOriginDistance = ({ centre }: Site): number =>
    Math.min(...origins.map((origin) => getDistance(origin, centre)));
  return (a, b) =>
    Math.max(minRadiusM, a.radiusM) - Math.max(minRadiusM, b.radiusM) || getOriginDistance(a) - getOriginDistance(b);
}

function listShortages(available: readonly ResourceSupply[]): ResourceSupply[] {
  return available.filter(({ supplyPerMin, demandPerMin }) => !coversDemand(supplyPerMin, demandPerMin));
}

/** Returns fewer than `siteCount` sites only if the nodes that they leave cannot cover the demand. */
function* collectSites(
  available: readonly ResourceSupply[],
  siteCount: number,
  origins: readonly Point2D[],
): Task<Site[]> {
  // Every site has a node of the rarest resource, so those nodes suffice as starting points.
  const [rarest] = [...available].sort((a, b) => a.nodes.length - b.nodes.length);
  if (!rarest || siteCount === 0 || listShortages(available).length > 0) return [];
  const compareSites = createSiteComparator(origins, 0);
  const initialSites: Site[] = [];
  for (const { point } of rarest.nodes) {
    initialSites.push(selectSite(available, point));
    yield;
  }
  const candidateSites: Site[] = [];
  for (const [rank, site] of initialSites.sort(compareSites).entries()) {
    candidateSites.push(rank < TIGHTENED_SITE_COUNT ? tightenSite(available, site) : site);
    yield;
  }
  const tightestSites = candidateSites.sort(compareSites).slice(0, 1);
  const alternativeSites = candidateSites.slice(1).sort(createSiteComparator(origins, COMPACT_RADIUS_M));
  const sites = takeDistinctSites([...tightestSites, ...alternativeSites], siteCount);

  const usedNodes = new Set(sites.flatMap(({ nodes }) => nodes));
  const remaining = available.map((supply) =>
    createSupply(
      supply,
      supply.nodes.filter((node) => !usedNodes.has(node)),
    ),
  );
  const furtherSites = yield* collectSites(remaining, siteCount - sites.length, origins);
  return [...sites, ...furtherSites].sort(compareSites);
}

/**
 * Finds the tightest group of unclaimed nodes that covers `demands`, and alternatives to it. Of compact alternatives
 * it takes those nearest to `player`, or without a `player` to a starting area.
 */
export function* findSites(
  context: ClaimContext,
  claims: WorldData["claims"],
  demands: readonly ResourceDemand[],
  player: Point2D | null,
): Task<SiteSearchResult> {
  const available = demands.map((demand) => getAvailableSupply(context, claims, demand));
  const shortages = listShortages(available);
  if (shortages.length > 0) return { status: "shortage", shortages };

  const origins = player ? [player] : getRegions().filter(({ isStartingArea }) => isStartingArea);
  const [tightestSite, ...otherSites] = yield* collectSites(available, SITE_COUNT, origins);
  return tightestSite ? { status: "found", sites: [tightestSite, ...otherSites] } : { status: "noDemand" };
}

export function getClaimSiteWrites(data: WorldData, site: Site, now: string): RowWrite[] {
  return site.nodes
    .filter(({ point }) => !data.claims.has(point.id))
    .flatMap(({ point, settings }) => getClaimWrites(data, point.id, settings, now));
}
