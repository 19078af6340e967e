import { loadBundledMap } from "@/domain/game/bundledData";
import { game } from "@/test/progressFixtures";
import {
  ANY_REQUIREMENT,
  filterCrashSites,
  listCrashSites,
  listRequirementOptions,
  sortByDistance,
} from "./crashSites";

const sites = listCrashSites(game, loadBundledMap());

test("gives each of the 118 sites a distinct name", () => {
  expect(new Set(sites.map(({ regionName, siteNumber }) => `${regionName} ${siteNumber}`)).size).toBe(118);
});

test("assigns every site to exactly one of no requirement, power and a specific item", () => {
  const options = listRequirementOptions(sites).filter(
    ({ filter }) => filter.kind === "none" || filter.kind === "power" || filter.itemId,
  );

  expect(options.reduce((sum, { siteCount }) => sum + siteCount, 0)).toBe(118);
});

test("filters by a required item", () => {
  const matches = filterCrashSites(sites, "", { kind: "item", itemId: "Desc_Computer_C" });

  expect(matches.map(({ itemName }) => itemName)).toEqual(["Computer", "Computer", "Computer"]);
});

test("searches by region", () => {
  const matches = filterCrashSites(sites, "abyss", ANY_REQUIREMENT);

  expect(new Set(matches.map(({ regionName }) => regionName))).toEqual(new Set(["Abyss Cliffs"]));
});

test("sorts the site at the origin first", () => {
  const site = sites[60]!;

  expect(sortByDistance(sites, site.point)[0]).toBe(site);
});
