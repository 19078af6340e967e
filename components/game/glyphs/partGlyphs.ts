import atomIcon from "@iconify-icons/game-icons/atom";
import batteryPackIcon from "@iconify-icons/game-icons/battery-pack";
import carWheelIcon from "@iconify-icons/game-icons/car-wheel";
import circuitryIcon from "@iconify-icons/game-icons/circuitry";
import computerFanIcon from "@iconify-icons/game-icons/computer-fan";
import cpuIcon from "@iconify-icons/game-icons/cpu";
import crystalGrowthIcon from "@iconify-icons/game-icons/crystal-growth";
import cubeforceIcon from "@iconify-icons/game-icons/cubeforce";
import cutDiamondIcon from "@iconify-icons/game-icons/cut-diamond";
import dna2Icon from "@iconify-icons/game-icons/dna2";
import emeraldIcon from "@iconify-icons/game-icons/emerald";
import goldBarIcon from "@iconify-icons/game-icons/gold-bar";
import magnetIcon from "@iconify-icons/game-icons/magnet";
import meatIcon from "@iconify-icons/game-icons/meat";
import microchipIcon from "@iconify-icons/game-icons/microchip";
import moebiusTriangleIcon from "@iconify-icons/game-icons/moebius-triangle";
import moleculeIcon from "@iconify-icons/game-icons/molecule";
import nuclearWasteIcon from "@iconify-icons/game-icons/nuclear-waste";
import powderBagIcon from "@iconify-icons/game-icons/powder-bag";
import processorIcon from "@iconify-icons/game-icons/processor";
import radarDishIcon from "@iconify-icons/game-icons/radar-dish";
import radioTowerIcon from "@iconify-icons/game-icons/radio-tower";
import rocketIcon from "@iconify-icons/game-icons/rocket";
import rolledClothIcon from "@iconify-icons/game-icons/rolled-cloth";
import sandsOfTimeIcon from "@iconify-icons/game-icons/sands-of-time";
import screwIcon from "@iconify-icons/game-icons/screw";
import teslaCoilIcon from "@iconify-icons/game-icons/tesla-coil";
import threeLeavesIcon from "@iconify-icons/game-icons/three-leaves";
import turbineIcon from "@iconify-icons/game-icons/turbine";
import unstableOrbIcon from "@iconify-icons/game-icons/unstable-orb";
import { drawnPaths } from "./drawnPaths";
import { getIconPath, type GlyphTable } from "./glyphDefinition";

