import { PURITIES } from "@/domain/game/constants";
import type { MapPoint } from "@/domain/game/types";
import { i18n } from "@/locales/i18n";

/** "2 impure, 5 pure". */
export function formatPurityCounts(points: readonly MapPoint[]): string {
  return PURITIES.map((purity) => ({ purity, count: points.filter((point) => point.purity === purity).length }))
    .filter(({ count }) => count > 0)
    .map(({ purity, count }) => i18n.t(`map:purityCount.${purity}`, { count }))
    .join(", ");
}
