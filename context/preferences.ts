import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { selectPreference, type Preference } from "@/stores/preferenceStore";
import type { TabName } from "./navigation";
import { useRuntime } from "./runtime";

export type { Preference };

export const TAB_PREFERENCE: Preference<TabName> = { key: "tab", defaultValue: "planner" };

/** Declare `preference` as a module constant. */
export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
  const { preferenceStore } = useRuntime();
  const value = useStore(preferenceStore, (state) => selectPreference(state, preference));
  const setValue = useCallback(
    (nextValue: Value) => preferenceStore.getState().setValue(preference, nextValue),
    [preference, preferenceStore],
  );
  return [value, setValue];
}

/** Does not subscribe. For state that the caller then owns, such as the map camera. */
export function useStoredPreference<Value>(preference: Preference<Value>): {
  read: () => Value;
  write: (value: Value) => void;
} {
  const { preferenceStore } = useRuntime();
  return useMemo(
    () => ({
      read: () => selectPreference(preferenceStore.getState(), preference),
      write: (value) => preferenceStore.getState().setValue(preference, value),
    }),
    [preference, preferenceStore],
  );
}
