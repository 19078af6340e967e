import stringifyWithSortedKeys from "safe-stable-stringify";
import { completeInTimeSlices, type Task } from "@/domain/scheduling/timeSlices";

export const BACKUP_FORMAT = "fg-backup";
export const BACKUP_VERSION = 1;

export type ComputeSha256 = (bytes: Uint8Array) => Promise<string>;

/** Yields after each array element, so that a large table does not block touches. */
function* serializeWithSortedKeys(value: unknown): Task<string> {
  if (typeof value !== "object" || value === null) return stringifyWithSortedKeys(value) ?? "null";
  const parts: string[] = [];
  if (Array.isArray(value)) {
    for (const element of value) yield parts.push(stringifyWithSortedKeys(element) ?? "null");
    return `[${parts.join(",")}]`;
  }
  for (const key of Object.keys(value).sort()) {
    parts.push(`${JSON.stringify(key)}:${yield* serializeWithSortedKeys((value as Record<string, unknown>)[key])}`);
  }
  return `{${parts.join(",")}}`;
}

/** The SHA-256 of the key-sorted JSON of `content`, which reformatting the file does not change. */
export async function computeChecksum(content: Record<string, unknown>, computeSha256: ComputeSha256): Promise<string> {
  const json = await completeInTimeSlices(serializeWithSortedKeys(content));
  return computeSha256(new TextEncoder().encode(json));
}
