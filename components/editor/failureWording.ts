import { dequal } from "dequal/lite";
import { getRequirementsLabel } from "@/components/game/gameWording";
import { getItem, getMachine } from "@/domain/game/lookups";
import type { GameData, UnlockRequirements } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import type { Blocker, PlanFailure, SolvedPlan } from "@/domain/planner/planResult";
import { i18n } from "@/locales/i18n";
import { joinItemNames } from "./joinNames";

export interface FailureWording {
  title: string;
  message: string;
}

function getUnlockMessage(game: GameData, missingUnlocks: UnlockRequirements, count = 1): string {
  if (missingUnlocks.length === 0) return i18n.t("editor:failure.noMachine", { count });
  return i18n.t("editor:failure.unlockedBy", { count, unlocks: getRequirementsLabel(game, missingUnlocks) });
}

function getBlockerWording(game: GameData, { itemId, targetItemId, missingUnlocks }: Blocker): FailureWording {
  const unlockMessage = getUnlockMessage(game, missingUnlocks);
  return {
    title: i18n.t("editor:failure.noUnlockedRecipe", { item: getItem(game, itemId).name }),
    message:
      targetItemId === itemId
        ? unlockMessage
        : i18n.t("editor:failure.neededBy", { target: getItem(game, targetItemId).name, unlockMessage }),
  };
}

/** One entry for each unlock that a batch lacks, however many of its items wait for that unlock. */
export function describeBlockers(
  game: GameData,
  { batch }: Pick<SolvedPlan, "batch">,
): (FailureWording & Pick<Blocker, "missingUnlocks">)[] {
  const blockers = batch?.blockers ?? [];
  const requirements = new Map(blockers.map(({ missingUnlocks }) => [JSON.stringify(missingUnlocks), missingUnlocks]));
  return [...requirements.values()].map((missingUnlocks) => {
    const group = blockers.filter((blocker) => dequal(blocker.missingUnlocks, missingUnlocks));
    const itemIds = [...new Set(group.map(({ itemId }) => itemId))];
    const targetItemIds = group.map(({ targetItemId }) => targetItemId);
    return {
      missingUnlocks,
      title: i18n.t("editor:failure.noUnlockedRecipe", { item: joinItemNames(game, itemIds) }),
      message: i18n.t(dequal(itemIds, targetItemIds) ? "editor:failure.restPlanned" : "editor:failure.leftOut", {
        unlockMessage: getUnlockMessage(game, missingUnlocks, itemIds.length),
        targets: joinItemNames(game, targetItemIds),
      }),
    };
  });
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
