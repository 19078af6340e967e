import { formatDistanceParts } from "@/components/claims/offsetWording";
import { formatPercent } from "@/components/claims/pointWording";
import { DEFAULT_CLOCK_PCT, PURITIES } from "@/domain/game/constants";
import type { Site, SiteNode } from "@/domain/sites/siteSelection";
import { i18n } from "@/locales/i18n";

/** "4 nodes within 120 m". */
export function getSiteSizeLabel({ nodes, radiusM }: Site): string {
  if (nodes.length === 1) return i18n.t("sites:singleNode");
  return i18n.t("sites:nodeCount", { count: nodes.length, ...formatDistanceParts(radiusM) });
}

/** "2 pure, 1 normal" or "1 well at 150%", for the nodes of one resource. */
export function getNodeKindsLabel(nodes: readonly SiteNode[]): string {
  const kinds = PURITIES.toReversed().flatMap((purity) => {
    const count = nodes.filter(({ point }) => point.purity === purity).length;
    return count > 0 ? [i18n.t(`sites:nodeKind.${purity}`, { count })] : [];
  });
  const wellCount = nodes.filter(({ point }) => point.type === "wellCore").length;
  if (wellCount > 0) kinds.push(i18n.t("sites:wellCount", { count: wellCount }));
  const clockPct = nodes[0]?.settings.clockPct ?? DEFAULT_CLOCK_PCT;
  if (clockPct === DEFAULT_CLOCK_PCT) return kinds.join(", ");
  return i18n.t("sites:overclocked", { nodes: kinds.join(", "), clock: formatPercent(clockPct) });
}
