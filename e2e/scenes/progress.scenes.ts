import { tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";

defineScene("progress on a fresh install", { tab: "progress" }, async (page, capture) => {
  await capture("progress-fresh");
  await tapControl(page, "I'm at tier…");
  await capture("progress-tier-picker");
  await tapControl(page, "I'm at tier 2", "radio");
  await capture("progress-tier-chosen");
});

defineScene("progress segments", { world: "mid", tab: "progress" }, async (page, capture) => {
  await capture("progress-milestones");
  await tapControl(page, "Search milestones");
  await page.getByRole("searchbox").fill("steel");
  await capture("progress-search");
  await page.getByRole("searchbox").fill("xyzzy");
  await capture("progress-search-empty");

  await tapControl(page, "MAM research", "tab");
  await tapControl(page, /^Alien Technology,/);
  await capture("progress-research");

  await tapControl(page, "Alternates", "tab");
  await capture("progress-alternates");

  await tapControl(page, "Space Elevator", "tab");
  await capture("progress-elevator");
  await tapControl(page, /^Modular Engine,/);
  await capture("progress-delivery");
  await tapControl(page, "Cancel");

  await tapControl(page, "Crash sites", "tab");
  await capture("progress-crash-sites");
  await tapControl(page, "Any requirement");
  await capture("progress-crash-site-filter");
});

defineScene("progress from a link", { world: "mid" }, async (page, capture) => {
  await tapControl(page, /^Up next:/, "link");
  await capture("progress-revealed");
});

defineScene("progress with everything done", { world: "late", tab: "progress" }, async (page, capture) => {
  await capture("progress-complete");
  await tapControl(page, "Space Elevator", "tab");
  await capture("progress-last-phase");
  await tapControl(page, "Alternates", "tab");
  await tapControl(page, "Can find now", "radio");
  await capture("progress-filter-empty");
});
