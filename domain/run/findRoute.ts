import type { Position } from "@/domain/game/types";
import { getPathLength, improvePath, type DistanceMatrix, type Path } from "./routeImprovement";

const MIN_CANDIDATE_COUNT = 80;
const CANDIDATES_PER_STOP = 4;
/** The approximate number of states over all depths, so a shorter route gets a wider beam. */
const BEAM_STATE_BUDGET = 4400;
const BRANCHING_FACTOR = 12;
/** The total number of stops over the paths that local search improves. */
const IMPROVED_STOP_BUDGET = 90;

interface BeamState {
  path: Path;
  length: number;
  /** An order-independent hash of `path`. */
  vertexSetHash: number;
}

/** Includes altitude, since a cave and the cliff top above it are close only on the map. */
function getLegLength(from: Position, to: Position): number {
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
}

function compareByLength(a: BeamState, b: BeamState): number {
  return a.length - b.length;
}

function createDistanceMatrix(vertices: readonly Position[]): DistanceMatrix {
  return vertices.map((from) => new Float64Array(vertices.map((to) => getLegLength(from, to))));
}

/** Returns a function that lists the vertices that a path may continue to: those nearest its last vertex. */
function createSuccessorLookup(distances: DistanceMatrix): (path: Path) => readonly number[] {
  const allVertices = [...distances.keys()];
  // The first leg may lead to any vertex.
  const neighboursByVertex = [allVertices];
  return (path) => {
    const lastVertex = path.at(-1) ?? 0;
    const row = distances[lastVertex] ?? [];
    const neighbours = (neighboursByVertex[lastVertex] ??= [...allVertices]
      .sort((a, b) => (row[a] ?? 0) - (row[b] ?? 0))
      .slice(1, BRANCHING_FACTOR + 1));
    const isClusterExhausted = neighbours.every((vertex) => path.includes(vertex));
    return isClusterExhausted ? allVertices : neighbours;
  };
}

/** Keeps the `limit` shortest states. Of two orderings of the same vertices, only the shorter can be optimal. */
function addState(states: BeamState[], state: BeamState, limit: number): void {
  const rival = states.find(({ vertexSetHash }) => vertexSetHash === state.vertexSetHash);
  if (!rival) states.push(state);
  else if (state.length < rival.length) states[states.indexOf(rival)] = state;
  states.sort(compareByLength).splice(limit);
}

/**
 * Beam search that extends each path to its nearest unvisited vertices. It keeps the shortest paths per end vertex,
 * not overall, so that a dense cluster behind a long approach stays in the beam. Returns paths shortest first.
 */
function searchPaths(distances: DistanceMatrix, stopCount: number): Path[] {
  const listSuccessors = createSuccessorLookup(distances);
  const statesPerVertex = Math.max(1, Math.round(BEAM_STATE_BUDGET / (distances.length * stopCount)));
  let beam: BeamState[] = [{ path: [0], length: 0, vertexSetHash: 0 }];
  for (let depth = 0; depth < stopCount; depth++) {
    const statesByEndVertex = distances.map((): BeamState[] => []);
    for (const { path, length, vertexSetHash } of beam) {
      const row = distances[path.at(-1) ?? 0] ?? [];
      for (const vertex of listSuccessors(path)) {
        const states = statesByEndVertex[vertex] ?? [];
        const newLength = length + (row[vertex] ?? 0);
        if (newLength >= (states[statesPerVertex - 1]?.length ?? Infinity) || path.includes(vertex)) continue;
        const state = { path: [...path, vertex], length: newLength, vertexSetHash: vertexSetHash + vertex ** 3 };
        addState(states, state, statesPerVertex);
      }
    }
    beam = statesByEndVertex.flat().sort(compareByLength);
  }
  return beam.map(({ path }) => path);
}

/**
 * Selects and orders `stopCount` of `points`, or all of them if there are fewer, so that the
 * length of the route from `origin` is near the minimum. The route does not return to `origin`.
 */
export function findRoute<Point extends Position>(
  origin: Position,
  points: readonly Point[],
  stopCount: number,
): Point[] {
  const candidates = points
    .map((point) => ({ point, distance: getLegLength(origin, point) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, Math.max(MIN_CANDIDATE_COUNT, stopCount * CANDIDATES_PER_STOP))
    .map(({ point }) => point);
  const distances = createDistanceMatrix([origin, ...candidates]);
  const shortestPath = searchPaths(distances, Math.min(stopCount, candidates.length))
    .slice(0, Math.ceil(IMPROVED_STOP_BUDGET / stopCount))
    .map((path) => improvePath(distances, path))
    .reduce((best, path) => (getPathLength(distances, path) < getPathLength(distances, best) ? path : best));
  return shortestPath.slice(1).flatMap((vertex) => candidates[vertex - 1] ?? []);
}

export function getRouteLength(positions: readonly Position[]): number {
  return positions.reduce(
    (length, position, index) => length + getLegLength(positions[index - 1] ?? position, position),
    0,
  );
}
