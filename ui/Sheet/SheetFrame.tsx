import BottomSheet from "@gorhom/bottom-sheet";
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EXIT_DURATION_MS, useOverlayLayer } from "@/ui/Overlay";
import { sizes, spacing, springs } from "@/ui/theme";
import {
  SheetBackdrop,
  SheetBackground,
  SheetChromeContext,
  SheetFooter,
  SheetHeader,
  type SheetChromeProps,
} from "./SheetChrome";

const OPENING_TIMEOUT_MS = 700;
// The sheet yields horizontal drags to sliders and chip rows.
const PAN_THRESHOLDS: [number, number] = [-10, 10];

export function useMaxSheetHeight(): number {
  return useWindowDimensions().height - useSafeAreaInsets().top - spacing.lg;
}

interface SheetFrameProps extends SheetChromeProps {
  hasCloseButton?: boolean;
  onHeaderHeightChange?: (height: number) => void;
  children: ReactNode;
}

export function SheetFrame({ hasCloseButton = false, children, ...chrome }: SheetFrameProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const hasOpenedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const { isClosing, requestClose } = useOverlayLayer();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = useMaxSheetHeight();

  useEffect(() => AccessibilityInfo.announceForAccessibility(chrome.title), [chrome.title]);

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

  // A new `onChange` or `onClose` makes the library rebuild its worklets and gestures, so both keep their identity.
  const handleChange = useCallback(() => {
    hasOpenedRef.current = true;
  }, []);

  return (
    <SheetChromeContext value={{ ...chrome, hasCloseButton, footerHeight, onFooterHeightChange: setFooterHeight }}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // Dynamic sizing without over-drag keeps the content mask intact on Android (gorhom/bottom-sheet#2702).
        maxDynamicContentSize={maxHeight}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose
        activeOffsetY={PAN_THRESHOLDS}
        failOffsetX={PAN_THRESHOLDS}
        animationConfigs={springs.control}
        topInset={insets.top}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHeader}
        footerComponent={chrome.footer ? SheetFooter : undefined}
        style={{ marginHorizontal: Math.max(0, (width - sizes.maxSheetWidth) / 2) }}
        onChange={handleChange}
        onClose={requestClose}
      >
        {children}
      </BottomSheet>
    </SheetChromeContext>
  );
}
