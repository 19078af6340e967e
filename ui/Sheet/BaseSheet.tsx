import BottomSheet, { type BottomSheetProps } from "@gorhom/bottom-sheet";
import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { EXIT_DURATION_MS } from "@/ui/Overlay";
import { springs } from "@/ui/theme";

const OPENING_TIMEOUT_MS = 700;
// The sheet yields horizontal drags to sliders and chip rows, and a slightly moving finger to buttons.
const PAN_THRESHOLDS: [number, number] = [-10, 10];

interface BaseSheetProps extends Omit<BottomSheetProps, "onChange" | "snapPoints"> {
  /** Plays the exit animation. */
  isClosing?: boolean;
  /** Must keep its identity, as a new one makes the library rebuild its worklets and gestures. */
  onClose: () => void;
}

/** A sheet as high as its content, which opens when it mounts and can be dragged down to close. */
export function BaseSheet({ isClosing = false, ...sheetProps }: BaseSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose({ duration: EXIT_DURATION_MS });
  }, [isClosing]);

  // On Android a sheet that mounts while the JS thread is busy can stay off-screen (gorhom/bottom-sheet#2721).
  useEffect(() => {
    if (isClosing) return;
    const timer = setTimeout(() => {
      if (!hasOpenedRef.current) sheetRef.current?.snapToIndex(0);
    }, OPENING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  const handleChange = useCallback(() => {
    hasOpenedRef.current = true;
  }, []);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // Dynamic sizing without over-drag keeps the content mask intact on Android (gorhom/bottom-sheet#2702).
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose
      activeOffsetY={PAN_THRESHOLDS}
      failOffsetX={PAN_THRESHOLDS}
      animationConfigs={springs.control}
      onChange={handleChange}
      {...sheetProps}
    />
  );
}
