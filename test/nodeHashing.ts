import { createHash } from "node:crypto";
import type { HashingService } from "@/services/types";

export const nodeHashing: HashingService = {
  computeSha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
  computeMd5: async (bytes) => createHash("md5").update(bytes).digest("hex"),
};
