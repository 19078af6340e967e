import { loadBundledMap } from "@/domain/game/bundledData";
import type { MapPoint } from "@/domain/game/types";
import { parseSaveFile, type ParseOptions } from "@/domain/save-file/parseSaveFile";
import { nodeHashing } from "@/test/nodeHashing";
import { buildSave, type SaveSpec } from "./buildSave";

export const mapData = loadBundledMap();

export const findPointIds = (fields: Partial<MapPoint>) =>
  mapData.points
    .filter((point) => Object.entries(fields).every(([key, value]) => point[key as keyof MapPoint] === value))
    .map(({ id }) => id);

export const parseBytes = (bytes: Uint8Array, options: Partial<ParseOptions> = {}) =>
  parseSaveFile(bytes, { mapPoints: mapData.points, computeMd5: nodeHashing.computeMd5, ...options });

export async function parseBuiltSave(spec: SaveSpec) {
  const result = await parseBytes(buildSave(spec));
  if (result.status !== "parsed") throw new Error(`Expected status "parsed", got ${JSON.stringify(result)}.`);
  return result.save;
}
