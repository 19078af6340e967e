import { useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { createPausableStore } from "@/stores/pausableStore";
import { ScopedWorldStoreContext, useWorldStore } from "./world";

/** While `isPaused`, commits do not re-render `children`, so that a hidden screen adds nothing to the cost of a tap. */
export function WorldUpdateScope({ isPaused, children }: { isPaused: boolean; children: ReactNode }): ReactElement {
  const worldStore = useWorldStore();
  const [scopedStore] = useState(() => createPausableStore(worldStore));
  useLayoutEffect(() => scopedStore.setPaused(isPaused), [isPaused, scopedStore]);
  return <ScopedWorldStoreContext value={scopedStore}>{children}</ScopedWorldStoreContext>;
}
