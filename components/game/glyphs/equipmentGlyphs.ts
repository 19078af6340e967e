import baseballBatIcon from "@iconify-icons/game-icons/baseball-bat";
import bulletsIcon from "@iconify-icons/game-icons/bullets";
import chainsawIcon from "@iconify-icons/game-icons/chainsaw";
import clusterBombIcon from "@iconify-icons/game-icons/cluster-bomb";
import deliveryDroneIcon from "@iconify-icons/game-icons/delivery-drone";
import drillIcon from "@iconify-icons/game-icons/drill";
import dynamiteIcon from "@iconify-icons/game-icons/dynamite";
import electricIcon from "@iconify-icons/game-icons/electric";
import firstAidKitIcon from "@iconify-icons/game-icons/first-aid-kit";
import gasMaskIcon from "@iconify-icons/game-icons/gas-mask";
import hazmatSuitIcon from "@iconify-icons/game-icons/hazmat-suit";
import jetpackIcon from "@iconify-icons/game-icons/jetpack";
import mineWagonIcon from "@iconify-icons/game-icons/mine-wagon";
import mushroomCloudIcon from "@iconify-icons/game-icons/mushroom-cloud";
import parachuteIcon from "@iconify-icons/game-icons/parachute";
import radarSweepIcon from "@iconify-icons/game-icons/radar-sweep";
import rayGunIcon from "@iconify-icons/game-icons/ray-gun";
import ropewayIcon from "@iconify-icons/game-icons/ropeway";
import runningShoeIcon from "@iconify-icons/game-icons/running-shoe";
import smokeBombIcon from "@iconify-icons/game-icons/smoke-bomb";
import steyrAugIcon from "@iconify-icons/game-icons/steyr-aug";
import stunGrenadeIcon from "@iconify-icons/game-icons/stun-grenade";
import walkieTalkieIcon from "@iconify-icons/game-icons/walkie-talkie";
import { drawnPaths } from "./drawnPaths";
import { getIconPath, type GlyphTable } from "./glyphDefinition";

/** Equipment and ammunition. */
export const equipmentGlyphs: GlyphTable = {
  BP_EquipmentDescriptorJumpingStilts_C: { path: getIconPath(runningShoeIcon), hue: "orange" },
  Desc_Chainsaw_C: { path: getIconPath(chainsawIcon), hue: "orange" },
  Desc_GolfCart_C: { path: getIconPath(mineWagonIcon), hue: "orange" },
  Desc_GolfCartGold_C: { path: getIconPath(mineWagonIcon), hue: "yellow" },
  Desc_Filter_C: { path: drawnPaths.filter, hue: "grass" },
  Desc_HazmatFilter_C: { path: drawnPaths.filter, hue: "amber" },
  BP_EquipmentDescriptorGasmask_C: { path: getIconPath(gasMaskIcon), hue: "grass" },
  BP_EquipmentDescriptorHazmatSuit_C: { path: getIconPath(hazmatSuitIcon), hue: "amber" },
  BP_EquipmentDescriptorHoverPack_C: { path: getIconPath(deliveryDroneIcon), hue: "cyan" },
  BP_EquipmentDescriptorJetPack_C: { path: getIconPath(jetpackIcon), hue: "orange" },
  Desc_Medkit_C: { path: getIconPath(firstAidKitIcon), hue: "red" },
  BP_EquipmentDescriptorObjectScanner_C: { path: getIconPath(radarSweepIcon), hue: "green" },
  Desc_Parachute_C: { path: getIconPath(parachuteIcon), hue: "tomato" },
  BP_ItemDescriptorPortableMiner_C: { path: getIconPath(drillIcon), hue: "orange" },
  BP_EqDescZipLine_C: { path: getIconPath(ropewayIcon), hue: "yellow" },
  BP_EquipmentDescriptorStunSpear_C: { path: getIconPath(baseballBatIcon), hue: "blue" },
  BP_EquipmentDescriptorShockShank_C: { path: getIconPath(electricIcon), hue: "blue" },
  Desc_RebarGunProjectile_C: { path: getIconPath(rayGunIcon), hue: "slate" },
  Desc_SpikedRebar_C: { path: drawnPaths.rebar, hue: "slate" },
  Desc_Rebar_Explosive_C: { path: drawnPaths.rebar, hue: "red" },
  Desc_Rebar_Spreadshot_C: { path: drawnPaths.rebar, hue: "pink" },
  Desc_Rebar_Stunshot_C: { path: drawnPaths.rebar, hue: "blue" },
  BP_EquipmentDescriptorRifle_C: { path: getIconPath(steyrAugIcon), hue: "slate" },
  Desc_CartridgeStandard_C: { path: getIconPath(bulletsIcon), hue: "amber" },
  Desc_CartridgeSmartProjectile_C: { path: getIconPath(bulletsIcon), hue: "cyan" },
  Desc_CartridgeChaos_C: { path: getIconPath(bulletsIcon), hue: "red" },
  Desc_NobeliskExplosive_C: { path: getIconPath(dynamiteIcon), hue: "red" },
  Desc_NobeliskCluster_C: { path: getIconPath(clusterBombIcon), hue: "orange" },
  Desc_NobeliskGas_C: { path: getIconPath(smokeBombIcon), hue: "grass" },
  Desc_NobeliskShockwave_C: { path: getIconPath(stunGrenadeIcon), hue: "blue" },
  Desc_NobeliskNuke_C: { path: getIconPath(mushroomCloudIcon), hue: "lime" },
  BP_EquipmentDescriptorNobeliskDetonator_C: { path: getIconPath(walkieTalkieIcon), hue: "red" },
};
