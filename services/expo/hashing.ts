import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import type { HashingService } from "@/services/types";

async function computeDigest(algorithm: CryptoDigestAlgorithm, bytes: Uint8Array): Promise<string> {
  const digestBytes = new Uint8Array(await digest(algorithm, bytes as Uint8Array<ArrayBuffer>));
  return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export const hashing: HashingService = {
  computeSha256: (bytes) => computeDigest(CryptoDigestAlgorithm.SHA256, bytes),
  computeMd5: (bytes) => computeDigest(CryptoDigestAlgorithm.MD5, bytes),
};
