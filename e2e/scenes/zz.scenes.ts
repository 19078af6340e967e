import { closeSheet, getField, openPlan, openStep, startPlan } from "@/e2e/support/editor";
import { tapControl, test } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
if (process.env.LAND) test.use({ viewport: { width: 844, height: 390 } });
const P = process.env.LAND ? "L" : "s";
defineScene("zz layouts", { world: "late" }, async (page, capture) => {
  await capture(P+"1");
  await openPlan(page, "Plutonium plant"); await capture(P+"2");
  await openStep(page, "Plutonium Fuel Unit"); await capture(P+"3");
  await tapControl(page, "Change recipe"); await capture(P+"4");
  await tapControl(page, "Use Plutonium Fuel Unit");
  await tapControl(page, "More actions");
  await tapControl(page, "Build view"); await capture(P+"5");
});
defineScene("zz alu", { world: "fresh" }, async (page, capture) => {
  await tapControl(page, /^I.m at tier/);
  await page.getByText("7",{exact:true}).first().tap();
  await startPlan(page, "Aluminum Ingot");
  await getField(page, "Aluminum Ingot per minute").fill("240"); await capture("z3a");
  await openStep(page, "Alumina Solution"); await capture("z3b");
  await closeSheet(page);
  await page.getByTestId("step-list").evaluate((e) => e.scrollTo(0,0));
  await tapControl(page, "Network", "tab"); await capture("z3c");
  await tapControl(page, "More actions");
  await tapControl(page, "Build view"); await capture("z3d");
  await page.getByRole("button", {name:"Save", exact:true}).last().tap(); await capture("z3e");
});
