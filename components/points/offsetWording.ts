import type { CompassDirection, Offset } from "@/domain/map/geometry";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { i18n } from "@/locales/i18n";

const METRES_PER_KILOMETRE = 1000;

/** Separates the figure from its unit, for layouts that size them differently. */
export function formatDistanceParts(distanceM: number): { value: string; unit: string } {
  return Math.round(distanceM) < METRES_PER_KILOMETRE
    ? { value: formatNumber(distanceM, 0), unit: i18n.t("points:distance.metres") }
    : { value: formatNumber(distanceM / METRES_PER_KILOMETRE, 1), unit: i18n.t("points:distance.kilometres") };
}

/** "529 m" or "1.2 km". */
export function formatDistance(distanceM: number): string {
  const { value, unit } = formatDistanceParts(distanceM);
  return `${value} ${unit}`;
}

/** "north-west". */
export function getDirectionLabel(direction: CompassDirection): string {
  return i18n.t(`points:direction.${direction}`);
}

/** "529 m north-west", or "Right here" for a distance that rounds to zero and so has no direction. */
export function formatOffset({ distanceM, direction }: Offset): string {
  if (Math.round(distanceM) === 0) return i18n.t("points:offset.here");
  return i18n.t("points:offset.away", { distance: formatDistance(distanceM), direction: getDirectionLabel(direction) });
}

/** "12 m up", "12 m down" or "Same height". */
export function formatHeightDifference(heightDifferenceM: number): string {
  const height = Math.round(Math.abs(heightDifferenceM));
  if (height === 0) return i18n.t("points:offset.level");
  return i18n.t(`points:offset.${heightDifferenceM > 0 ? "above" : "below"}`, { height });
}
