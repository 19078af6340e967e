import { join } from "node:path";
import type { Page } from "@playwright/test";
import type { TabName } from "@/context/navigation";
import type { SampleName } from "@/dev/sampleWorlds";
import { waitForMapTiles } from "./map";
import { openPreview, test } from "./preview";

const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const ANIMATION_MS = 350;
const COLOR_SCHEMES = ["dark", "light"] as const;

async function waitForIdle(page: Page) {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 3000 }));
  });
}

/** Content mounts in background renders, each of which can start an animation. */
async function waitUntilSettled(page: Page) {
  await page.waitForTimeout(ANIMATION_MS);
  await waitForIdle(page);
  await page.waitForTimeout(ANIMATION_MS);
}

/** Defines a walk through the app. Each `capture(name)` writes screenshots/<device>-<scheme>/<name>.png in both schemes. */
export function defineScene(
  title: string,
  start: { world?: SampleName; tab?: TabName },
  run: (page: Page, capture: (name: string) => Promise<void>) => Promise<void>,
) {
  test(title, async ({ page, safeAreaInsets }, { project }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
    await openPreview(page, start.world, start.tab);
    await run(page, async (name) => {
      await waitUntilSettled(page);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForIdle(page);
        await waitForMapTiles(page);
        const directoryName = `${project.name.replace("scenes-", "")}-${colorScheme}`;
        await page.screenshot({ path: join(OUTPUT_DIRECTORY, directoryName, `${name}.png`) });
      }
      await page.emulateMedia({ colorScheme: COLOR_SCHEMES[0] });
    });
  });
}
