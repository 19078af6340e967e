import type { GameData, Unlockable } from "@/domain/game/types";
import { getRewards } from "@/domain/progress/rewards";
import { i18n } from "@/locales/i18n";

const MAX_LISTED_REWARDS = 4;
const FEATURE_NAMES = ["overclocking", "somersloopAmplification"] as const;

/** "Unlocks Foundry, Steel Ingot and 2 more"; null if the game data lists nothing for `unlockable`. */
export function getRewardsLabel(game: GameData, { id, inventorySlots }: Unlockable): string | null {
  const features = FEATURE_NAMES.filter((feature) => game.features[feature].unlockedBy.includes(id));
  const rewards = [
    ...features.map((feature) => i18n.t(`progress:features.${feature}`)),
    ...getRewards(game, id).names,
    ...(inventorySlots ? [i18n.t("progress:inventorySlots", { count: inventorySlots })] : []),
  ];
  if (rewards.length === 0) return null;
  if (rewards.length <= MAX_LISTED_REWARDS + 1) return i18n.t("progress:unlocks", { names: rewards.join(", ") });
  const names = rewards.slice(0, MAX_LISTED_REWARDS).join(", ");
  return i18n.t("progress:unlocksMore", { names, count: rewards.length - MAX_LISTED_REWARDS });
}
