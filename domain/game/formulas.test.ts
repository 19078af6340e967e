import { loadBundledGame } from "./bundledData";
import { OIL_EXTRACTOR_ID, PACKAGER_ID } from "./constants";
import {
  getClockedPowerMW,
  getExtractorRatePerMin,
  getPowerFactor,
  getShardCount,
  getSomersloopFactor,
} from "./formulas";
import { getMachine } from "./lookups";

const game = loadBundledGame();

test.each([
  [1, 0],
  [100, 0],
  [101, 1],
  [150, 1],
  [250, 3],
])("a clock of %i percent needs %i shards", (clockPct, shardCount) => {
  expect(getShardCount(clockPct)).toBe(shardCount);
});

test.each([
  ["Build_MinerMk1_C", "impure", 100, 30],
  ["Build_MinerMk3_C", "pure", 250, 1200],
  [OIL_EXTRACTOR_ID, "pure", 100, 240],
  ["Build_WaterPump_C", "pure", 100, 120],
] as const)("%s on a %s node at %i percent extracts %i per minute", (machineId, purity, clockPct, ratePerMin) => {
  expect(getExtractorRatePerMin(getMachine(game, machineId), purity, clockPct)).toBe(ratePerMin);
});

test("a consumer's power follows its exponent", () => {
  expect(getClockedPowerMW(getMachine(game, "Build_ConstructorMk1_C"), 250)).toBeCloseTo(13.43, 2);
});

test("a generator's power is linear in its clock", () => {
  expect(getClockedPowerMW(getMachine(game, "Build_GeneratorCoal_C"), 250)).toBe(187.5);
});

test("a full set of Somersloops quadruples power", () => {
  expect(getPowerFactor(getMachine(game, "Build_ManufacturerMk1_C"), 100, 4)).toBe(4);
});

test("a machine without slots has a Somersloop factor of 1", () => {
  expect(getSomersloopFactor(getMachine(game, PACKAGER_ID), 0)).toBe(1);
});
