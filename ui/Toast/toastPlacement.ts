import { useEffect, useSyncExternalStore } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { sizes, spacing, useIsShort } from "@/ui/theme";

/** The height above the safe area that a toast leaves to a footer or a floating action button. */
export const FOOTER_CLEARANCE = 80;

const MAX_CARD_WIDTH = 400;
/** Leaves the left pane of a short window uncovered. */
const MAX_SHORT_CARD_WIDTH = 340;

interface Clearance {
  bottom: number;
  left: number;
}

const useClearanceStore = create<{ clearances: readonly Clearance[] }>(() => ({ clearances: [] }));

/** Keeps toasts `bottom` dp above the bottom of the window, and centres them beside a sidebar or panel that ends at `left`. Pass 0 while hidden. */
export function useToastClearance(bottom: number, left = 0): void {
  useEffect(() => {
    if (bottom === 0 && left === 0) return;
    const clearance = { bottom, left };
    useClearanceStore.setState(({ clearances }) => ({ clearances: [...clearances, clearance] }));
    return () =>
      useClearanceStore.setState(({ clearances }) => ({
        clearances: clearances.filter((other) => other !== clearance),
      }));
  }, [bottom, left]);
}

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

interface ToastPlacement {
  edge: "top" | "bottom";
  /** The distance from `edge`. */
  offset: number;
  /** With `width`, the bounds of the card and its gutters. */
  left: number;
  width: number;
}

export function useToastPlacement(hasOpenOverlay: boolean): ToastPlacement {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const isShort = useIsShort();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const { clearances } = useClearanceStore();
  // Overlays are centred on the window.
  const contentLeft = hasOpenOverlay ? 0 : Math.max(0, ...clearances.map(({ left }) => left));
  const maxWidth = (isShort ? MAX_SHORT_CARD_WIDTH : MAX_CARD_WIDTH) + 2 * sizes.gutter;
  const width = Math.min(windowWidth - contentLeft, maxWidth);
  const left = isShort ? windowWidth - insets.right - width : (contentLeft + windowWidth - width) / 2;

  if (isKeyboardVisible || (hasOpenOverlay && !isShort))
    return { edge: "top", offset: insets.top + spacing.sm, left, width };
  // On a short window, the headers of sheets and screens hold their main action, and screens can have one at the bottom.
  if (isShort && hasOpenOverlay) return { edge: "bottom", offset: insets.bottom + spacing.sm, left, width };
  if (isShort) return { edge: "top", offset: insets.top + sizes.shortHeaderHeight + spacing.sm, left, width };
  const bottomClearance = Math.max(insets.bottom + FOOTER_CLEARANCE, ...clearances.map(({ bottom }) => bottom));
  return { edge: "bottom", offset: bottomClearance + spacing.sm, left, width };
}
