import type { MapPoint, Position } from "@/domain/game/types";
import type { ClaimSettings } from "@/domain/map/claims";
import { getDistance, getOffset, type Offset } from "@/domain/map/geometry";
import type { Point2D } from "@/domain/map/mapBounds";
import { RELATIVE_TOLERANCE } from "@/domain/planner/amounts";

export interface SiteNode {
  /** A node or a well core. */
  point: MapPoint;
  settings: ClaimSettings;
  /** The output that the player's best belt or pipe carries. */
  ratePerMin: number;
}

export interface ResourceSupply {
  resourceId: string;
  demandPerMin: number;
  /** The sum over `nodes`. */
  supplyPerMin: number;
  nodes: readonly SiteNode[];
}

export interface Site {
  resources: readonly ResourceSupply[];
  /** The nodes of all resources. */
  nodes: readonly SiteNode[];
  /** The centre of the nodes' bounding box. */
  centre: Point2D;
  /** The distance from `centre` to the farthest node. */
  radiusM: number;
}

/** A site has no single altitude, so the height difference is 0. */
export function getSiteOffset(origin: Position, { centre }: Site): Offset {
  return getOffset(origin, { ...centre, z: origin.z });
}

export function coversDemand(supplyPerMin: number, demandPerMin: number): boolean {
  return supplyPerMin >= demandPerMin * (1 - RELATIVE_TOLERANCE);
}

/** Takes the nodes nearest to `origin` until they cover the demand, then drops those that are redundant. */
function selectNodes(available: ResourceSupply, origin: Point2D): ResourceSupply {
  const { demandPerMin } = available;
  // A typed array is sorted and searched natively, which without a JIT is several times faster than a comparator.
  const squaredDistances = new Float64Array(available.nodes.length);
  let nodeIndex = 0;
  for (const { point } of available.nodes) {
    const deltaX = point.x - origin.x;
    const deltaY = point.y - origin.y;
    squaredDistances[nodeIndex++] = deltaX * deltaX + deltaY * deltaY;
  }

  const takenNodes: SiteNode[] = [];
  let supplyPerMin = 0;
  for (const squaredDistance of squaredDistances.slice().sort()) {
    const nearestIndex = squaredDistances.indexOf(squaredDistance);
    const node = available.nodes[nearestIndex];
    if (!node) break;
    // Another node at the same distance is found next.
    squaredDistances[nearestIndex] = Infinity;
    takenNodes.push(node);
    supplyPerMin += node.ratePerMin;
    if (coversDemand(supplyPerMin, demandPerMin)) break;
  }

  const nodes: SiteNode[] = [];
  for (const node of takenNodes.reverse()) {
    if (coversDemand(supplyPerMin - node.ratePerMin, demandPerMin)) supplyPerMin -= node.ratePerMin;
    else nodes.push(node);
  }
  return { ...available, supplyPerMin, nodes };
}

/** Builds the site around `origin`. Every entry of `available` must cover its demand. */
export function selectSite(available: readonly ResourceSupply[], origin: Point2D): Site {
  const resources = available.map((supply) => selectNodes(supply, origin));
  const nodes = resources.flatMap((supply) => supply.nodes);
  const getMidpoint = (axis: keyof Point2D): number => {
    const values = nodes.map(({ point }) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  const centre = { x: getMidpoint("x"), y: getMidpoint("y") };
  return { resources, nodes, centre, radiusM: Math.max(...nodes.map(({ point }) => getDistance(centre, point))) };
}