/** Manufactured parts. */
export const partGlyphs: GlyphTable = {
  Desc_IronIngot_C: { path: drawnPaths.ingot, hue: "slate" },
  Desc_CopperIngot_C: { path: drawnPaths.ingot, hue: "orange" },
  Desc_GoldIngot_C: { path: drawnPaths.ingot, hue: "amber" },
  Desc_SteelIngot_C: { path: drawnPaths.ingot, hue: "indigo" },
  Desc_AluminumIngot_C: { path: drawnPaths.ingot, hue: "sky" },
  Desc_FicsiteIngot_C: { path: getIconPath(goldBarIcon), hue: "yellow" },
  Desc_IronPlate_C: { path: drawnPaths.plates, hue: "slate" },
  Desc_IronRod_C: { path: drawnPaths.rods, hue: "slate" },
  Desc_IronScrew_C: { path: getIconPath(screwIcon), hue: "sky" },
  Desc_IronPlateReinforced_C: { path: drawnPaths.boltedPlate, hue: "blue" },
  Desc_CopperSheet_C: { path: drawnPaths.sheet, hue: "orange" },
  Desc_AluminumPlate_C: { path: drawnPaths.sheet, hue: "sky" },
  Desc_CopperDust_C: { path: drawnPaths.powder, hue: "orange" },
  Desc_Wire_C: { path: drawnPaths.spool, hue: "orange" },
  Desc_HighSpeedWire_C: { path: drawnPaths.spool, hue: "amber" },
  Desc_Cable_C: { path: drawnPaths.cable, hue: "blue" },
  Desc_Cement_C: { path: drawnPaths.block, hue: "gold" },
  Desc_SteelPlate_C: { path: drawnPaths.beam, hue: "indigo" },
  Desc_SteelPipe_C: { path: drawnPaths.pipes, hue: "indigo" },
  Desc_SteelPlateReinforced_C: { path: drawnPaths.encasedBeam, hue: "gold" },
  Desc_ModularFrame_C: { path: drawnPaths.frame, hue: "cyan" },
  Desc_ModularFrameHeavy_C: { path: drawnPaths.heavyFrame, hue: "iris" },
  Desc_ModularFrameFused_C: { path: drawnPaths.fusedFrame, hue: "amber" },
  Desc_PressureConversionCube_C: { path: drawnPaths.pressureCube, hue: "teal" },
  Desc_Rotor_C: { path: drawnPaths.rotor, hue: "yellow" },
  Desc_Stator_C: { path: drawnPaths.stator, hue: "tomato" },
  Desc_Motor_C: { path: drawnPaths.motor, hue: "amber" },
  Desc_MotorLightweight_C: { path: drawnPaths.turboMotor, hue: "red" },
  Desc_AluminumScrap_C: { path: drawnPaths.scrap, hue: "sky" },
  Desc_AluminumCasing_C: { path: drawnPaths.casing, hue: "sky" },
  Desc_AluminumPlateReinforced_C: { path: drawnPaths.heatSink, hue: "bronze" },
  Desc_CoolingSystem_C: { path: getIconPath(computerFanIcon), hue: "cyan" },
  Desc_Battery_C: { path: getIconPath(batteryPackIcon), hue: "grass" },
  Desc_Plastic_C: { path: drawnPaths.plates, hue: "blue" },
  Desc_Rubber_C: { path: getIconPath(carWheelIcon), hue: "gray" },
  Desc_PolymerResin_C: { path: drawnPaths.pellets, hue: "blue" },
  Desc_PetroleumCoke_C: { path: drawnPaths.pellets, hue: "mauve" },
  Desc_CompactedCoal_C: { path: drawnPaths.briquettes, hue: "olive" },
  Desc_Fabric_C: { path: getIconPath(rolledClothIcon), hue: "sand" },
  Desc_GenericBiomass_C: { path: getIconPath(threeLeavesIcon), hue: "grass" },
  Desc_Biofuel_C: { path: drawnPaths.briquettes, hue: "grass" },
  Desc_AlienProtein_C: { path: getIconPath(meatIcon), hue: "ruby" },
  Desc_AlienDNACapsule_C: { path: getIconPath(dna2Icon), hue: "plum" },
  Desc_QuartzCrystal_C: { path: getIconPath(emeraldIcon), hue: "pink" },
  Desc_Silica_C: { path: drawnPaths.powder, hue: "sky" },
  Desc_Gunpowder_C: { path: getIconPath(powderBagIcon), hue: "gray" },
  Desc_GunpowderMK2_C: { path: getIconPath(powderBagIcon), hue: "red" },
  Desc_CircuitBoard_C: { path: getIconPath(circuitryIcon), hue: "green" },
  Desc_CircuitBoardHighSpeed_C: { path: getIconPath(microchipIcon), hue: "amber" },
  Desc_HighSpeedConnector_C: { path: drawnPaths.connector, hue: "yellow" },
  Desc_Computer_C: { path: drawnPaths.computer, hue: "teal" },
  Desc_ComputerSuper_C: { path: drawnPaths.server, hue: "blue" },
  Desc_CrystalOscillator_C: { path: drawnPaths.oscillator, hue: "pink" },
  Desc_QuantumOscillator_C: { path: drawnPaths.oscillator, hue: "violet" },
  Desc_ModularFrameLightweight_C: { path: getIconPath(radioTowerIcon), hue: "orange" },
  Desc_TemporalProcessor_C: { path: getIconPath(cpuIcon), hue: "plum" },
  Desc_ElectromagneticControlRod_C: { path: drawnPaths.controlRod, hue: "teal" },
  Desc_UraniumCell_C: { path: drawnPaths.cell, hue: "lime" },
  Desc_PlutoniumCell_C: { path: drawnPaths.cell, hue: "cyan" },
  Desc_NuclearFuelRod_C: { path: drawnPaths.fuelRod, hue: "lime" },
  Desc_PlutoniumFuelRod_C: { path: drawnPaths.fuelRod, hue: "cyan" },
  Desc_FicsoniumFuelRod_C: { path: drawnPaths.fuelRod, hue: "pink" },
  Desc_NuclearWaste_C: { path: getIconPath(nuclearWasteIcon), hue: "lime" },
  Desc_PlutoniumWaste_C: { path: getIconPath(nuclearWasteIcon), hue: "cyan" },
  Desc_NonFissibleUranium_C: { path: drawnPaths.powder, hue: "jade" },
  Desc_PlutoniumPellet_C: { path: drawnPaths.pellets, hue: "cyan" },
  Desc_Ficsonium_C: { path: getIconPath(atomIcon), hue: "pink" },
  Desc_FicsiteMesh_C: { path: drawnPaths.trigon, hue: "yellow" },
  Desc_Diamond_C: { path: getIconPath(cutDiamondIcon), hue: "sky" },
  Desc_TimeCrystal_C: { path: getIconPath(sandsOfTimeIcon), hue: "pink" },
  Desc_DarkMatter_C: { path: getIconPath(crystalGrowthIcon), hue: "plum" },
  Desc_SingularityCell_C: { path: drawnPaths.singularity, hue: "violet" },
  Desc_SAMIngot_C: { path: drawnPaths.cube, hue: "violet" },
  Desc_SAMFluctuator_C: { path: getIconPath(teslaCoilIcon), hue: "violet" },
  Desc_CrystalShard_C: { path: drawnPaths.shard, hue: "amber" },
  Desc_AlienPowerFuel_C: { path: getIconPath(cubeforceIcon), hue: "crimson" },
  Desc_SpaceElevatorPart_1_C: { path: drawnPaths.smartPlate, hue: "amber" },
  Desc_SpaceElevatorPart_2_C: { path: drawnPaths.truss, hue: "orange" },
  Desc_SpaceElevatorPart_3_C: { path: drawnPaths.harness, hue: "red" },
  Desc_SpaceElevatorPart_4_C: { path: getIconPath(turbineIcon), hue: "tomato" },
  Desc_SpaceElevatorPart_5_C: { path: getIconPath(processorIcon), hue: "teal" },
  Desc_SpaceElevatorPart_6_C: { path: getIconPath(magnetIcon), hue: "indigo" },
  Desc_SpaceElevatorPart_7_C: { path: getIconPath(radarDishIcon), hue: "jade" },
  Desc_SpaceElevatorPart_8_C: { path: getIconPath(rocketIcon), hue: "orange" },
  Desc_SpaceElevatorPart_9_C: { path: getIconPath(unstableOrbIcon), hue: "amber" },
  Desc_SpaceElevatorPart_10_C: { path: getIconPath(moleculeIcon), hue: "green" },
  Desc_SpaceElevatorPart_11_C: { path: getIconPath(moebiusTriangleIcon), hue: "iris" },
  Desc_SpaceElevatorPart_12_C: { path: drawnPaths.server, hue: "crimson" },
};
