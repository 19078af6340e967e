import { memo, useMemo } from "react";
import Animated, { Extrapolation, interpolate, useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import Svg from "react-native-svg";
import type { MapPoint } from "@/domain/game/types";
import type { Point2D } from "@/domain/map/mapBounds";
import { toFramePoint, type MarkerLayout } from "@/domain/map/markerLayout";
import { formatPolyline } from "@/domain/map/markerPaths";
import { PATH_UNITS_PER_DP } from "@/domain/map/markerShapes";
import type { PointMarks } from "@/domain/map/nearestSearch";
import { ViewportLayer, type LayerFrame } from "@/ui/PanZoom";
import { useMapPalette } from "./mapPalette";
import { BadgeShapes, buildMarkerPaths, DotShapes, MergedPath } from "./MarkerShapes";

interface MarkerLayerProps {
  marks: PointMarks;
  frame: LayerFrame;
  layout: MarkerLayout;
  highlightedPoints: readonly MapPoint[] | undefined;
  route: readonly Point2D[] | undefined;
  liveScale: DerivedValue<number>;
}

/** A pinch stretches the drawing until the camera settles; it fades out at the zoom ratios where that would show. */
const ZOOM_RATIOS = [0.3, 0.55, 2, 3.5];
const OPACITIES = [0, 1, 1, 0];
const ROUTE_DASHES = [3 * PATH_UNITS_PER_DP, 6 * PATH_UNITS_PER_DP];

export const MarkerLayer = memo(function MarkerLayer(props: MarkerLayerProps) {
  const { frame, layout, marks, highlightedPoints, route = [], liveScale } = props;
  const { ink, halo } = useMapPalette();
  const { scale } = layout.frame;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(liveScale.get() / scale, ZOOM_RATIOS, OPACITIES, Extrapolation.CLAMP),
  }));
  const paths = useMemo(() => buildMarkerPaths(layout, marks, highlightedPoints), [layout, marks, highlightedPoints]);
  const routePath = formatPolyline(route.map((vertex) => toFramePoint(layout.frame, vertex)));
  const { width, height } = frame.size;

  return (
    <ViewportLayer frame={frame}>
      <Animated.View style={fadeStyle}>
        <Svg width={width} height={height} viewBox={`0 0 ${width * PATH_UNITS_PER_DP} ${height * PATH_UNITS_PER_DP}`}>
          <DotShapes paths={paths} radius={layout.dotRadius} />
          <MergedPath d={routePath} stroke={halo} strokeOpacity={0.6} width={5.5} />
          <MergedPath d={routePath} stroke={ink} width={2.4} strokeDasharray={ROUTE_DASHES} />
          <BadgeShapes paths={paths} />
        </Svg>
      </Animated.View>
    </ViewportLayer>
  );
});
