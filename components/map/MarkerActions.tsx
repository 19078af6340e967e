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
import type { PointFilter } from "@/domain/map/nearestSearch";
import { Button, type ButtonProps } from "@/ui/Button";
import { spacing } from "@/ui/theme";
import { useIsCardNarrow } from "./cardBreakpoints";
import { useCollectAndMove } from "./useCollectAndMove";
import { useSetPlayerMarker } from "./useSetPlayerMarker";
import { useToggleCollected } from "./useToggleCollected";

interface MarkerActionsProps {
  point: MapPoint;
  /** The search that found `point`. */
  search?: { filter: PointFilter; onSkip: () => void };
}

function ActionButton({ icon, ...buttonProps }: Omit<ButtonProps, "size" | "style">): ReactElement {
  return <Button {...buttonProps} size="large" icon={useIsCardNarrow() ? undefined : icon} style={styles.button} />;
}

function ClaimButton({ point }: { point: MapPoint }): ReactElement {
  const { t } = useTranslation("map");
  const isClaimed = useWorldData((data) => data.claims.has(point.id));
  const { claimPoint } = useClaimActions();
  const [isEditing, setIsEditing] = useState(false);
  const claimLabel = t(point.type === "wellCore" ? "card.claimWell" : "card.claim");
  return (
    <>
      <ActionButton
        variant={isClaimed ? "raised" : "primary"}
        icon={isClaimed ? editIcon : flagIcon}
        label={isClaimed ? t("card.editClaim") : claimLabel}
        onPress={() => (isClaimed ? setIsEditing(true) : void claimPoint(point))}
      />
      <ClaimSheet point={point} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}

export function MarkerActions({ point, search }: MarkerActionsProps): ReactElement {
  const { t } = useTranslation("map");
  const setPlayerMarker = useSetPlayerMarker();
  const toggleCollected = useToggleCollected();
  const collectAndMove = useCollectAndMove();
  const claimablePoint = getClaimablePoint(useMapData(), point);
  const isCollected = useWorldData((data) => data.collected.has(point.id));
  // Collecting a result moves the player, and the search that is repeated from there passes over the point.
  const advancesSearch = !claimablePoint && !isCollected && search?.filter.isUncollectedOnly === true;

  return (
    <View style={styles.actions}>
      {claimablePoint ? (
        <ClaimButton point={claimablePoint} />
      ) : (
        <ActionButton
          variant={isCollected ? "raised" : "primary"}
          icon={isCollected ? undoIcon : checkIcon}
          label={isCollected ? t("card.uncollect") : t(advancesSearch ? "card.collectAndNext" : "card.collect")}
          onPress={() => (search && !isCollected ? collectAndMove(point) : void toggleCollected(point))}
        />
      )}
      {search ? (
        <ActionButton
          variant={isCollected ? "primary" : undefined}
          label={t(advancesSearch ? "card.skip" : "card.next")}
          onPress={search.onSkip}
        />
      ) : (
        <ActionButton icon={hereIcon} label={t("card.here")} onPress={() => setPlayerMarker(point)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
