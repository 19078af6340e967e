import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import { getPointName } from "@/components/points/pointWording";
import { useGame } from "@/context/world";
import { sortClaimedPoints, type ClaimedPoint } from "@/domain/map/claimTotals";
import type { ChoiceProps } from "@/ui/Choice";

const ALL_GROUPS = "all";
/** Fewer claims are quicker to scroll through than to filter. */
const MIN_FILTERED_CLAIM_COUNT = 12;

interface ClaimFilter {
  /** Sorted, and limited to the selected resource. */
  shownClaims: readonly ClaimedPoint[];
  /** Null when the list needs no filter. */
  choice: ChoiceProps<string> | null;
}

function getGroupId({ point }: ClaimedPoint): string {
  return point.resourceId ?? point.type;
}

export function useClaimFilter(claimedPoints: readonly ClaimedPoint[]): ClaimFilter {
  const { t } = useTranslation("claims");
  const game = useGame();
  const [selectedGroupId, setSelectedGroupId] = useState(ALL_GROUPS);

  // The tab is drawn first and the list in the next task; FlashList does not tolerate a deferred value.
  const [listedGroupId] = useDebounce(selectedGroupId, 0);
  const claims = useMemo(() => sortClaimedPoints(game, claimedPoints), [claimedPoints, game]);
  const pointsByGroupId = useMemo(() => new Map(claims.map((claim) => [getGroupId(claim), claim.point])), [claims]);
  const hasFilter = claims.length >= MIN_FILTERED_CLAIM_COUNT && pointsByGroupId.size > 1;
  // The last claim of the selected resource can be unclaimed.
  const resolveGroupId = (groupId: string): string =>
    hasFilter && pointsByGroupId.has(groupId) ? groupId : ALL_GROUPS;

  const shownGroupId = resolveGroupId(listedGroupId);
  const shownClaims = useMemo(
    () => (shownGroupId === ALL_GROUPS ? claims : claims.filter((claim) => getGroupId(claim) === shownGroupId)),
    [claims, shownGroupId],
  );
  if (!hasFilter) return { shownClaims, choice: null };

  const options = [
    { value: ALL_GROUPS, label: t("screen.filter.all") },
    ...Array.from(pointsByGroupId, ([groupId, point]) => ({ value: groupId, label: getPointName(game, point) })),
  ];
  const value = resolveGroupId(selectedGroupId);
  return { shownClaims, choice: { label: t("screen.filter.label"), options, value, onChange: setSelectedGroupId } };
}
