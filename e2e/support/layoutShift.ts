import type { Locator } from "@playwright/test";

/** Samples the top edge of an element in every frame. The returned function reads the range of the samples, in pixels. */
export async function trackTopRange(locator: Locator) {
  const tops = await locator.evaluateHandle((element) => {
    const samples: number[] = [];
    const recordSample = () => {
      samples.push(element.getBoundingClientRect().top);
      requestAnimationFrame(recordSample);
    };
    recordSample();
    return samples;
  });
  return () => tops.evaluate((samples) => Math.max(...samples) - Math.min(...samples));
}
