import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from "react-native";
import { getFitScale, ZERO_INSETS, type CameraBounds, type Insets, type Size } from "./camera";
import { CameraSurface, type CameraSurfaceProps } from "./CameraSurface";

export type { PanZoomHandle, PanZoomView } from "./CameraSurface";
export type { PanZoomTouch } from "./useCameraGesture";
export { getLayerFrame, ViewportLayer, type LayerFrame } from "./ViewportLayer";

export interface PanZoomProps extends CameraSurfaceProps {
  contentSize: Size;
  /** How far each content edge can be dragged into the viewport, to clear floating controls. */
  insets?: Insets;
  /** Defaults to the scale at which the content fits between the insets, and at most 1. */
  minScale?: number;
  maxScale: number;
  style?: StyleProp<ViewStyle>;
}

/** A viewport that fills its parent and pans and zooms its content on the UI thread. */
export function PanZoom({
  contentSize,
  insets = ZERO_INSETS,
  minScale,
  maxScale,
  style,
  ...surfaceProps
}: PanZoomProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);
  const { width, height } = contentSize;
  const { top, right, bottom, left } = insets;

  const bounds = useMemo((): CameraBounds | null => {
    if (!viewport) return null;
    const frame = { viewport, content: { width, height }, insets: { top, right, bottom, left } };
    const fitScale = getFitScale(frame.content, viewport, frame.insets);
    return { ...frame, minScale: minScale ?? Math.min(fitScale, 1), maxScale };
  }, [viewport, width, height, top, right, bottom, left, minScale, maxScale]);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden screen reports an empty layout, which must not reset the camera.
    if (layout.width === 0 || layout.height === 0) return;
    if (layout.width === viewport?.width && layout.height === viewport.height) return;
    setViewport({ width: layout.width, height: layout.height });
  };

  return (
    <View testID={surfaceProps.testID} style={[styles.viewport, style]} onLayout={handleLayout}>
      {bounds && <CameraSurface {...surfaceProps} bounds={bounds} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
});
