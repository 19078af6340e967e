import { loadBundledMap } from "@/domain/game/bundledData";
import type { MapPoint } from "@/domain/game/types";
import { isCollectible } from "@/domain/map/collected";
import { getDistance } from "@/domain/map/geometry";

const { points } = loadBundledMap();

function listNeighbours(point: MapPoint, radiusM: number) {
  return points.filter((other) => other !== point && getDistance(point, other) < radiusM);
}

export const PLAYER_POSITION = { x: 0, y: -1050 };

/** The pure iron node nearest to `PLAYER_POSITION`. */
export const PURE_IRON_NODE = points.find(({ id }) => id.endsWith(".BP_ResourceNode462"))!;

export const ISOLATED_SLUG = points.find(
  (point) => point.slugColour === "blue" && listNeighbours(point, 110).length === 0,
)!;

/** A blue slug whose only neighbour is a collectible of another name, 30 m away at most. */
export const CROWDED_SLUG = points.find((point) => {
  const [neighbour, ...otherNeighbours] = listNeighbours(point, 110);
  return (
    point.slugColour === "blue" &&
    neighbour !== undefined &&
    otherNeighbours.length === 0 &&
    isCollectible(neighbour) &&
    neighbour.slugColour !== "blue" &&
    getDistance(point, neighbour) < 30
  );
})!;
