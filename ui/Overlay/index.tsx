import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { use, useCallback, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useOverlayStore } from "./OverlayProvider";

export { EXIT_DURATION_MS, OverlayProvider, useHasOverlay, useOverlayLayer } from "./OverlayProvider";

export interface OverlayControlProps {
  isOpen: boolean;
  /** Called when the player dismisses the overlay. It must set `isOpen` to false. */
  onClose: () => void;
  /** Called after the exit animation; the time to open a system picker or share sheet. */
  onClosed?: () => void;
}

interface OverlayProps extends OverlayControlProps {
  children: ReactNode;
}

let nextOverlayId = 0;

function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = [navigation?.addListener("focus", onChange), navigation?.addListener("blur", onChange)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function OverlayPortal({ onClose, onClosed, children }: Omit<OverlayProps, "isOpen">): null {
  const store = useOverlayStore();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const [id] = useState(() => nextOverlayId++);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    store.getState().putEntry({ id, content, isClosing: false, onRequestClose: onClose, onClosed });
  });

  // An open keyboard belongs to the layer that loses the top position.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      store.getState().closeEntry(id);
    };
  }, [store, id]);

  return null;
}

/** Mounts `children` anew in a modal layer for each opening, and hides it while its screen is not focused. */
export function Overlay({ isOpen, ...portalProps }: OverlayProps): ReactNode {
  const isScreenFocused = useIsScreenFocused();
  return isOpen && isScreenFocused ? <OverlayPortal {...portalProps} /> : null;
}
