import { getRequirementsLabel } from "@/components/game/gameWording";
import { getItem, getMachine } from "@/domain/game/lookups";
import type { GameData, UnlockRequirements } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import type { Blocker, PlanFailure, SolvedPlan } from "@/domain/planner/planResult";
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

function getBlockerWording(
  game: GameData,
  { itemId, missingUnlocks }: Blocker,
  targetItemIds: readonly string[],
): FailureWording {
  const unlockMessage = getUnlockMessage(game, missingUnlocks);
  const dependentIds = targetItemIds.filter((targetItemId) => targetItemId !== itemId);
  const dependents = { count: dependentIds.length, targets: joinItemNames(game, dependentIds) };
  return {
    title: i18n.t("editor:failure.noUnlockedRecipe", { item: getItem(game, itemId).name }),
    message: dependents.count > 0 ? i18n.t("editor:failure.neededBy", { ...dependents, unlockMessage }) : unlockMessage,
  };
}

/** One entry for each locked item of a batch, however many of its targets need that item. */
export function describeBlockers(game: GameData, { batch }: Pick<SolvedPlan, "batch">): (Blocker & FailureWording)[] {
  const blockers = batch?.blockers ?? [];
  return [...new Map(blockers.map((blocker) => [blocker.itemId, blocker])).values()].map((blocker) => {
    const targetItemIds = blockers
      .filter(({ itemId }) => itemId === blocker.itemId)
      .map(({ targetItemId }) => targetItemId);
    return { ...blocker, ...getBlockerWording(game, blocker, targetItemIds) };
  });
}

export function getFailureWording(game: GameData, failure: PlanFailure): FailureWording {
  switch (failure.status) {
    case "noUnlockedRecipe":
      return getBlockerWording(game, failure, [failure.targetItemId]);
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
