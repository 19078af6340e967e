import fitIcon from "@iconify-icons/material-symbols/fit-screen-outline-rounded";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Point2D } from "@/domain/map/mapBounds";
import { IconButton } from "@/ui/IconButton";
import { createThemedStyles, floatingShadow, radii, spacing } from "@/ui/theme";
import { getContentBounds } from "./mapCamera";
import { MapCanvas, type MapCanvasHandle, type MapCanvasProps } from "./MapCanvas";
import { useSetPlayerMarker } from "./useSetPlayerMarker";

const INSETS = { top: spacing.sm, right: spacing.sm, bottom: 0, left: 0 };

interface FittedMapProps extends Omit<MapCanvasProps, "ref" | "insets" | "initialView" | "onLongPress"> {
  /** The camera moves to show these whenever their bounding box or the map's height changes. */
  fitPositions: readonly Point2D[];
}

/** A map in a card, for a screen that shows one result on it. A long-press sets the player marker. */
export function FittedMap({ fitPositions, ...canvasProps }: FittedMapProps): ReactElement {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const setPlayerMarker = useSetPlayerMarker();
  const [height, setHeight] = useState(0);

  const bounds = getContentBounds(fitPositions);
  const fitCamera = useEffectEvent(() => canvasRef.current?.fitPoints(fitPositions));
  useEffect(() => fitCamera(), [bounds.x, bounds.y, bounds.width, bounds.height, height]);

  return (
    <View style={styles.card} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <MapCanvas
        {...canvasProps}
        ref={canvasRef}
        insets={INSETS}
        initialView={fitPositions.length > 0 ? { fit: fitPositions } : null}
        onLongPress={setPlayerMarker}
      />
      {fitPositions.length > 0 && (
        <IconButton
          icon={fitIcon}
          label={t("recentre")}
          onPress={() => canvasRef.current?.fitPoints(fitPositions)}
          style={styles.fitButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, overflow: "hidden", borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
  fitButton: { position: "absolute", top: spacing.sm, right: spacing.sm, ...floatingShadow },
}));
