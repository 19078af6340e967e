import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import type { DerivedValue } from "react-native-reanimated";
import { layOutLabels } from "@/domain/map/labelLayout";
import type { Point2D } from "@/domain/map/mapBounds";
import type { MarkerLayout } from "@/domain/map/markerLayout";
import { fontFamilies } from "@/ui/theme";
import { MapAnchor } from "./MapAnchor";
import { useMapPalette } from "./mapPalette";

interface LabelLayerProps {
  layout: MarkerLayout;
  player: Point2D | null;
  liveScale: DerivedValue<number>;
}

/** Keeps a name that is wider than its estimate from wrapping. */
const EXTRA_WIDTH = 40;
/** Text has one shadow, which is too faint over markers; stacked copies make it a halo. */
const HALO_RADII = [4, 2.5, 1.5];

export const LabelLayer = memo(function LabelLayer({ layout, player, liveScale }: LabelLayerProps) {
  const { ink, softInk, halo } = useMapPalette();
  return layOutLabels(layout, player).map(({ name, lines, position, box, style: { isRegion, ...metrics } }) => (
    <MapAnchor
      key={name}
      position={position}
      width={box.width + EXTRA_WIDTH}
      height={box.height}
      liveScale={liveScale}
      fadeBelowScale={layout.frame.scale}
    >
      {HALO_RADII.map((textShadowRadius) => (
        <Text
          key={textShadowRadius}
          allowFontScaling={false}
          style={[
            styles.label,
            isRegion ? styles.region : styles.landmark,
            { ...metrics, color: isRegion ? ink : softInk, textShadowColor: halo, textShadowRadius },
          ]}
        >
          {lines.join("\n")}
        </Text>
      ))}
    </MapAnchor>
  ));
});

const styles = StyleSheet.create({
  // The padding keeps the halo inside the view; iOS draws no shadow without an offset.
  label: { position: "absolute", padding: 4, textAlign: "center", textShadowOffset: { width: 0, height: 0.3 } },
  region: { fontFamily: fontFamilies.semibold, textTransform: "uppercase" },
  landmark: { fontFamily: fontFamilies.medium },
});
