import { createWorldData } from "@/domain/world/worldData";
import { applyWrites, createCollectedRow, findPoint, mapData, NOW } from "@/test/mapFixtures";
import { countCollected, getToggleCollectedWrites } from "./collected";

const slug = findPoint({ slugColour: "yellow" });

test("toggling an uncollected slug counts it", () => {
  const data = createWorldData();
  const { collected } = applyWrites(data, getToggleCollectedWrites(data, slug, NOW));
  expect(countCollected(mapData, collected).slug).toEqual({ collected: 1, total: 1242 });
});

test("toggling a collected slug unmarks it", () => {
  const data = createWorldData({ collected: [createCollectedRow(slug)] });
  expect(applyWrites(data, getToggleCollectedWrites(data, slug, NOW)).collected.size).toBe(0);
});

test("a node cannot be collected", () => {
  expect(getToggleCollectedWrites(createWorldData(), findPoint({ type: "node" }), NOW)).toEqual([]);
});

test("counts cannot exceed the bundled totals", () => {
  const { collected } = createWorldData({ collected: [...mapData.points, { id: "unknown" }].map(createCollectedRow) });
  expect(countCollected(mapData, collected)).toMatchObject({
    slug: { collected: 1242, total: 1242 },
    somersloop: { collected: 106, total: 106 },
    sphere: { collected: 298, total: 298 },
    crashSite: { collected: 118, total: 118 },
  });
});
