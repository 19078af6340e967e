import { estimateTextWidth } from "@/ui/Text/estimateTextWidth";
import { fitText } from "./textFitting";

test("text that fits is unchanged", () => {
  expect(fitText("Wire", 16, 100)).toEqual({ text: "Wire", fontSize: 16 });
});

test("text that is slightly too wide shrinks and stays whole", () => {
  const { text, fontSize } = fitText("Electromagnetic Control Rod", 16, 180);
  expect([text, estimateTextWidth(text, fontSize) <= 180]).toEqual(["Electromagnetic Control Rod", true]);
});

test("text that is far too wide is shortened", () => {
  expect(fitText("Electromagnetic Control Rod", 16, 100).text).toBe("Electromagnetic…");
});
