import type { MapPoint } from "@/domain/game/types";
import { getPackingList } from "./packingList";

function createSites(...fieldSets: Partial<MapPoint>[]) {
  return fieldSets.map((fields): MapPoint => ({ id: "site", type: "crashSite", x: 0, y: 0, z: 0, ...fields }));
}

test("required items are summed per item", () => {
  const requirements = [
    { itemId: "rotor", amount: 5 },
    { itemId: "motor", amount: 1 },
    { itemId: "rotor", amount: 20 },
  ];
  expect(getPackingList(createSites(...requirements.map((requirement) => ({ requirement })))).items).toEqual([
    { itemId: "rotor", amount: 25 },
    { itemId: "motor", amount: 1 },
  ]);
});

test("power is given as the total and as the largest single requirement", () => {
  const sites = createSites({ requirement: { powerMW: 30 } }, {}, { requirement: { powerMW: 50 } });
  expect(getPackingList(sites).power).toEqual({ siteCount: 2, totalMW: 80, peakMW: 50 });
});

test("hazards are counted per stop", () => {
  const { stopCountByHazard } = getPackingList(createSites({ hazards: ["gas", "cave"] }, { hazards: ["gas"] }));
  expect(Object.fromEntries(stopCountByHazard)).toEqual({ gas: 2, cave: 1 });
});

test("a site without a requirement needs nothing", () => {
  expect(getPackingList(createSites({}))).toMatchObject({ items: [], power: null });
});
