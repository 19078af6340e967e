import { loadBundledGame, loadBundledMap } from "@/domain/game/bundledData";
import { getItemGlyph, getMachineGlyph, getMapPointGlyph } from "./glyphLookups";

const game = loadBundledGame();
const listGlyphs = () => [
  ...Array.from(game.items.keys(), getItemGlyph),
  ...Array.from(game.machines.keys(), getMachineGlyph),
];

test("no two items or machines share both path and hue", () => {
  const distinctGlyphs = new Set(listGlyphs().map(({ path, hue }) => `${hue} ${path}`));

  expect(distinctGlyphs.size).toBe(game.items.size + game.machines.size);
});

test("every glyph is plain path data", () => {
  const glyphs = new Set([...listGlyphs(), ...loadBundledMap().points.map(getMapPointGlyph)]);

  expect([...glyphs].filter(({ path }) => !/^m[\d\s.,a-z-]+$/i.test(path))).toEqual([]);
});

test("every resource has its own hue, so that map markers differ at any size", () => {
  const hues = Array.from(game.mapSupplyPerMin.keys(), (itemId) => getItemGlyph(itemId).hue);

  expect(new Set(hues).size).toBe(hues.length);
});
