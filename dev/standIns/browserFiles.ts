import type { FileService, SharingService } from "@/services/types";

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

async function downloadText(fileName: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserFiles: FileService = {
  pickFile: async () => {
    const file = await chooseFile();
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => undefined,
    };
  },
};

/** A download stands in for the share sheet. */
export const browserSharing: SharingService = {
  shareText: (text) => downloadText("shared.txt", text),
  shareJsonFile: downloadText,
};
