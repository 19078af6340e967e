import {
  createContext,
  memo,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ToastHost } from "@/ui/Toast";
import { createOverlayStore, type OverlayEntry, type OverlayStore } from "./overlayStore";

export const EXIT_DURATION_MS = 200;

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

const IsClosingContext = createContext(false);

/** True while the enclosing overlay should play its exit animation. */
export function useIsOverlayClosing(): boolean {
  return use(IsClosingContext);
}

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTop: boolean;
  onExit: (id: number) => void;
}

const OverlayLayer = memo(function OverlayLayer({ entry, isTop, onExit }: OverlayLayerProps) {
  const { isClosing } = entry;
  const requestClose = useEffectEvent(() => entry.onRequestClose());
  const finishExit = useEffectEvent(() => {
    onExit(entry.id);
    entry.onClosed?.();
  });

  useEffect(() => {
    if (!isTop) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTop]);

  // A timer ends the exit because an interrupted animation never reports completion, which would leave the layer mounted.
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(finishExit, EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      onAccessibilityEscape={entry.onRequestClose}
      style={[StyleSheet.absoluteFill, isClosing && styles.inert]}
    >
      <IsClosingContext value={isClosing}>{entry.content}</IsClosingContext>
    </View>
  );
});

/** Draws sheets, dialogs and toasts above `children`. Their content sees only the contexts around this provider. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createOverlayStore);
  const { entries, removeEntry } = useStore(store);
  const topId = entries.findLast(({ isClosing }) => !isClosing)?.id;
  const hasOpenOverlay = topId !== undefined;

  return (
    <OverlayStoreContext value={store}>
      <View aria-hidden={hasOpenOverlay} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {entries.map((entry) => (
        <OverlayLayer key={entry.id} entry={entry} isTop={entry.id === topId} onExit={removeEntry} />
      ))}
      <ToastHost position={hasOpenOverlay ? "top" : "bottom"} />
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, inert: { pointerEvents: "none" } });
