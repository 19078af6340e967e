import mapIcon from "@iconify-icons/material-symbols/map-outline-rounded";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PointGlyph } from "@/components/points/PointGlyph";
import { getPointKindLabel, getPointName } from "@/components/points/pointWording";
import { useGame } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { spacing, useIsShort } from "@/ui/theme";
import { ClaimControls } from "./ClaimControls";
import { useClaimActions } from "./useClaimActions";

interface ClaimSheetProps {
  point: MapPoint;
  isOpen: boolean;
  onClose: () => void;
  /** Adds a "Show on map" button. */
  onShowOnMap?: (point: MapPoint) => void;
}

export const ClaimSheet = memo(function ClaimSheet({ point, isOpen, onClose, onShowOnMap }: ClaimSheetProps) {
  const { t } = useTranslation("claims");
  const game = useGame();
  const { unclaimPoint } = useClaimActions();
  // In the title row, Yoga would give the title's width to buttons that grow.
  const actionStyle = !useIsShort() && styles.action;

  function handleUnclaim(): void {
    onClose();
    void unclaimPoint(point);
  }

  const actions = (
    <View style={styles.actions}>
      {onShowOnMap && (
        <Button icon={mapIcon} label={t("screen.showOnMap")} onPress={() => onShowOnMap(point)} style={actionStyle} />
      )}
      <Button variant="destructive" label={t("screen.unclaim")} onPress={handleUnclaim} style={actionStyle} />
    </View>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={getPointName(game, point)}
      eyebrow={getPointKindLabel(point)}
      leading={<PointGlyph point={point} />}
      actions={actions}
    >
      <ClaimControls key={point.id} point={point} />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
