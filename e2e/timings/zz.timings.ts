import { defineTiming } from "@/e2e/support/timing";
const prof = require("/tmp/team/profile.cjs");
const tap = async (page, label, loc) => { await loc.tap({trial:true}); const b = await loc.boundingBox(); await page.waitForTimeout(1000); console.log("=== "+label); await prof(page, async () => { await page.touchscreen.tap(b.x+b.width/2,b.y+b.height/2); await page.waitForTimeout(3000); }); };
defineTiming("pb", async (page) => {
  await tap(page, "open", page.getByRole("button", { name: /^Project Ass/ }));
  await tap(page, "net", page.getByRole("tab", { name: "Network" }));
});
