import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOverlayLayer } from "@/ui/Overlay";
import { sizes, spacing, useIsShort } from "@/ui/theme";
import { BaseSheet } from "./BaseSheet";
import {
  SheetBackdrop,
  SheetBackground,
  SheetChromeContext,
  SheetFooter,
  SheetHeader,
  type SheetChromeProps,
} from "./SheetChrome";

export function useMaxSheetHeight(): number {
  return useWindowDimensions().height - useSafeAreaInsets().top - spacing.lg;
}

interface SheetFrameProps extends SheetChromeProps {
  hasCloseButton?: boolean;
  onHeaderHeightChange?: (height: number) => void;
  children: ReactNode;
}

export function SheetFrame({ hasCloseButton = false, children, ...chrome }: SheetFrameProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const { isClosing, requestClose } = useOverlayLayer();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = useMaxSheetHeight();
  const maxWidth = useIsShort() ? sizes.maxShortSheetWidth : sizes.maxSheetWidth;
  const marginHorizontal = Math.max(insets.left, insets.right, (width - maxWidth) / 2);

  useEffect(() => AccessibilityInfo.announceForAccessibility(chrome.title), [chrome.title]);

  return (
    <SheetChromeContext value={{ ...chrome, hasCloseButton, footerHeight, onFooterHeightChange: setFooterHeight }}>
      <BaseSheet
        isClosing={isClosing}
        maxDynamicContentSize={maxHeight}
        topInset={insets.top}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHeader}
        footerComponent={chrome.footer ? SheetFooter : undefined}
        style={{ marginHorizontal }}
        onClose={requestClose}
      >
        {children}
      </BaseSheet>
    </SheetChromeContext>
  );
}
