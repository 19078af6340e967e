import checkIcon from "@iconify-icons/material-symbols/check-rounded";
import flagIcon from "@iconify-icons/material-symbols/flag-outline-rounded";
import hereIcon from "@iconify-icons/material-symbols/person-pin-circle-outline-rounded";
import editIcon from "@iconify-icons/material-symbols/tune-rounded";
import undoIcon from "@iconify-icons/material-symbols/undo-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ClaimSheet } from "@/components/claims/ClaimSheet";
import { useClaimActions } from "@/components/claims/useClaimActions";
import { useMapData, useWorldData } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getClaimablePoint } from "@/domain/map/claims";
import { Button } from "@/ui/Button";
import { spacing } from "@/ui/theme";
import { useCollectAndMove } from "./useCollectAndMove";
import { useSetPlayerMarker } from "./useSetPlayerMarker";
import { useToggleCollected } from "./useToggleCollected";

export interface MarkerActionsProps {
  point: MapPoint;
  /** Set when `point` is a search result. */
  onFindNext?: () => void;
}

function ClaimButton({ point }: { point: MapPoint }): ReactElement {
  const { t } = useTranslation("map");
  const isClaimed = useWorldData((data) => data.claims.has(point.id));
  const { claimPoint } = useClaimActions();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Button
        size="large"
        variant={isClaimed ? "raised" : "primary"}
        icon={isClaimed ? editIcon : flagIcon}
        label={t(isClaimed ? "card.editClaim" : point.type === "wellCore" ? "card.claimWell" : "card.claim")}
        onPress={() => (isClaimed ? setIsEditing(true) : void claimPoint(point))}
        style={styles.button}
      />
      <ClaimSheet point={point} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}

/** A search result also moves the player, so that the next search starts from it. */
function CollectButton({ point, isSearchResult }: { point: MapPoint; isSearchResult: boolean }): ReactElement {
  const { t } = useTranslation("map");
  const isCollected = useWorldData((data) => data.collected.has(point.id));
  const toggleCollected = useToggleCollected();
  const collectAndMove = useCollectAndMove();
  return (
    <Button
      size="large"
      variant={isCollected ? "raised" : "primary"}
      icon={isCollected ? undoIcon : checkIcon}
      label={t(isCollected ? "card.uncollect" : "card.collect")}
      onPress={() => (isSearchResult && !isCollected ? collectAndMove(point) : void toggleCollected(point))}
      style={styles.button}
    />
  );
}

export function MarkerActions({ point, onFindNext }: MarkerActionsProps): ReactElement {
  const { t } = useTranslation("map");
  const setPlayerMarker = useSetPlayerMarker();
  const claimablePoint = getClaimablePoint(useMapData(), point);
  const isCollected = useWorldData((data) => data.collected.has(point.id));
  return (
    <View style={styles.actions}>
      {claimablePoint ? (
        <ClaimButton point={claimablePoint} />
      ) : (
        <CollectButton point={point} isSearchResult={onFindNext !== undefined} />
      )}
      {onFindNext ? (
        <Button
          size="large"
          variant={isCollected ? "primary" : undefined}
          label={t("card.next")}
          onPress={onFindNext}
          style={styles.button}
        />
      ) : (
        <Button
          size="large"
          icon={hereIcon}
          label={t("card.here")}
          onPress={() => setPlayerMarker(point)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
