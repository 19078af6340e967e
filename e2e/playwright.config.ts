import { defineConfig } from "@playwright/test";
import { CHROMIUM_FLAGS, findChromium, INTERPRETER_FLAG } from "./support/browser";
import type { PreviewOptions } from "./support/preview";

const EXPORT_PORT = 8091;
const PHONE = { width: 390, height: 844 };
const NOTCH_INSETS = { top: 47, bottom: 34 };

const launchOptions = { executablePath: findChromium(), args: CHROMIUM_FLAGS };

const sceneDevices = {
  phone: { viewport: PHONE, safeAreaInsets: NOTCH_INSETS },
  small: { viewport: { width: 360, height: 640 } },
  "large-text": { viewport: PHONE, safeAreaInsets: NOTCH_INSETS, fontScale: 1.5 },
  "phone-landscape": { viewport: { width: 844, height: 390 }, safeAreaInsets: { top: 24, bottom: 16, left: 32 } },
  tablet: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
  "tablet-landscape": { viewport: { width: 1180, height: 820 }, deviceScaleFactor: 1 },
};

export default defineConfig<PreviewOptions>({
  outputDir: "../test-results",
  reporter: "list",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`,
    viewport: PHONE,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions,
  },
  // PREVIEW_URL points the tests at a running development server in place of the export.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npx expo serve --port ${EXPORT_PORT}`,
        cwd: "../dev",
        port: EXPORT_PORT,
        env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      },
  projects: [
    { name: "browser", testMatch: "*.spec.ts" },
    {
      name: "timings",
      testMatch: "timings/*.timings.ts",
      timeout: 600_000,
      use: { actionTimeout: 120_000, launchOptions: { ...launchOptions, args: [...CHROMIUM_FLAGS, INTERPRETER_FLAG] } },
    },
    ...Object.entries(sceneDevices).map(([deviceName, device]) => ({
      name: `scenes-${deviceName}`,
      testMatch: "scenes/*.scenes.ts",
      use: { deviceScaleFactor: 2, colorScheme: "dark" as const, ...device },
    })),
  ],
});
