import campfireIcon from "@iconify-icons/game-icons/campfire";
import cardboardBoxClosedIcon from "@iconify-icons/game-icons/cardboard-box-closed";
import chemicalTankIcon from "@iconify-icons/game-icons/chemical-tank";
import cycleIcon from "@iconify-icons/game-icons/cycle";
import factoryIcon from "@iconify-icons/game-icons/factory";
import flatHammerIcon from "@iconify-icons/game-icons/flat-hammer";
import foundryBucketIcon from "@iconify-icons/game-icons/foundry-bucket";
import furnaceIcon from "@iconify-icons/game-icons/furnace";
import miningIcon from "@iconify-icons/game-icons/mining";
import nuclearPlantIcon from "@iconify-icons/game-icons/nuclear-plant";
import oilPumpIcon from "@iconify-icons/game-icons/oil-pump";
import oilRigIcon from "@iconify-icons/game-icons/oil-rig";
import orbitalIcon from "@iconify-icons/game-icons/orbital";
import powerGeneratorIcon from "@iconify-icons/game-icons/power-generator";
import refineryIcon from "@iconify-icons/game-icons/refinery";
import robotGrabIcon from "@iconify-icons/game-icons/robot-grab";
import tapIcon from "@iconify-icons/game-icons/tap";
import valveIcon from "@iconify-icons/game-icons/valve";
import { drawnPaths } from "./drawnPaths";
import { getIconPath, type GlyphTable } from "./glyphDefinition";

export const machineGlyphs: GlyphTable = {
  Build_SmelterMk1_C: { path: getIconPath(furnaceIcon), hue: "orange" },
  Build_FoundryMk1_C: { path: getIconPath(foundryBucketIcon), hue: "tomato" },
  Build_ConstructorMk1_C: { path: getIconPath(flatHammerIcon), hue: "amber" },
  Build_AssemblerMk1_C: { path: getIconPath(robotGrabIcon), hue: "blue" },
  Build_ManufacturerMk1_C: { path: getIconPath(factoryIcon), hue: "indigo" },
  Build_OilRefinery_C: { path: getIconPath(refineryIcon), hue: "plum" },
  Build_Packager_C: { path: getIconPath(cardboardBoxClosedIcon), hue: "brown" },
  Build_Blender_C: { path: getIconPath(chemicalTankIcon), hue: "teal" },
  Build_HadronCollider_C: { path: drawnPaths.accelerator, hue: "cyan" },
  Build_Converter_C: { path: getIconPath(cycleIcon), hue: "violet" },
  Build_QuantumEncoder_C: { path: getIconPath(orbitalIcon), hue: "pink" },
  Build_MinerMk1_C: { path: getIconPath(miningIcon), hue: "bronze" },
  Build_MinerMk2_C: { path: getIconPath(miningIcon), hue: "sky" },
  Build_MinerMk3_C: { path: getIconPath(miningIcon), hue: "amber" },
  Build_OilPump_C: { path: getIconPath(oilPumpIcon), hue: "plum" },
  Build_WaterPump_C: { path: getIconPath(tapIcon), hue: "blue" },
  Build_FrackingExtractor_C: { path: getIconPath(valveIcon), hue: "cyan" },
  Build_FrackingSmasher_C: { path: getIconPath(oilRigIcon), hue: "cyan" },
  Build_GeneratorBiomass_Automated_C: { path: getIconPath(campfireIcon), hue: "grass" },
  Build_GeneratorCoal_C: { path: getIconPath(powerGeneratorIcon), hue: "slate" },
  Build_GeneratorFuel_C: { path: getIconPath(powerGeneratorIcon), hue: "orange" },
  Build_GeneratorNuclear_C: { path: getIconPath(nuclearPlantIcon), hue: "lime" },
  Build_GeneratorGeoThermal_C: { path: drawnPaths.geyser, hue: "tomato" },
};
