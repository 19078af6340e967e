import { registerRootComponent } from "expo";
import { AccessibilityInfo } from "react-native";
import { App } from "@/app/App";
import { preferences } from "@/services/expo/preferences";
import { gameFiles } from "@/services/gameFiles";
import type { Services, SqlDriver } from "@/services/types";
import { openWorldRepository } from "@/storage/worldRepository";
import { createSampleWorlds, isSampleName } from "./sampleWorlds";
import { openBrowserDatabase } from "./standIns/browserDatabase";
import { browserFiles, browserSharing } from "./standIns/browserFiles";
import { emulateFontScale } from "./standIns/browserFontScale";
import { browserHashing } from "./standIns/browserHashing";
import { keepHiddenScreensLaidOut } from "./standIns/browserHiddenScreens";

keepHiddenScreensLaidOut();
// React Native Web cannot detect a screen reader and always reports one.
AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);

const previewUrl = new URL(location.href);

const fontScale = previewUrl.searchParams.get("fontScale");
if (fontScale) emulateFontScale(Number(fontScale));

/** `?world=<sample name>` replaces the stored data. The parameter is then removed, so that a reload keeps edits. */
async function openPreviewDatabase(): Promise<SqlDriver> {
  const driver = await openBrowserDatabase();
  const sampleName = previewUrl.searchParams.get("world");
  if (isSampleName(sampleName)) {
    const repository = await openWorldRepository(driver);
    await repository.replaceWorlds(createSampleWorlds(sampleName));
    previewUrl.searchParams.delete("world");
    history.replaceState(null, "", previewUrl);
  }
  return driver;
}

const previewServices: Services = {
  openDatabase: openPreviewDatabase,
  files: browserFiles,
  sharing: browserSharing,
  hashing: browserHashing,
  preferences,
  gameFiles,
  createId: () => crypto.randomUUID(),
  display: { setColorScheme: () => undefined, keepAwake: () => () => undefined },
};

registerRootComponent(() => <App services={previewServices} />);
