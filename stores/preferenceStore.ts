import { createStore, type StoreApi } from "zustand/vanilla";
import type { PreferenceService } from "@/services/types";

/** A small device setting. `Value` must survive JSON serialization. */
export interface Preference<Value> {
  key: string;
  defaultValue: Value;
}

export interface PreferenceState {
  valuesByKey: Readonly<Record<string, unknown>>;
  setValue: <Value>(preference: Preference<Value>, value: Value) => void;
  resetValues: () => void;
}

export type PreferenceStore = StoreApi<PreferenceState>;

export function selectPreference<Value>(state: PreferenceState, preference: Preference<Value>): Value {
  return (state.valuesByKey[preference.key] as Value | undefined) ?? preference.defaultValue;
}

async function readValues(service: PreferenceService): Promise<Record<string, unknown>> {
  try {
    return JSON.parse((await service.readJson()) ?? "{}") as Record<string, unknown>;
  } catch {
    // Unreadable preferences must not lock the player out of their plans.
    return {};
  }
}

export async function openPreferenceStore(
  service: PreferenceService,
  onWriteError: (error: unknown) => void,
): Promise<PreferenceStore> {
  const storedValues = await readValues(service);
  return createStore<PreferenceState>((set, get) => {
    function writeValues(valuesByKey: Record<string, unknown>): void {
      set({ valuesByKey });
      service.writeJson(JSON.stringify(valuesByKey)).catch(onWriteError);
    }
    return {
      valuesByKey: storedValues,
      setValue: ({ key }, value) => writeValues({ ...get().valuesByKey, [key]: value }),
      resetValues: () => writeValues({}),
    };
  });
}
