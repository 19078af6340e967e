import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native";
import { createStackNavigator, TransitionPresets } from "@react-navigation/stack";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { LoadedWorld } from "@/components/layout/LoadedWorld";
import type { RootStackParamList } from "@/context/navigation";
import { useWorldStore } from "@/context/world";
import { WorldUpdateScope } from "@/context/WorldUpdateScope";
import { useTheme } from "@/ui/theme";
import { DeferredMount } from "./DeferredMount";
import { ClaimedNodesScreen } from "./map/ClaimedNodesScreen";
import { CollectingRunScreen } from "./map/CollectingRunScreen";
import { MapScreen } from "./map/MapScreen";
import { BuildViewScreen } from "./planner/BuildViewScreen";
import { FindSiteScreen } from "./planner/FindSiteScreen";
import { ItemLookupScreen } from "./planner/ItemLookupScreen";
import { PlanEditorScreen } from "./planner/PlanEditorScreen";
import { HardDriveAdviserScreen } from "./progress/HardDriveAdviserScreen";
import { ImportSaveScreen } from "./progress/ImportSaveScreen";
import { ProgressScreen } from "./progress/ProgressScreen";
import { AboutScreen } from "./settings/AboutScreen";
import { AppearanceScreen } from "./settings/AppearanceScreen";
import { WorldSettingsScreen } from "./settings/WorldSettingsScreen";
import { WorldsScreen } from "./settings/WorldsScreen";
import { TabsScreen } from "./TabsScreen";

const Stack = createStackNavigator<RootStackParamList>();

/** Every other route shows a plan or selection of one world, and closes when the active world changes. */
const WORLD_INDEPENDENT_ROUTES: readonly string[] = ["Tabs", "Progress", "ImportSave", "Worlds"];

// The swipe-back gesture would compete with panning the map.
const MAP_OPTIONS = { gestureEnabled: false };

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colorScheme, colors],
  );
}

function PushedScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <WorldUpdateScope isPaused={!useIsFocused()}>
      <DeferredMount>
        <LoadedWorld>{children}</LoadedWorld>
      </DeferredMount>
    </WorldUpdateScope>
  );
}

export function RootNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const worldStore = useWorldStore();
  const isMotionReduced = useReducedMotion();

  useEffect(
    () =>
      worldStore.subscribe(({ activeWorldId }, previous) => {
        if (activeWorldId === previous.activeWorldId) return;
        const state = navigation.getRootState();
        const routes = state?.routes.filter(({ name }) => WORLD_INDEPENDENT_ROUTES.includes(name)) ?? [];
        if (state && routes.length < state.routes.length)
          navigation.reset({ ...state, routes, index: routes.length - 1 });
      }),
    [navigation, worldStore],
  );

  // getComponent defers loading each screen's modules until it first opens.
  return (
    <NavigationContainer ref={navigation} theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          // With no animation the stack hides a covered screen by `display: none`, and its FlashList mounts every row.
          ...(isMotionReduced ? { animation: "fade" } : TransitionPresets.SlideFromRightIOS),
        }}
      >
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Group screenLayout={({ children }) => <PushedScreen>{children}</PushedScreen>}>
          {/* getId keeps one editor per plan; a second one would overwrite the draft of the first. */}
          <Stack.Screen name="PlanEditor" getComponent={() => PlanEditorScreen} getId={({ params }) => params.planId} />
          <Stack.Screen name="BuildView" getComponent={() => BuildViewScreen} />
          <Stack.Screen name="FindSite" getComponent={() => FindSiteScreen} options={MAP_OPTIONS} />
          <Stack.Screen name="ItemLookup" getComponent={() => ItemLookupScreen} />
          <Stack.Screen name="Map" getComponent={() => MapScreen} options={MAP_OPTIONS} />
          <Stack.Screen name="ClaimedNodes" getComponent={() => ClaimedNodesScreen} />
          <Stack.Screen name="CollectingRun" getComponent={() => CollectingRunScreen} options={MAP_OPTIONS} />
          <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
          <Stack.Screen name="HardDriveAdviser" getComponent={() => HardDriveAdviserScreen} />
          <Stack.Screen name="ImportSave" getComponent={() => ImportSaveScreen} />
          <Stack.Screen name="Appearance" getComponent={() => AppearanceScreen} />
          <Stack.Screen name="Worlds" getComponent={() => WorldsScreen} />
          <Stack.Screen name="WorldSettings" getComponent={() => WorldSettingsScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
