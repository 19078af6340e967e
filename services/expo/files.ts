import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { FileService } from "@/services/types";

export const files: FileService = {
  pickFile: async () => {
    // A .sav file has no MIME type, and iOS hides files of unknown type behind any narrower filter.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: cachedCopy.size,
      readBytes: () => cachedCopy.bytes(),
      release: () => {
        if (cachedCopy.exists) cachedCopy.delete();
      },
    };
  },
};
