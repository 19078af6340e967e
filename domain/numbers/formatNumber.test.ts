import { formatCompactNumber, formatNumber, formatNumberInput, formatSignedNumber } from "./formatNumber";

test.each([
  [1200, "1,200"],
  [1234.567, "1,234.57"],
  [1234567.891, "1,234,568"],
  [7.000000000000001, "7"],
  [0.00123, "0.0012"],
  [-12.5, "−12.5"],
  [-1e-12, "0"],
])("formats %d as %s", (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [31.54, "31.5"],
  [2250.4, "2,250"],
  [18_770, "18.8k"],
  [999_999, "1M"],
])("abbreviates %d as %s", (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

test("a signed number shows a plus sign above zero only", () => {
  expect([525, 0].map((value) => formatSignedNumber(value))).toEqual(["+525", "0"]);
});

test("input text has no group separators", () => {
  expect(formatNumberInput(1200.5)).toBe("1200.5");
});
