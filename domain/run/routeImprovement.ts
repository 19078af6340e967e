import type { Task } from "@/domain/scheduling/timeSlices";

/** `distances[a][b]` is the distance between the vertices `a` and `b`. Vertex 0 is the start. */
export type DistanceMatrix = readonly Float64Array[];

/** Vertex indices of an open path that begins at vertex 0. */
export type Path = readonly number[];

/** Guarantees termination despite floating-point error. */
const MIN_SAVING_M = 1e-6;
const MAX_SEGMENT_LENGTH = 3;

/** An undefined vertex lies past the end of the open path, so its edge has no length. */
function getEdgeLength(distances: DistanceMatrix, from: number | undefined, to: number | undefined): number {
  return from === undefined || to === undefined ? 0 : (distances[from]?.[to] ?? 0);
}

export function getPathLength(distances: DistanceMatrix, path: Path): number {
  return path.reduce((length, vertex, index) => length + getEdgeLength(distances, vertex, path[index + 1]), 0);
}

/** Returns the length added by visiting the segment from `first` to `last` between `before` and `after`. */
function getDetour(
  distances: DistanceMatrix,
  before: number | undefined,
  first: number | undefined,
  last: number | undefined,
  after: number | undefined,
): number {
  return (
    getEdgeLength(distances, before, first) +
    getEdgeLength(distances, last, after) -
    getEdgeLength(distances, before, after)
  );
}

/** 2-opt. Like the other moves, it returns a shorter path or null. */
function reverseSegment(distances: DistanceMatrix, path: Path): Path | null {
  for (let start = 1; start < path.length; start++) {
    for (let end = start + 1; end < path.length; end++) {
      const saving =
        getDetour(distances, path[start - 1], path[start], path[end], path[end + 1]) -
        getDetour(distances, path[start - 1], path[end], path[start], path[end + 1]);
      if (saving > MIN_SAVING_M) {
        return [...path.slice(0, start), ...path.slice(start, end + 1).reverse(), ...path.slice(end + 1)];
      }
    }
  }
  return null;
}

/** Or-opt: moves a short segment to another position, in either orientation. */
function relocateSegment(distances: DistanceMatrix, path: Path): Path | null {
  for (let start = 1; start < path.length; start++) {
    for (let end = start; end < Math.min(start + MAX_SEGMENT_LENGTH, path.length); end++) {
      const segment = path.slice(start, end + 1);
      const remainder = [...path.slice(0, start), ...path.slice(end + 1)];
      const currentDetour = getDetour(distances, path[start - 1], path[start], path[end], path[end + 1]);
      for (let index = 1; index <= remainder.length; index++) {
        const forwardDetour = getDetour(distances, remainder[index - 1], path[start], path[end], remainder[index]);
        const reversedDetour = getDetour(distances, remainder[index - 1], path[end], path[start], remainder[index]);
        if (currentDetour - Math.min(forwardDetour, reversedDetour) > MIN_SAVING_M) {
          if (reversedDetour < forwardDetour) segment.reverse();
          return [...remainder.slice(0, index), ...segment, ...remainder.slice(index)];
        }
      }
    }
  }
  return null;
}

/** Adds the unvisited vertex that lengthens the path least, at its best position. */
function insertCheapestVertex(distances: DistanceMatrix, path: Path): Path {
  let best = { detour: Infinity, vertex: 0, index: 0 };
  const edgeLengths = path.map((vertex, index) => getEdgeLength(distances, vertex, path[index + 1]));
  distances.forEach((row, vertex) => {
    if (path.includes(vertex)) return;
    for (let index = 0; index < path.length; index++) {
      // A missing vertex indexes past the row, which gives 0. This loop is too hot for getDetour.
      const detour = (row[path[index] ?? -1] ?? 0) + (row[path[index + 1] ?? -1] ?? 0) - (edgeLengths[index] ?? 0);
      if (detour < best.detour) best = { detour, vertex, index: index + 1 };
    }
  });
  return [...path.slice(0, best.index), best.vertex, ...path.slice(best.index)];
}

/** Replaces the last stops by vertices that lie along the way. */
function replaceTail(distances: DistanceMatrix, path: Path): Path | null {
  for (let tailLength = 1; tailLength <= Math.min(MAX_SEGMENT_LENGTH, path.length - 1); tailLength++) {
    let newPath: Path = path.slice(0, -tailLength);
    while (newPath.length < path.length) newPath = insertCheapestVertex(distances, newPath);
    if (getPathLength(distances, path) - getPathLength(distances, newPath) > MIN_SAVING_M) return newPath;
  }
  return null;
}

/** Applies local search moves until none shortens the path. The number of vertices does not change. */
export function* improvePath(distances: DistanceMatrix, initialPath: Path): Task<Path> {
  let path = initialPath;
  for (;;) {
    const shorterPath =
      reverseSegment(distances, path) ?? relocateSegment(distances, path) ?? replaceTail(distances, path);
    if (!shorterPath) return path;
    path = shorterPath;
    yield;
  }
}
