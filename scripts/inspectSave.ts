// Usage: npm run inspect:save -- <file.sav>...
// Prints what the app reads from each save as one JSON array. Player names and the world identifier are left out.
import { statSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import { loadBundledMap } from "@/domain/game/bundledData";
import { readSaveFile, type ReadResult } from "@/domain/save-file/readSaveFile";
import type { ParsedSave } from "@/domain/save-file/types";
import { nodeHashing } from "@/test/nodeHashing";

function describeSave(save: ParsedSave): object {
  return {
    saveVersion: save.saveVersion,
    sessionName: save.sessionName,
    playDurationSec: save.playDurationSec,
    savedAt: save.savedAt,
    purchasedSchematicIds: save.purchasedSchematicIds,
    completedElevatorPhaseCount: save.completedElevatorPhaseCount,
    targetPhaseDeliveredParts: save.targetPhaseDeliveredParts,
    collectedPointIds: save.collectedPointIds,
    playerPositions: save.players.map(({ x, y, z }) => ({ x, y, z })),
    extractors: save.extractors.map(({ pointId, machineId, clockPct }) => ({
      nodeId: pointId,
      extractorClass: machineId,
      clockPct,
    })),
    nodeOverrides: save.nodeOverrides.map(({ pointId, resourceId, purity }) => ({
      nodeId: pointId,
      resourceId,
      purity,
    })),
    gameMode: save.worldSettings,
  };
}

function describeResult(result: ReadResult): object {
  switch (result.status) {
    case "parsed":
      return { status: result.status, ...describeSave(result.save) };
    case "unsupported":
    case "corrupted":
      return result;
    default:
      return { status: "unsupported", reason: result.status };
  }
}

async function inspectSaves(paths: readonly string[]): Promise<void> {
  const options = { ...nodeHashing, mapPoints: loadBundledMap().points };
  const entries: object[] = [];
  for (const path of paths) {
    const file = { name: basename(path), sizeBytes: statSync(path).size, readBytes: () => readFile(path) };
    const startTime = performance.now();
    const result = await readSaveFile(file, options);
    entries.push({ fileName: file.name, elapsedMs: performance.now() - startTime, ...describeResult(result) });
  }
  console.log(JSON.stringify(entries, null, 2));
}

const savePaths = process.argv.slice(2);
if (savePaths.length === 0) {
  console.error("Usage: npm run inspect:save -- <file.sav>...");
  process.exitCode = 2;
} else {
  inspectSaves(savePaths).catch((error: unknown) => {
    console.error(String(error));
    process.exitCode = 1;
  });
}
