import { createTierContext, getItemId, nameAmounts, standardContext } from "@/test/planFixtures";
import type { PlanContext } from "./planContext";
import { listWasteUses } from "./wasteUses";

function listProducts(context: PlanContext, itemName: string, amount: number) {
  return nameAmounts(listWasteUses(context, { itemId: getItemId(itemName), amount }).map(({ product }) => product));
}

test("50 Uranium Waste makes 0.25 Plutonium Fuel Rods, and Ficsonium stays out while it is locked", () => {
  expect(listProducts(createTierContext(8), "Uranium Waste", 50)).toEqual({ "Plutonium Fuel Rod": 0.25 });
});

test("Plutonium Waste makes only Ficsonium Fuel Rods", () => {
  expect(listProducts(standardContext, "Plutonium Waste", 10)).toEqual({ "Ficsonium Fuel Rod": 5 });
});

test("a by-product that is not waste has no fuel use", () => {
  expect(listProducts(standardContext, "Heavy Oil Residue", 10)).toEqual({});
});
