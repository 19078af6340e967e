import addIcon from "@iconify-icons/material-symbols/add-rounded";
import locationIcon from "@iconify-icons/material-symbols/my-location-outline-rounded";
import removeIcon from "@iconify-icons/material-symbols/remove-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/ui/IconButton";
import { createThemedStyles, floatingShadow, radii, spacing } from "@/ui/theme";

interface MapButtonsProps {
  onZoomIn: () => void;
  onZoomOut: () => void;
  onShowPlayer?: () => void;
}

export function MapButtons({ onZoomIn, onZoomOut, onShowPlayer }: MapButtonsProps): ReactElement {
  const { t } = useTranslation("map");
  const styles = useStyles();
  return (
    <View style={styles.column}>
      {onShowPlayer && (
        <IconButton icon={locationIcon} label={t("showPlayer")} onPress={onShowPlayer} style={floatingShadow} />
      )}
      <View style={styles.zoomGroup}>
        <IconButton icon={addIcon} label={t("canvas.zoomIn")} onPress={onZoomIn} />
        <IconButton icon={removeIcon} label={t("canvas.zoomOut")} onPress={onZoomOut} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { gap: spacing.sm, pointerEvents: "box-none" },
  zoomGroup: { borderRadius: radii.pill, backgroundColor: colors.control, ...floatingShadow },
}));
