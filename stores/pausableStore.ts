import type { StoreApi } from "zustand/vanilla";

export type ReadonlyStore<State> = Pick<StoreApi<State>, "getState" | "getInitialState" | "subscribe">;

export interface PausableStore<State> extends ReadonlyStore<State> {
  setPaused: (isPaused: boolean) => void;
}

/** A view of `store` whose subscribers are not notified while it is paused, and once when it resumes. `getState` stays current. */
export function createPausableStore<State>(store: ReadonlyStore<State>): PausableStore<State> {
  const notifiers = new Set<() => void>();
  let isPaused = false;
  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: (listener) => {
      let notifiedState = store.getState();
      function notifyListener(): void {
        const previousState = notifiedState;
        if (isPaused || store.getState() === previousState) return;
        notifiedState = store.getState();
        listener(notifiedState, previousState);
      }
      notifiers.add(notifyListener);
      const unsubscribe = store.subscribe(notifyListener);
      return () => {
        notifiers.delete(notifyListener);
        unsubscribe();
      };
    },
    setPaused: (nextIsPaused) => {
      isPaused = nextIsPaused;
      for (const notifyListener of notifiers) notifyListener();
    },
  };
}
