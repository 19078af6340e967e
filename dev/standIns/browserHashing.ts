import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import type { HashingService } from "@/services/types";

export const browserHashing: HashingService = {
  computeSha256: async (bytes) =>
    bytesToHex(new Uint8Array(await crypto.subtle.digest("SHA-256", bytes as Uint8Array<ArrayBuffer>))),
  // Web Crypto has no MD5.
  computeMd5: async (bytes) => bytesToHex(md5(bytes)),
};
