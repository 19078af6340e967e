import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppearanceProvider } from "@/components/layout/AppearanceProvider";
import { CrashBoundary } from "@/components/layout/CrashBoundary";
import { FailureScreen } from "@/components/layout/FailureScreen";
import { TAB_PREFERENCE } from "@/context/preferences";
import { openRuntime, RuntimeContext, type Runtime, type RuntimeResult, type Services } from "@/context/runtime";
import { i18n } from "@/locales/i18n";
import { OverlayProvider } from "@/ui/Overlay";
import { fontSources } from "@/ui/theme";
import { showToast } from "@/ui/Toast";
import { RootNavigator } from "./RootNavigator";

function reportWriteError(): void {
  showToast(i18n.t("shell:writeFailed"), { tone: "error" });
}

function RunningApp({ runtime }: { runtime: Runtime }): ReactElement {
  // The remaining tables load after the first screen has rendered.
  useEffect(() => void runtime.worldStore.getState().completeLoad(), [runtime]);
  // The remembered tab could be the one that crashed.
  const resetTab = (): void => runtime.preferenceStore.getState().setValue(TAB_PREFERENCE, TAB_PREFERENCE.defaultValue);
  return (
    <CrashBoundary onRetry={resetTab}>
      <RuntimeContext value={runtime}>
        <AppearanceProvider>
          <OverlayProvider>
            <RootNavigator />
          </OverlayProvider>
        </AppearanceProvider>
      </RuntimeContext>
    </CrashBoundary>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [result, setResult] = useState<RuntimeResult | null>(null);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (result === null) void openRuntime(services, reportWriteError).then(setResult);
  }, [result, services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          {isReady && result.status === "opened" && <RunningApp runtime={result.runtime} />}
          {isReady && result.status === "failed" && (
            <FailureScreen kind={result.kind} onRetry={() => setResult(null)} />
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
