import stringifyWithSortedKeys from "safe-stable-stringify";
import { completeInTimeSlices, yieldToEventLoop, type Task } from "@/domain/scheduling/timeSlices";

export const BACKUP_FORMAT = "fg-backup";
export const BACKUP_VERSION = 1;

export type ComputeSha256 = (bytes: Uint8Array) => Promise<string>;

type Stringify = (value: unknown) => string | undefined;

function* serializeValue(value: unknown, stringify: Stringify): Task<string> {
  if (!Array.isArray(value)) return stringify(value) ?? "null";
  const elements: string[] = [];
  for (const element of value) yield elements.push(stringify(element) ?? "null");
  return `[${elements.join(",")}]`;
}

function* serializeObject(entries: readonly [string, unknown][], stringify: Stringify): Task<string> {
  const members: string[] = [];
  for (const [key, value] of entries) members.push(`${JSON.stringify(key)}:${yield* serializeValue(value, stringify)}`);
  return `{${members.join(",")}}`;
}

/** Serializes `entries` as a JSON object in time slices, so that a large table does not block touches. */
export async function serializeEntries(entries: readonly [string, unknown][], stringify: Stringify): Promise<string> {
  const json = await completeInTimeSlices(serializeObject(entries, stringify));
  // The last slice joined the whole text, and the caller encodes it: two long steps.
  await yieldToEventLoop();
  return json;
}

/** The SHA-256 of the key-sorted JSON of `content`, which reformatting the file does not change. */
export async function computeChecksum(content: Record<string, unknown>, computeSha256: ComputeSha256): Promise<string> {
  const sortedEntries = Object.entries(content).sort(([left], [right]) => (left < right ? -1 : 1));
  const json = await serializeEntries(sortedEntries, stringifyWithSortedKeys);
  return computeSha256(new TextEncoder().encode(json));
}
