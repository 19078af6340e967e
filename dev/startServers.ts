import { spawn } from "node:child_process";
import { dirname } from "node:path";

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8090";
const previewUrl = `http://localhost:${PREVIEW_PORT}`;
const expoCli = require.resolve("expo/bin/cli");
const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

console.log(`
Phone     Scan the QR code below with Expo Go (SDK 57), on the same Wi-Fi network.
Browser   ${previewUrl}
          Replace its data with a sample world:
          ${["fresh", "mid", "late"].map((sampleName) => `${previewUrl}/?world=${sampleName}`).join("\n          ")}
`);

// Only the phone server owns the terminal, because Expo prints its QR code to a TTY alone.
const servers = [
  spawn(process.execPath, [expoCli, "start", "--port", PREVIEW_PORT], {
    cwd: __dirname,
    env: { ...env, EXPO_UNSTABLE_HEADLESS: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  }),
  spawn(process.execPath, [expoCli, "start", "--go"], { cwd: dirname(__dirname), env, stdio: "inherit" }),
];

function stopServers(): void {
  for (const server of servers) server.kill();
}

for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stopServers);
for (const server of servers) {
  server.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopServers();
  });
}
