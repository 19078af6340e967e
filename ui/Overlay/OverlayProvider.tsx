import {
  createContext,
  memo,
  use,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ToastHost } from "@/ui/Toast";
import { createOverlayStore, type OverlayEntry, type OverlayStore } from "./overlayStore";

export const EXIT_DURATION_MS = 200;

const OverlayStoreContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayStoreContext);
  if (!store) throw new Error("Screens, sheets and dialogs must be rendered inside an OverlayProvider.");
  return store;
}

/** True from the opening of an overlay to the end of its exit animation. */
export function useHasOverlay(): boolean {
  return useStore(useOverlayStore(), ({ entries }) => entries.length > 0);
}

interface OverlayLayerState {
  /** True while the overlay should play its exit animation. */
  isClosing: boolean;
  /** Calls the overlay's latest `onClose`, and keeps its identity between renders. */
  requestClose: () => void;
}

const OverlayLayerContext = createContext<OverlayLayerState | null>(null);

export function useOverlayLayer(): OverlayLayerState {
  const layer = use(OverlayLayerContext);
  if (!layer) throw new Error("useOverlayLayer must be called inside an Overlay.");
  return layer;
}

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTop: boolean;
  store: OverlayStore;
}

const OverlayLayer = memo(function OverlayLayer({ entry, isTop, store }: OverlayLayerProps) {
  const { id, isClosing } = entry;
  // Store updates render synchronously, so the first render of the content is moved to an interruptible one.
  const isContentMounted = useDeferredValue(true, false);
  const requestClose = useCallback(() => store.getState().requestClose(id), [id, store]);
  const layerState = useMemo(() => ({ isClosing, requestClose }), [isClosing, requestClose]);

  useEffect(() => {
    if (!isTop) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTop, requestClose]);

  // A timer ends the exit because an interrupted animation never reports completion, which would leave the layer mounted.
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => store.getState().finishClosing(id), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing, store]);

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, isClosing && styles.inert]}
    >
      <OverlayLayerContext value={layerState}>{isContentMounted && entry.content}</OverlayLayerContext>
    </View>
  );
});

/** Draws sheets, dialogs and toasts above `children`. Their content sees only the contexts around this provider. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createOverlayStore);
  const { entries } = useStore(store);
  const topId = entries.findLast(({ isClosing }) => !isClosing)?.id;
  const hasOpenOverlay = topId !== undefined;
  // Keeps the toast library out of the first render.
  const isToastHostMounted = useDeferredValue(true, false);

  return (
    <OverlayStoreContext value={store}>
      <View aria-hidden={hasOpenOverlay} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {entries.map((entry) => (
        <OverlayLayer key={entry.id} entry={entry} isTop={entry.id === topId} store={store} />
      ))}
      {isToastHostMounted && <ToastHost hasOpenOverlay={hasOpenOverlay} />}
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, inert: { pointerEvents: "none" } });
