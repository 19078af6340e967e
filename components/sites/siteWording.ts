import { formatPercent } from "@/components/claims/claimWording";
import { formatDistanceParts } from "@/components/points/offsetWording";
import { formatPurityCounts, getPointKindLabel } from "@/components/points/pointWording";
import { DEFAULT_CLOCK_PCT } from "@/domain/game/constants";
import type { Site, SiteNode } from "@/domain/sites/siteSelection";
import { i18n } from "@/locales/i18n";

/** "4 nodes within 120 m", or "Pure node" for a single one. */
export function getSiteSizeLabel({ nodes, radiusM }: Site): string {
  const [onlyNode] = nodes.length === 1 ? nodes : [];
  if (onlyNode) return getPointKindLabel(onlyNode.point);
  return i18n.t("sites:nodeCount", { count: nodes.length, ...formatDistanceParts(radiusM) });
}

/** "1 normal, 2 pure" or "1 well at 150%", for the nodes of one resource. */
export function getNodeKindsLabel(nodes: readonly SiteNode[]): string {
  const points = nodes.map(({ point }) => point);
  const wellCount = points.filter(({ type }) => type === "wellCore").length;
  const kinds = [formatPurityCounts(points), wellCount > 0 && i18n.t("sites:wellCount", { count: wellCount })]
    .filter(Boolean)
    .join(", ");
  const clockPct = nodes[0]?.settings.clockPct ?? DEFAULT_CLOCK_PCT;
  if (clockPct === DEFAULT_CLOCK_PCT) return kinds;
  return i18n.t("sites:overclocked", { nodes: kinds, clock: formatPercent(clockPct) });
}
