import { useCallback, useMemo, type ReactElement } from "react";
import { FittedMap } from "@/components/map/FittedMap";
import type { MapPoint } from "@/domain/game/types";
import type { ClaimedPoint } from "@/domain/map/claimTotals";

interface ClaimMapProps {
  claims: readonly ClaimedPoint[];
  onPointPress: (point: MapPoint) => void;
}

export function ClaimMap({ claims, onPointPress }: ClaimMapProps): ReactElement {
  const points = useMemo(() => claims.map(({ point }) => point), [claims]);
  const handlePointPress = useCallback((point: MapPoint | null) => point && onPointPress(point), [onPointPress]);
  return <FittedMap testID="claim-map" points={points} fitPositions={points} onPointPress={handlePointPress} />;
}
