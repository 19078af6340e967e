import type { LoadedSave } from "@/domain/save-file/readSaveFile";
import type { ParsedSave } from "@/domain/save-file/types";
import type { SaveLinkRow } from "@/domain/world/rows";
import { truncateName } from "@/domain/world/truncateName";
import { MAX_WORLD_NAME_LENGTH } from "@/domain/world/worlds";

export type ImportWarning = "sameFile" | "olderSave" | "otherWorld";

function getSaveIdentifier(save: ParsedSave): string {
  return save.worldIdentifier || `session:${save.sessionName}`;
}

export function createSaveLink({ save, fileHash }: LoadedSave): SaveLinkRow {
  const { playDurationSec, savedAt } = save;
  return { saveIdentifier: getSaveIdentifier(save), playDurationSec, savedAt, fileHash };
}

/** Returns null for a blank session name. */
export function toWorldName(sessionName: string): string | null {
  return truncateName(sessionName.trim(), MAX_WORLD_NAME_LENGTH) || null;
}

/** Returns the ids of the worlds that the save can go into, the recommended one first. Null stands for a new world. */
export function listDestinationIds(
  save: ParsedSave,
  activeWorldId: string,
  linksByWorldId: ReadonlyMap<string, SaveLinkRow>,
): [string | null, ...string[]] {
  const isBound = (worldId: string): boolean => linksByWorldId.get(worldId)?.saveIdentifier === getSaveIdentifier(save);
  if (isBound(activeWorldId)) return [activeWorldId];
  const boundWorldId = [...linksByWorldId.keys()].find(isBound);
  if (boundWorldId !== undefined) return [boundWorldId, activeWorldId];
  return linksByWorldId.has(activeWorldId) ? [null, activeWorldId] : [activeWorldId];
}

/** `link` belongs to the destination world. */
export function findImportWarning({ save, fileHash }: LoadedSave, link: SaveLinkRow | null): ImportWarning | null {
  if (!link) return null;
  if (link.saveIdentifier !== getSaveIdentifier(save)) return "otherWorld";
  if (link.fileHash === fileHash) return "sameFile";
  // Loading an earlier save and saving again gives a later date with less play time.
  return save.savedAt < link.savedAt || save.playDurationSec < link.playDurationSec ? "olderSave" : null;
}
