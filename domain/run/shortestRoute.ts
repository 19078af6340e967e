import type { Position } from "@/domain/game/types";
import type { Task } from "@/domain/scheduling/timeSlices";
import { getLegLength, getRouteLength } from "./legLength";

interface Vertex<Point> {
  point: Point;
  originDistance: number;
  /** Shortest first. */
  edges: Edge<Point>[];
  /** `lowerBounds[count]` is at most the length of any path from this vertex over `count` others. */
  lowerBounds: number[];
  isVisited: boolean;
}

interface Edge<Point> {
  target: Vertex<Point>;
  length: number;
}

function sortEdges<Point>(edges: Edge<Point>[]): Edge<Point>[] {
  return edges.sort((a, b) => a.length - b.length);
}

/** Keeps only the vertices and edges that a route shorter than `maxLength` can use. */
function* createGraph<Point extends Position>(
  origin: Position,
  points: readonly Point[],
  maxLength: number,
): Task<Vertex<Point>[]> {
  const vertices: Vertex<Point>[] = [];
  for (const point of points) {
    const originDistance = getLegLength(origin, point);
    if (originDistance >= maxLength) continue;
    const vertex: Vertex<Point> = { point, originDistance, edges: [], lowerBounds: [0], isVisited: false };
    for (const other of vertices) {
      const length = getLegLength(point, other.point);
      if (originDistance + length < maxLength) vertex.edges.push({ target: other, length });
      if (other.originDistance + length < maxLength) other.edges.push({ target: vertex, length });
    }
    vertices.push(vertex);
    yield;
  }
  for (const { edges } of vertices) {
    sortEdges(edges);
    yield;
  }
  return vertices;
}

/** A path over `count` vertices is no shorter than the shortest such walk, or the edge to the `count`th nearest. */
function addLowerBounds<Point>(vertices: readonly Vertex<Point>[], stopCount: number): void {
  for (let count = 1; count < stopCount; count++) {
    for (const { edges, lowerBounds } of vertices) {
      let walkLength = Infinity;
      for (const { target, length } of edges) {
        if (length >= walkLength) break;
        walkLength = Math.min(walkLength, length + (target.lowerBounds[count - 1] ?? 0));
      }
      lowerBounds.push(Math.max(walkLength, edges[count - 1]?.length ?? Infinity));
    }
  }
}

/**
 * Returns the shortest route from `origin` over as many of `points` as `knownRoute` has, by branch and bound.
 * The time is exponential in that number, and falls with the length of `knownRoute`.
 */
export function* findShortestRoute<Point extends Position>(
  origin: Position,
  points: readonly Point[],
  knownRoute: readonly Point[],
): Task<readonly Point[]> {
  let best = { route: knownRoute, length: getRouteLength([origin, ...knownRoute]) };
  const vertices = yield* createGraph(origin, points, best.length);
  addLowerBounds(vertices, knownRoute.length);
  const route: Point[] = [];

  function extendRoute(edges: readonly Edge<Point>[], routeLength: number): void {
    const remainingCount = knownRoute.length - route.length - 1;
    for (const { target, length: edgeLength } of edges) {
      const length = routeLength + edgeLength;
      if (length >= best.length) return;
      if (target.isVisited || length + (target.lowerBounds[remainingCount] ?? 0) >= best.length) continue;
      target.isVisited = true;
      route.push(target.point);
      if (remainingCount === 0) best = { route: [...route], length };
      else extendRoute(target.edges, length);
      route.pop();
      target.isVisited = false;
    }
  }

  for (const firstEdge of sortEdges(vertices.map((target) => ({ target, length: target.originDistance })))) {
    extendRoute([firstEdge], 0);
    yield;
  }
  return best.route;
}
