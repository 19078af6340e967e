import addIcon from "@iconify-icons/material-symbols/add-rounded";
import locationIcon from "@iconify-icons/material-symbols/my-location-outline-rounded";
import removeIcon from "@iconify-icons/material-symbols/remove-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/ui/IconButton";
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from "@/ui/theme";

export interface MapButtonActions {
  onZoomIn: () => void;
  onZoomOut: () => void;
  onShowPlayer?: () => void;
}

interface MapButtonsProps extends MapButtonActions {
  /** Shows only the zoom buttons, in a row, to cover less of the map above a card. */
  isCompact: boolean;
}

export const MAP_BUTTONS_HEIGHT = 3 * sizes.touchTarget + spacing.sm;

export function MapButtons({ onZoomIn, onZoomOut, onShowPlayer, isCompact }: MapButtonsProps): ReactElement {
  const { t } = useTranslation("map");
  const styles = useStyles();
  return (
    <View style={styles.column}>
      {onShowPlayer && !isCompact && (
        <IconButton icon={locationIcon} label={t("showPlayer")} onPress={onShowPlayer} style={floatingShadow} />
      )}
      <View style={[styles.zoomGroup, isCompact && styles.row]}>
        <IconButton icon={addIcon} label={t("canvas.zoomIn")} onPress={onZoomIn} />
        <IconButton icon={removeIcon} label={t("canvas.zoomOut")} onPress={onZoomOut} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { gap: spacing.sm, pointerEvents: "box-none" },
  row: { flexDirection: "row-reverse" },
  zoomGroup: { borderRadius: radii.pill, backgroundColor: colors.control, ...floatingShadow },
}));
