import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Appearance } from "react-native";
import type { DisplayService } from "@/services/types";

export const display: DisplayService = {
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme === "system" ? "unspecified" : colorScheme),
  keepAwake: () => {
    // Android rejects both calls while the activity is gone, and the lock is gone with it.
    activateKeepAwakeAsync().catch(() => undefined);
    return () => void deactivateKeepAwake().catch(() => undefined);
  },
};
