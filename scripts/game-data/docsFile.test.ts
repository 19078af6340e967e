import { getClass, getDisplayName, parseClassIds, parseDocs } from "./docsFile";

const DOCS_TEXT = JSON.stringify([
  {
    NativeClass: "/Script/CoreUObject.Class'/Script/FactoryGame.FGRecipe'",
    Classes: [{ ClassName: "Recipe_Cart_C", mDisplayName: "Alternate: Cart™" }],
  },
]);

test.each([
  ["UTF-16 with a byte order mark", Buffer.from(`\uFEFF${DOCS_TEXT}`, "utf16le")],
  ["UTF-8", Buffer.from(DOCS_TEXT)],
])("parseDocs reads %s", (_, bytes) => {
  const recipe = getClass(parseDocs(bytes), "Recipe_Cart_C");

  expect([recipe.nativeClass, getDisplayName(recipe)]).toEqual(["FGRecipe", "Cart™"]);
});

test("parseClassIds extracts the class names of asset paths", () => {
  const text = `("/Script/Engine.BlueprintGeneratedClass'/Game/Schematic_5-1.Schematic_5-1_C'","/Game/B.Build_B_C")`;

  expect(parseClassIds(text)).toEqual(["Schematic_5-1_C", "Build_B_C"]);
});
