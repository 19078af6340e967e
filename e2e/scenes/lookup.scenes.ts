import { lookUpItem, openItemSearch } from "@/e2e/support/lookup";
import { tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";

defineScene("item search", { world: "mid" }, async (page, capture) => {
  await openItemSearch(page);
  await capture("lookup-search");
  await page.getByRole("searchbox").fill("frame");
  await capture("lookup-results");
  await page.getByRole("searchbox").fill("zzz");
  await capture("lookup-no-match");
});

defineScene("a part", { world: "mid" }, async (page, capture) => {
  await lookUpItem(page, "Reinforced Iron Plate");
  await capture("lookup-part");
  const usesTab = page.getByRole("tab", { name: /Used for/ });
  if (await usesTab.isVisible()) await usesTab.tap();
  await page.mouse.move(page.viewportSize()!.width * 0.75, 400);
  await page.mouse.wheel(0, 1100);
  await capture("lookup-uses");
});

defineScene("other kinds of item", { world: "mid" }, async (page, capture) => {
  await openItemSearch(page);
  const itemNamesByCapture = {
    "lookup-resource": "Crude Oil",
    "lookup-locked": "Electromagnetic Control Rod",
    "lookup-gathered": "Mycelia",
    "lookup-equipment": "Jetpack",
  };
  for (const [captureName, itemName] of Object.entries(itemNamesByCapture)) {
    await page.getByRole("searchbox").fill(itemName);
    await tapControl(page, new RegExp(`^${itemName}(, locked)?$`));
    await capture(captureName);
    await tapControl(page, "Back");
  }
});
