import type { ReactNode } from "react";
import { createStore, type StoreApi } from "zustand";

export interface OverlayEntry {
  id: number;
  content: ReactNode;
  /** True while the exit animation runs. */
  isClosing: boolean;
  onRequestClose: () => void;
  onClosed?: () => void;
}

interface OverlayState {
  /** From the bottom layer to the top one. */
  entries: readonly OverlayEntry[];
  putEntry: (entry: OverlayEntry) => void;
  /** Asks the owner of the entry to close it, unless it is closing already. */
  requestClose: (id: number) => void;
  closeEntry: (id: number) => void;
  /** Removes the entry and calls its `onClosed`. */
  finishClosing: (id: number) => void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>((set, get) => ({
    entries: [],
    putEntry: (entry) =>
      set(({ entries }) => ({
        entries: entries.some(({ id }) => id === entry.id)
          ? entries.map((current) => (current.id === entry.id ? entry : current))
          : [...entries, entry],
      })),
    requestClose: (id) =>
      get()
        .entries.find((entry) => entry.id === id && !entry.isClosing)
        ?.onRequestClose(),
    closeEntry: (id) =>
      set(({ entries }) => ({
        entries: entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
      })),
    finishClosing: (id) => {
      const { entries } = get();
      set({ entries: entries.filter((entry) => entry.id !== id) });
      entries.find((entry) => entry.id === id)?.onClosed?.();
    },
  }));
}
