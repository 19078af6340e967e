import type { World } from "@/domain/world/rows";
import { i18n } from "@/locales/i18n";

export function getWorldName(world: World): string {
  return world.name ?? i18n.t("settings:worlds.defaultName");
}
