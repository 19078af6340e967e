import { formatItemAmount, getRequirementsLabel } from "@/components/game/gameWording";
import { getCraftsPerMin } from "@/domain/game/formulas";
import type { GameData, ItemAmount, Unlockable } from "@/domain/game/types";
import { scaleAmounts } from "@/domain/planner/amounts";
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

interface AlternateLabels {
  /** Null for an alternate with recipes, whose rates are shown in its place. */
  rewardsLabel: string | null;
  requirementsLabel: string | null;
  /** The rates and both labels, for screen readers. */
  description: string;
}

export function getAlternateLabels(game: GameData, alternate: Unlockable): AlternateLabels {
  const { recipes } = getRewards(game, alternate.id);
  const rateLabels = recipes.map((recipe) => {
    const formatRates = (amounts: readonly ItemAmount[]): string =>
      scaleAmounts(amounts, getCraftsPerMin(recipe))
        .map((rate) => formatItemAmount(game, rate, true))
        .join(", ");
    return [formatRates(recipe.inputs), i18n.t("game:makes"), formatRates(recipe.outputs)].join(" ");
  });
  const rewardsLabel = recipes.length === 0 ? getRewardsLabel(game, alternate) : null;
  const requirementsLabel =
    alternate.requires.length > 0
      ? i18n.t("progress:requires", { requirements: getRequirementsLabel(game, alternate.requires) })
      : null;
  const description = [...rateLabels, rewardsLabel, requirementsLabel].filter(Boolean).join(". ");
  return { rewardsLabel, requirementsLabel, description };
}
