import stringifyWithSortedKeys from "safe-stable-stringify";
import { yieldToEventLoop } from "@/domain/scheduling/timeSlices";

export const BACKUP_FORMAT = "fg-backup";
export const BACKUP_VERSION = 1;

export type ComputeSha256 = (bytes: Uint8Array) => Promise<string>;

/** The SHA-256 of the key-sorted JSON of `content`, which reformatting the file does not change. */
export async function computeChecksum(content: Record<string, unknown>, computeSha256: ComputeSha256): Promise<string> {
  const members: string[] = [];
  // One member at a time, so that a large backup does not block touches.
  for (const key of Object.keys(content).sort()) {
    members.push(`${JSON.stringify(key)}:${stringifyWithSortedKeys(content[key]) ?? "null"}`);
    await yieldToEventLoop();
  }
  return computeSha256(new TextEncoder().encode(`{${members.join(",")}}`));
}
