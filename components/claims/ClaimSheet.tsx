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
import { spacing } from "@/ui/theme";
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

  function handleUnclaim(): void {
    onClose();
    void unclaimPoint(point);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={getPointName(game, point)}
      eyebrow={getPointKindLabel(point)}
      leading={<PointGlyph point={point} />}
    >
      <ClaimControls key={point.id} point={point} />
      <View style={styles.actions}>
        {onShowOnMap && (
          <Button
            icon={mapIcon}
            label={t("screen.showOnMap")}
            onPress={() => onShowOnMap(point)}
            style={styles.action}
          />
        )}
        <Button variant="destructive" label={t("screen.unclaim")} onPress={handleUnclaim} style={styles.action} />
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
