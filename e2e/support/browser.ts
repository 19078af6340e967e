import { execFileSync } from "node:child_process";

/** `CHROMIUM_PATH` overrides the `chromium` on PATH. */
export function findChromium() {
  return process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
}

export const CHROMIUM_FLAGS = ["--disable-background-networking", "--disable-component-update", "--disable-quic"];

/**
 * Like Hermes, compiles everything to bytecode in advance and only interprets it.
 * --jitless would also disable WebAssembly, which the preview's SQLite needs.
 */
export const INTERPRETER_FLAG = "--js-flags=--no-lazy --no-opt --no-maglev --no-sparkplug --regexp-interpret-all";
