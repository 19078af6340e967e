import { join } from "node:path";
import type { Page } from "@playwright/test";
import type { TabName } from "@/context/navigation";
import type { SampleName } from "@/dev/sampleWorlds";
import { openPreview, test } from "./preview";

const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const ANIMATION_MS = 350;

/** Content mounts in background renders, each of which can start an animation. */
async function waitUntilSettled(page: Page) {
  await page.waitForTimeout(ANIMATION_MS);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 3000 })));
  await page.waitForTimeout(ANIMATION_MS);
}

/** React Native Web ignores the system font scale, so this enlarges each text element as a phone would. */
function enlargeText(scale: number) {
  const sizes = [...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input")]
    .filter((element) => !element.dataset.enlarged)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  for (const { element, fontSize, lineHeight } of sizes) {
    const elementScale = fontSize >= 23 ? Math.min(scale, 1.3) : scale;
    element.style.fontSize = `${fontSize * elementScale}px`;
    element.style.lineHeight = `${lineHeight * elementScale}px`;
    element.dataset.enlarged = "true";
  }
}

/** Defines a walk through the app. Each `capture(name)` writes screenshots/<device>-<scheme>/<name>.png. */
export function defineScene(
  title: string,
  start: { world?: SampleName; tab?: TabName },
  run: (page: Page, capture: (name: string) => Promise<void>) => Promise<void>,
) {
  test(title, async ({ page, textScale }, { project }) => {
    const devTools = await page.context().newCDPSession(page);
    const hasNotch = page.viewportSize()!.height === 844;
    await devTools.send("Emulation.setSafeAreaInsetsOverride", {
      insets: hasNotch ? { top: 47, bottom: 34 } : { top: 24, bottom: 16 },
    });
    await openPreview(page, start.world, start.tab);
    await run(page, async (name) => {
      await waitUntilSettled(page);
      if (textScale !== 1) {
        await page.evaluate(enlargeText, textScale);
        await waitUntilSettled(page);
      }
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, project.name.replace("scenes-", ""), `${name}.png`) });
    });
  });
}
