import { screen, within } from "@testing-library/react-native";
import { enterText, pressControl, renderApp } from "@/test/renderApp";

async function compareRecipes(...recipeNames: string[]) {
  const device = await renderApp({ world: "mid", tab: "progress" });
  await pressControl("Alternates", "tab");
  await pressControl("Hard drive adviser");
  for (const recipeName of recipeNames) {
    await enterText("Search recipes", recipeName);
    await pressControl(recipeName, "checkbox");
  }
  await pressControl(/^(Check|Compare) \d/);
  return device;
}

test("marks the recipe with the larger saving and shows the saving per plan", async () => {
  await compareRecipes("Fused Wire", "Pure Iron Ingot");

  const card = within(screen.getByTestId("advice-Schematic_Alternate_PureIronIngot_C"));

  expect(card.getByText("Best pick")).toBeOnTheScreen();
  expect(card.getByRole("button", { name: "Plate works" })).toHaveTextContent(/−[\d.]+\sraw\/min/);
});

test("says when a recipe has no effect", async () => {
  await compareRecipes("Coated Iron Canister");

  expect(screen.getByText("No effect on your plans")).toBeOnTheScreen();
});

test("undoing an unlock locks the recipe again and restores the comparison", async () => {
  const { database } = await compareRecipes("Pure Iron Ingot");
  const tablesBefore = database.dumpTables();
  await pressControl("Unlock Pure Iron Ingot");
  expect(database.dumpTables()).not.toEqual(tablesBefore);

  await pressControl("Undo");

  expect(database.dumpTables()).toEqual(tablesBefore);
  expect(screen.getByText("Best pick")).toBeOnTheScreen();
});

test("keeps the comparison when the unlock cannot be saved", async () => {
  const { database } = await compareRecipes("Pure Iron Ingot");
  database.failWritesAfter(0);

  await pressControl("Unlock Pure Iron Ingot");

  expect(screen.getByText("Best pick")).toBeOnTheScreen();
});
