import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharingService } from "@/services/types";

export const sharing: SharingService = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareJsonFile: async (fileName, json) => {
    // The file stays in the cache because an Android share target can read it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
};
