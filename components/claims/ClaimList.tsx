import { FlashList } from "@shopify/flash-list";
import { useCallback, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { MapPoint } from "@/domain/game/types";
import type { ClaimedPoint } from "@/domain/map/claimTotals";
import { FLASH_LIST_DEFAULTS, useIncrementalItems } from "@/ui/IncrementalList";
import { ClaimCard } from "./ClaimCard";
import { NoClaims } from "./NoClaims";

const BATCH_SIZE = 3;
/** A change of the filter renders every card within this distance of the viewport at once. */
const DRAW_DISTANCE = 130;

interface ClaimListProps {
  claims: readonly ClaimedPoint[];
  header: ReactElement;
  contentStyle: StyleProp<ViewStyle>;
  onPointPress: (point: MapPoint) => void;
}

export function ClaimList({ claims, header, contentStyle, onPointPress }: ClaimListProps): ReactElement {
  const renderClaim = useCallback(
    ({ item }: { item: ClaimedPoint }) => <ClaimCard point={item.point} claim={item.claim} onPress={onPointPress} />,
    [onPointPress],
  );
  return (
    <FlashList
      data={useIncrementalItems(claims, BATCH_SIZE)}
      {...FLASH_LIST_DEFAULTS}
      keyExtractor={({ point }) => point.id}
      renderItem={renderClaim}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={contentStyle}
      ListEmptyComponent={NoClaims}
      ListHeaderComponent={header}
    />
  );
}
