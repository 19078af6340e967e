import { loadBundledGame } from "./bundledData";
import { searchByName } from "./nameSearch";

const items = [...loadBundledGame().items.values()];
const searchNames = (query: string) => searchByName(query, items, ["name"]).map(({ name }) => name);

test.each([
  ["hmf", "Heavy Modular Frame"],
  [" IRON plates ", "Iron Plate"],
  ["plate iron", "Iron Plate"],
  ["batteries", "Battery"],
  ["aluminium ingot", "Aluminum Ingot"],
  ["sulphur", "Sulfur"],
  ["turbo fuel", "Turbofuel"],
])("the best match of %j is %s", (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test("every item is the best match of its own name", () => {
  expect(items.filter(({ name }) => searchNames(name)[0] !== name)).toEqual([]);
});

test("keeps a name that contains the query inside a word", () => {
  expect(searchNames("fuel")).toContain("Packaged Liquid Biofuel");
});

test("drops scattered matches beside a good one", () => {
  expect(searchNames("gas")).not.toContain("Hog Remains");
});

test("a blank query returns every record", () => {
  expect(searchByName("  ", items, ["name"])).toBe(items);
});
