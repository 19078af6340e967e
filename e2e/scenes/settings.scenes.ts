import { defineScene } from "@/e2e/support/scene";

defineScene("settings", { world: "mid", tab: "settings" }, async (_page, capture) => {
  await capture("settings");
});
