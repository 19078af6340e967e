import { useIsFocused } from "@react-navigation/native";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Screen, ScreenContainer } from "react-native-screens";
import { LoadedWorld } from "@/components/layout/LoadedWorld";
import { TabLayout } from "@/components/layout/TabLayout";
import type { TabName } from "@/context/navigation";
import { TAB_PREFERENCE, usePreference } from "@/context/preferences";
import { useWorldState } from "@/context/world";
import { WorldUpdateScope } from "@/context/WorldUpdateScope";
import { DeferredMount } from "./DeferredMount";
import { MapScreen } from "./map/MapScreen";
import { PlannerHomeScreen } from "./planner/PlannerHomeScreen";
import { ProgressScreen } from "./progress/ProgressScreen";
import { SettingsScreen } from "./settings/SettingsScreen";

const TabContent = memo(function TabContent({ tab }: { tab: TabName }) {
  // A new key discards the selection and other local state of the previous world.
  const worldId = useWorldState((state) => state.activeWorldId);
  const hasLoadFailed = useWorldState((state) => state.loadStatus === "failed");
  // Planner home needs only the start-up rows.
  if (tab === "planner" && !hasLoadFailed) return <PlannerHomeScreen key={worldId} />;
  return (
    <LoadedWorld>
      {tab === "map" && <MapScreen key={worldId} />}
      {tab === "progress" && <ProgressScreen key={worldId} />}
      {tab === "settings" && <SettingsScreen />}
    </LoadedWorld>
  );
});

/** Mounts each tab at its first visit and keeps it mounted, so that switching back is instant. */
export function TabsScreen(): ReactElement {
  const [selectedTab, selectTab] = usePreference(TAB_PREFERENCE);
  const isFocused = useIsFocused();
  const [mountedTabs, setMountedTabs] = useState([selectedTab]);
  if (!mountedTabs.includes(selectedTab)) setMountedTabs([...mountedTabs, selectedTab]);

  return (
    <TabLayout selectedTab={selectedTab} onSelectTab={selectTab}>
      <ScreenContainer hasTwoStates style={styles.fill}>
        {mountedTabs.map((tab) => (
          <Screen key={tab} enabled activityState={tab === selectedTab ? 2 : 0} style={StyleSheet.absoluteFill}>
            <View aria-hidden={tab !== selectedTab} style={styles.fill}>
              <WorldUpdateScope isPaused={!isFocused || tab !== selectedTab}>
                <DeferredMount>
                  <TabContent tab={tab} />
                </DeferredMount>
              </WorldUpdateScope>
            </View>
          </Screen>
        ))}
      </ScreenContainer>
    </TabLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
