import { getRequirementsLabel } from "@/components/game/gameWording";
import { getItem, getMachine } from "@/domain/game/lookups";
import type { GameData, UnlockRequirements } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import type { Blocker, PlanFailure } from "@/domain/planner/planResult";
import { i18n } from "@/locales/i18n";

export interface FailureWording {
  title: string;
  message: string;
}

export function joinNames(names: readonly string[]): string {
  const last = names.at(-1) ?? "";
  return names.length > 1 ? i18n.t("editor:nameList", { others: names.slice(0, -1).join(", "), last }) : last;
}

export function joinItemNames(game: GameData, itemIds: readonly string[]): string {
  return joinNames(itemIds.map((itemId) => getItem(game, itemId).name));
}

function getUnlockMessage(game: GameData, missingUnlocks: UnlockRequirements): string {
  if (missingUnlocks.length === 0) return i18n.t("editor:failure.noMachine");
  return i18n.t("editor:failure.unlockedBy", { unlocks: getRequirementsLabel(game, missingUnlocks) });
}

export function getBlockerWording(game: GameData, { itemId, targetItemId, missingUnlocks }: Blocker): FailureWording {
  const unlockMessage = getUnlockMessage(game, missingUnlocks);
  const target = getItem(game, targetItemId).name;
  return {
    title: i18n.t("editor:failure.noUnlockedRecipe", { item: getItem(game, itemId).name }),
    message: itemId === targetItemId ? unlockMessage : i18n.t("editor:failure.neededBy", { target, unlockMessage }),
  };
}

export function getFailureWording(game: GameData, failure: PlanFailure): FailureWording {
  switch (failure.status) {
    case "noUnlockedRecipe":
      return getBlockerWording(game, failure);
    case "lockedGenerator":
      return {
        title: i18n.t("editor:failure.lockedGenerator", { generator: getMachine(game, failure.generatorId).name }),
        message: getUnlockMessage(game, failure.missingUnlocks),
      };
    case "insufficientSupply":
      return {
        title: i18n.t("editor:failure.insufficientSupply.title", { item: getItem(game, failure.itemId).name }),
        message: i18n.t("editor:failure.insufficientSupply.message"),
      };
    case "unbalancedLoop":
    case "missingInputs": {
      const items = joinItemNames(game, failure.itemIds);
      return {
        title: i18n.t(`editor:failure.${failure.status}.title`, { items }),
        message: i18n.t(`editor:failure.${failure.status}.message`, { items }),
      };
    }
    case "negativeNetPower":
      return {
        title: i18n.t("editor:failure.negativeNetPower.title"),
        message: i18n.t("editor:failure.negativeNetPower.message", { ratio: formatNumber(failure.drawRatio) }),
      };
    case "empty":
    case "unlimited":
      return {
        title: i18n.t(`editor:failure.${failure.status}.title`),
        message: i18n.t(`editor:failure.${failure.status}.message`),
      };
  }
}
