import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { Extrapolation, interpolate, useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import type { Point2D } from "@/domain/map/mapBounds";
import { toContent } from "./mapCamera";

interface MapAnchorProps {
  /** In metres. */
  position: Point2D;
  width: number;
  height: number;
  liveScale: DerivedValue<number>;
  /** Fades the content out when the camera zooms out from this scale, before it can collide with its neighbours. */
  fadeBelowScale?: number;
  testID?: string;
  children: ReactNode;
}

const FADE_ZOOM_RATIOS = [0.6, 0.9];

/** Centres its children on a position of the map, at a constant size on screen even during a pinch. */
export function MapAnchor(props: MapAnchorProps): ReactElement {
  const { position, width, height, liveScale, fadeBelowScale, testID, children } = props;
  const { x, y } = toContent(position);
  const anchorStyle = useAnimatedStyle(() => {
    const scale = liveScale.get();
    return {
      opacity: fadeBelowScale ? interpolate(scale / fadeBelowScale, FADE_ZOOM_RATIOS, [0, 1], Extrapolation.CLAMP) : 1,
      transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }, { scale: 1 / scale }],
    };
  });
  return (
    <Animated.View testID={testID} style={[styles.anchor, { width, height }, anchorStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", top: 0, left: 0, alignItems: "center", justifyContent: "center" },
});
