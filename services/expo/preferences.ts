import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PreferenceService } from "@/services/types";

const STORAGE_KEY = "preferences";

export const preferences: PreferenceService = {
  readJson: () => AsyncStorage.getItem(STORAGE_KEY),
  writeJson: (json) => AsyncStorage.setItem(STORAGE_KEY, json),
};
