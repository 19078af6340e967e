import { loadBundledMap } from "@/domain/game/bundledData";
import { changeSearchType, createPointFilter, DEFAULT_SEARCH_QUERY } from "./searchQuery";

const QUERY = { ...DEFAULT_SEARCH_QUERY, resourceId: "Desc_OreIron_C", purity: "pure", slugColour: "blue" } as const;

test("a node search ignores the slug colour", () => {
  expect(createPointFilter(QUERY)).toMatchObject({
    resourceId: "Desc_OreIron_C",
    purity: "pure",
    slugColour: undefined,
  });
});

test("a slug search ignores the resource and the purity", () => {
  expect(createPointFilter({ ...QUERY, type: "slug" })).toMatchObject({
    resourceId: undefined,
    purity: undefined,
    slugColour: "blue",
  });
});

test("changing to wells clears a resource that no well has", () => {
  expect(changeSearchType(loadBundledMap(), QUERY, "wellCore").resourceId).toBeNull();
});
