import acornIcon from "@iconify-icons/game-icons/acorn";
import alienEggIcon from "@iconify-icons/game-icons/alien-egg";
import boarTusksIcon from "@iconify-icons/game-icons/boar-tusks";
import crystalClusterIcon from "@iconify-icons/game-icons/crystal-cluster";
import fangsIcon from "@iconify-icons/game-icons/fangs";
import floatingCrystalIcon from "@iconify-icons/game-icons/floating-crystal";
import hangingSpiderIcon from "@iconify-icons/game-icons/hanging-spider";
import logIcon from "@iconify-icons/game-icons/log";
import mineralsIcon from "@iconify-icons/game-icons/minerals";
import monsteraLeafIcon from "@iconify-icons/game-icons/monstera-leaf";
import mushroomGillsIcon from "@iconify-icons/game-icons/mushroom-gills";
import mushroomsIcon from "@iconify-icons/game-icons/mushrooms";
import oilDrumIcon from "@iconify-icons/game-icons/oil-drum";
import oreIcon from "@iconify-icons/game-icons/ore";
import radioactiveIcon from "@iconify-icons/game-icons/radioactive";
import raspberryIcon from "@iconify-icons/game-icons/raspberry";
import rockIcon from "@iconify-icons/game-icons/rock";
import sparklesIcon from "@iconify-icons/game-icons/sparkles";
import stonePileIcon from "@iconify-icons/game-icons/stone-pile";
import vortexIcon from "@iconify-icons/game-icons/vortex";
import { drawnPaths } from "./drawnPaths";
import { getIconPath, type GlyphTable } from "./glyphDefinition";

/** Resources, fluids and their packaged forms. */
export const resourceGlyphs: GlyphTable = {
  Desc_OreIron_C: { path: getIconPath(oreIcon), hue: "ruby" },
  Desc_OreCopper_C: { path: getIconPath(oreIcon), hue: "orange" },
  Desc_OreGold_C: { path: getIconPath(mineralsIcon), hue: "amber" },
  Desc_Stone_C: { path: getIconPath(stonePileIcon), hue: "gold" },
  Desc_Coal_C: { path: drawnPaths.chunk, hue: "gray" },
  Desc_Sulfur_C: { path: drawnPaths.powder, hue: "yellow" },
  Desc_RawQuartz_C: { path: getIconPath(crystalClusterIcon), hue: "pink" },
  Desc_OreBauxite_C: { path: getIconPath(rockIcon), hue: "brown" },
  Desc_OreUranium_C: { path: getIconPath(radioactiveIcon), hue: "lime" },
  Desc_SAM_C: { path: getIconPath(floatingCrystalIcon), hue: "violet" },
  Desc_LiquidOil_C: { path: getIconPath(oilDrumIcon), hue: "plum" },
  Desc_Water_C: { path: drawnPaths.drop, hue: "blue" },
  Desc_NitrogenGas_C: { path: drawnPaths.gas, hue: "cyan" },
  Desc_AluminaSolution_C: { path: drawnPaths.drop, hue: "slate" },
  Desc_DissolvedSilica_C: { path: drawnPaths.drop, hue: "pink" },
  Desc_HeavyOilResidue_C: { path: drawnPaths.drop, hue: "purple" },
  Desc_LiquidFuel_C: { path: drawnPaths.fuel, hue: "orange" },
  Desc_LiquidTurboFuel_C: { path: drawnPaths.fuel, hue: "red" },
  Desc_LiquidBiofuel_C: { path: drawnPaths.fuel, hue: "grass" },
  Desc_RocketFuel_C: { path: drawnPaths.gas, hue: "tomato" },
  Desc_IonizedFuel_C: { path: drawnPaths.gas, hue: "amber" },
  Desc_SulfuricAcid_C: { path: drawnPaths.acid, hue: "yellow" },
  Desc_NitricAcid_C: { path: drawnPaths.acid, hue: "mint" },
  Desc_DarkEnergy_C: { path: getIconPath(vortexIcon), hue: "plum" },
  Desc_QuantumEnergy_C: { path: getIconPath(sparklesIcon), hue: "sky" },
  Desc_FluidCanister_C: { path: drawnPaths.canister, hue: "slate" },
  Desc_GasTank_C: { path: drawnPaths.tank, hue: "slate" },
  Desc_PackagedAlumina_C: { path: drawnPaths.filledCanister, hue: "slate" },
  Desc_Fuel_C: { path: drawnPaths.filledCanister, hue: "orange" },
  Desc_PackagedOilResidue_C: { path: drawnPaths.filledCanister, hue: "purple" },
  Desc_PackagedBiofuel_C: { path: drawnPaths.filledCanister, hue: "grass" },
  Desc_PackagedOil_C: { path: drawnPaths.filledCanister, hue: "brown" },
  Desc_PackagedSulfuricAcid_C: { path: drawnPaths.filledCanister, hue: "yellow" },
  Desc_TurboFuel_C: { path: drawnPaths.filledCanister, hue: "red" },
  Desc_PackagedWater_C: { path: drawnPaths.filledCanister, hue: "blue" },
  Desc_PackagedIonizedFuel_C: { path: drawnPaths.filledTank, hue: "amber" },
  Desc_PackagedNitricAcid_C: { path: drawnPaths.filledTank, hue: "mint" },
  Desc_PackagedNitrogenGas_C: { path: drawnPaths.filledTank, hue: "cyan" },
  Desc_PackagedRocketFuel_C: { path: drawnPaths.filledTank, hue: "tomato" },
  Desc_Shroom_C: { path: getIconPath(mushroomGillsIcon), hue: "tomato" },
  Desc_Nut_C: { path: getIconPath(acornIcon), hue: "amber" },
  Desc_Berry_C: { path: getIconPath(raspberryIcon), hue: "crimson" },
  Desc_Leaves_C: { path: getIconPath(monsteraLeafIcon), hue: "green" },
  Desc_Wood_C: { path: getIconPath(logIcon), hue: "brown" },
  Desc_Mycelia_C: { path: getIconPath(mushroomsIcon), hue: "mauve" },
  Desc_HatcherParts_C: { path: getIconPath(alienEggIcon), hue: "orange" },
  Desc_HogParts_C: { path: getIconPath(boarTusksIcon), hue: "brown" },
  Desc_SpitterParts_C: { path: getIconPath(fangsIcon), hue: "tomato" },
  Desc_StingerParts_C: { path: getIconPath(hangingSpiderIcon), hue: "jade" },
  Desc_Crystal_C: { path: drawnPaths.slug, hue: "sky" },
  Desc_Crystal_mk2_C: { path: drawnPaths.slug, hue: "yellow" },
  Desc_Crystal_mk3_C: { path: drawnPaths.slug, hue: "purple" },
  Desc_WAT1_C: { path: drawnPaths.somersloop, hue: "crimson" },
  Desc_WAT2_C: { path: drawnPaths.sphere, hue: "iris" },
  Desc_HardDrive_C: { path: drawnPaths.hardDrive, hue: "teal" },
};
