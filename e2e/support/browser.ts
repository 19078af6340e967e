import { execFileSync } from "node:child_process";

/** `CHROMIUM_PATH` overrides the `chromium` on PATH. */
export function findChromium() {
  return process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
}

export const CHROMIUM_FLAGS = ["--disable-background-networking", "--disable-component-update", "--disable-quic"];
