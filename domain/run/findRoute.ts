import type { Position } from "@/domain/game/types";
import type { Task } from "@/domain/scheduling/timeSlices";
import { getLegLength } from "./legLength";
import { getPathLength, improvePath, type DistanceMatrix, type Path } from "./routeImprovement";
import { findShortestRoute } from "./shortestRoute";

/** Longer routes take too long to search exhaustively. */
const MAX_EXACT_STOP_COUNT = 8;
const MIN_CANDIDATE_COUNT = 80;
const CANDIDATES_PER_STOP = 4;
const BRANCHING_FACTOR = 12;
/** The total number of stops over the paths that local search improves. */
const IMPROVED_STOP_BUDGET = 30;

interface BeamState {
  path: Path;
  length: number;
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

/**
 * Beam search that extends each path to its nearest unvisited vertices. It keeps the shortest path per end vertex,
 * not overall, so that a dense cluster behind a long approach stays in the beam. Returns paths shortest first.
 */
function* searchPaths(distances: DistanceMatrix, stopCount: number): Task<Path[]> {
  const listSuccessors = createSuccessorLookup(distances);
  let beam: BeamState[] = [{ path: [0], length: 0 }];
  for (let depth = 0; depth < stopCount; depth++) {
    const statesByEndVertex = distances.map((): BeamState | null => null);
    for (const { path, length } of beam) {
      const row = distances[path.at(-1) ?? 0] ?? [];
      for (const vertex of listSuccessors(path)) {
        const newLength = length + (row[vertex] ?? 0);
        if (newLength >= (statesByEndVertex[vertex]?.length ?? Infinity) || path.includes(vertex)) continue;
        statesByEndVertex[vertex] = { path: [...path, vertex], length: newLength };
      }
      yield;
    }
    beam = statesByEndVertex.filter((state) => state !== null).sort((a, b) => a.length - b.length);
  }
  return beam.map(({ path }) => path);
}

/**
 * Selects and orders `stopCount` of `points`, or all of them if there are fewer, so that the length of the route
 * from `origin` is the minimum, or near it above `MAX_EXACT_STOP_COUNT`. The route does not return to `origin`.
 */
export function* findRoute<Point extends Position>(
  origin: Position,
  points: readonly Point[],
  stopCount: number,
): Task<readonly Point[]> {
  const candidates = points
    .map((point) => ({ point, distance: getLegLength(origin, point) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, Math.max(MIN_CANDIDATE_COUNT, stopCount * CANDIDATES_PER_STOP))
    .map(({ point }) => point);
  yield;
  const distances = createDistanceMatrix([origin, ...candidates]);
  const paths = yield* searchPaths(distances, Math.min(stopCount, candidates.length));
  const improvedPaths: Path[] = [];
  for (const path of paths.slice(0, Math.ceil(IMPROVED_STOP_BUDGET / stopCount))) {
    improvedPaths.push(yield* improvePath(distances, path));
  }
  const shortestPath = improvedPaths.reduce((best, path) =>
    getPathLength(distances, path) < getPathLength(distances, best) ? path : best,
  );
  const route = shortestPath.slice(1).flatMap((vertex) => candidates[vertex - 1] ?? []);
  return route.length <= MAX_EXACT_STOP_COUNT ? yield* findShortestRoute(origin, points, route) : route;
}
