import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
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

  return useMemo(() => {
    const claims = sortClaimedPoints(game, claimedPoints);
    const pointsByGroupId = new Map(claims.map((claim) => [getGroupId(claim), claim.point]));
    if (claims.length < MIN_FILTERED_CLAIM_COUNT || pointsByGroupId.size === 1) {
      return { shownClaims: claims, choice: null };
    }
    // The last claim of the selected resource can be unclaimed.
    const value = pointsByGroupId.has(selectedGroupId) ? selectedGroupId : ALL_GROUPS;
    const options = [
      { value: ALL_GROUPS, label: t("screen.filter.all") },
      ...Array.from(pointsByGroupId, ([groupId, point]) => ({ value: groupId, label: getPointName(game, point) })),
    ];
    return {
      shownClaims: value === ALL_GROUPS ? claims : claims.filter((claim) => getGroupId(claim) === value),
      choice: { label: t("screen.filter.label"), options, value, onChange: setSelectedGroupId },
    };
  }, [claimedPoints, game, selectedGroupId, t]);
}
