import { parseNumberInput } from "./parseNumberInput";

const RATE = { min: 0.001, max: 10_000_000 };

test.each([
  ["11.25", 11.25],
  ["11,25", 11.25],
  [" 11, 25 ", 11.25],
  ["1 200", 1200],
  ["1\u202f200,5", 1200.5],
  ["1'200", 1200],
  ["1,200.5", 1200.5],
  ["1.200,5", 1200.5],
  ["1,200,000", 1_200_000],
  ["0,125", 0.125],
  ["5.625", 5.625],
  [".5", 0.5],
  ["60.", 60],
  ["６０", 60],
  ["150 %", 150],
])("reads %j as %d", (text, value) => {
  expect(parseNumberInput(text, RATE)).toEqual({ status: "valid", value });
});

test.each([
  ["", "empty"],
  ["0", "belowMinimum"],
  ["-5", "belowMinimum"],
  ["99999999999", "aboveMaximum"],
  ["abc", "notANumber"],
  [".", "notANumber"],
  ["1e3", "notANumber"],
  ["1.2.3", "notANumber"],
  ["11 25", "notANumber"],
])("rejects %j as %s", (text, status) => {
  expect(parseNumberInput(text, RATE)).toEqual({ status });
});

test.each(["1,200", "1.200"])("offers both readings of %j", (text) => {
  expect(parseNumberInput(text, RATE)).toEqual({ status: "ambiguous", wholeValue: 1200, decimalValue: 1.2 });
});

test("a point before three digits is ambiguous in a decimal-comma locale", () => {
  expect(parseNumberInput("5.625", RATE, true)).toMatchObject({ status: "ambiguous" });
});

test("a separator before three digits is decimal when the thousands reading exceeds the maximum", () => {
  expect(parseNumberInput("133,333", { min: 1, max: 250 })).toEqual({ status: "valid", value: 133.333 });
});

test("a separator before three digits groups thousands in an integer field", () => {
  expect(parseNumberInput("1,200", { ...RATE, isInteger: true })).toEqual({ status: "valid", value: 1200 });
});

test("an integer field rejects a fraction", () => {
  expect(parseNumberInput("2.5", { ...RATE, isInteger: true })).toEqual({ status: "notWhole" });
});
