import { gameFiles } from "@/services/gameFiles";
import type { PickedFile, Services } from "@/services/types";
import { nodeHashing } from "./nodeHashing";
import { createTestId, type TestDatabase } from "./testDatabase";

/** The device behind the services. It outlives the app, so a test can restart the app on the same device. */
export function createFakeDevice(database: TestDatabase, preferences: Record<string, unknown> = {}) {
  let preferencesJson = JSON.stringify(preferences);
  let nextPickedFile: PickedFile | null = null;
  const sharedTexts: string[] = [];
  const sharedFiles: { fileName: string; json: string }[] = [];

  const services: Services = {
    openDatabase: async () => database.driver,
    files: { pickFile: async () => nextPickedFile },
    sharing: {
      shareText: async (text) => void sharedTexts.push(text),
      shareJsonFile: async (fileName, json) => void sharedFiles.push({ fileName, json }),
    },
    hashing: nodeHashing,
    preferences: {
      readJson: async () => preferencesJson,
      writeJson: async (json) => void (preferencesJson = json),
    },
    gameFiles,
    createId: createTestId,
    display: { setColorScheme: jest.fn(), keepAwake: jest.fn(() => jest.fn()) },
  };

  function setPickedFile(name: string, content: Uint8Array | string, sizeBytes = content.length) {
    const buffer = Buffer.from(content);
    nextPickedFile = {
      name,
      sizeBytes,
      readBytes: async () => new Uint8Array(buffer),
      release: () => undefined,
    };
  }

  return { services, database, sharedTexts, sharedFiles, setPickedFile };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
