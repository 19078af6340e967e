import { getPointKindLabel, getPointName } from "@/components/points/pointWording";
import { getItem, getUnlockable } from "@/domain/game/lookups";
import type { GameData, MapData, MapPoint, Unlockable } from "@/domain/game/types";
import { isCollectible } from "@/domain/map/collected";
import { getRegionAt } from "@/domain/map/terrain";
import { formatNumber } from "@/domain/numbers/formatNumber";
import type { ImportSummary } from "@/domain/save-import/importSummary";
import { i18n } from "@/locales/i18n";

/** One line of an expanded row. */
export interface DetailLine {
  heading: string;
  labels: string[];
}

interface MarkName {
  heading: string;
  name: string;
}

function getUnlockableName(game: GameData, { name, tier, treeId, phase }: Unlockable): MarkName {
  if (tier !== undefined) return { heading: i18n.t("game:unlockSource.milestone", { tier }), name };
  if (phase !== undefined) return { heading: i18n.t("game:unlockSource.elevatorPhase", { phase }), name };
  const tree = game.researchTrees.find(({ id }) => id === treeId);
  return { heading: tree?.name ?? i18n.t("game:unlockSource.alternate"), name };
}

/** Map points have no names of their own, so they are named by what and where they are. */
function getPointMarkName(game: GameData, point: MapPoint): MarkName {
  const region = getRegionAt(point).name;
  return {
    heading: getPointName(game, point),
    name: isCollectible(point)
      ? region
      : i18n.t("saveImport:changes.claim", { kind: getPointKindLabel(point), region }),
  };
}

/** Points with the same key have the same name. */
function getPointNameKey(point: MapPoint): string {
  return [point.type, point.resourceId, point.slugColour, point.purity, getRegionAt(point).id].join();
}

/** Lists unlockables or map points under their headings. Equal names are counted, which keeps 1,242 slugs short. */
export function describeMarks(game: GameData, mapData: MapData, ids: readonly string[]): DetailLine[] {
  const namesByKey = new Map<string, MarkName>();
  function getMarkName(id: string): MarkName {
    const point = mapData.pointsById.get(id);
    if (!point) return getUnlockableName(game, getUnlockable(game, id));
    const key = getPointNameKey(point);
    const markName = namesByKey.get(key) ?? getPointMarkName(game, point);
    namesByKey.set(key, markName);
    return markName;
  }

  const countsByHeading = new Map<string, Map<string, number>>();
  for (const { heading, name } of ids.map(getMarkName)) {
    const counts = countsByHeading.get(heading) ?? new Map<string, number>();
    countsByHeading.set(heading, counts.set(name, (counts.get(name) ?? 0) + 1));
  }
  return Array.from(countsByHeading, ([heading, counts]) => ({
    heading,
    labels: [...counts]
      .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
      .map(([name, count]) => (count > 1 ? i18n.t("saveImport:changes.repeatedName", { name, count }) : name)),
  }));
}

export function describeDeliveries(game: GameData, deliveries: ImportSummary["deliveries"]): DetailLine[] {
  return deliveries.map(({ phaseId, key, before, after }) => ({
    heading: `${getUnlockableName(game, getUnlockable(game, phaseId)).heading} · ${getItem(game, key).name}`,
    labels: [i18n.t("saveImport:changes.valueChange", { before: formatNumber(before), after: formatNumber(after) })],
  }));
}

export function describeMultipliers(multipliers: ImportSummary["multipliers"]): DetailLine[] {
  const formatMultiplier = (value: number): string =>
    i18n.t("saveImport:changes.multiplier", { value: formatNumber(value) });
  return multipliers.map(({ key, before, after }) => ({
    heading: i18n.t(`settings:worldSettings.${key}.title`),
    labels: [
      i18n.t("saveImport:changes.valueChange", {
        before: formatMultiplier(before),
        after: formatMultiplier(after),
      }),
    ],
  }));
}
