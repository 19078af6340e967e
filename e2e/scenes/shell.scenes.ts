import { defineScene } from "@/e2e/support/scene";

defineScene("crash", {}, async (page, capture) => {
  await page.evaluate(() => localStorage.setItem("preferences", JSON.stringify({ hue: "unknown" })));
  await page.reload();
  await page.getByText("Something went wrong").waitFor();
  await capture("shell-crash");
});

defineScene("start-up failure", {}, async (page, capture) => {
  await page.addInitScript(() => Object.defineProperty(window, "Worker", { value: undefined }));
  await page.reload();
  await page.getByText("Your data didn't open").waitFor();
  await capture("shell-database-failure");
});
