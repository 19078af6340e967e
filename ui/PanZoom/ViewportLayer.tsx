import type { ReactElement, ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { getVisibleRect, type Rect, type Size } from "./camera";
import type { PanZoomView } from "./CameraSurface";

/** Android draws an SVG into one bitmap and crashes above 100 MB; this area is 48 MB. */
const MAX_BITMAP_PIXEL_COUNT = 12_000_000;
const MAX_OVERSCAN = 240;

export interface LayerFrame {
  /** The size of the layer in viewport units. */
  size: Size;
  /** The content that the layer covers; use it for culling and as the SVG `viewBox`. */
  contentRect: Rect;
}

/** The margin drawn beyond each viewport edge, so that a short drag reveals no blank area. */
function getOverscan({ width, height }: Size): number {
  const maxArea = MAX_BITMAP_PIXEL_COUNT / PixelRatio.get() ** 2;
  // The positive root of (width + 2 × overscan) × (height + 2 × overscan) = maxArea.
  const largestOverscan = (Math.sqrt((width - height) ** 2 + 4 * maxArea) - width - height) / 4;
  return Math.max(0, Math.min(MAX_OVERSCAN, Math.floor(largestOverscan)));
}

export function getLayerFrame({ camera, viewport }: Pick<PanZoomView, "camera" | "viewport">): LayerFrame {
  const overscan = getOverscan(viewport);
  return {
    size: { width: viewport.width + 2 * overscan, height: viewport.height + 2 * overscan },
    contentRect: getVisibleRect(camera, viewport, overscan),
  };
}

/**
 * Hosts a drawing made for the settled camera, at one layer unit per viewport unit. The inverse transform is a plain
 * style, so it is committed together with the redrawn children and nothing jumps when the camera settles.
 */
export function ViewportLayer({ frame, children }: { frame: LayerFrame; children: ReactNode }): ReactElement {
  const { size, contentRect } = frame;
  const transform = [
    { translateX: contentRect.x },
    { translateY: contentRect.y },
    { scale: contentRect.width / size.width },
  ];
  return <View style={[styles.layer, size, { transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: 0, transformOrigin: "0px 0px" },
});
