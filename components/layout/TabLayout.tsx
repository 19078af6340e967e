import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { BackHandler, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, radii, spacing, useIsShort, useIsWide } from "@/ui/theme";
import { FOOTER_CLEARANCE, useToastClearance } from "@/ui/Toast";
import { Sidebar, SIDEBAR_WIDTH } from "./Sidebar";
import { TabBar } from "./TabBar";
import type { TabNavigationProps } from "./tabs";

const TAB_BAR_HEIGHT = 65;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Android Back leaves the app only from the first tab. */
function useBackToPlanner({ selectedTab, onSelectTab }: TabNavigationProps): void {
  const isOnPlanner = selectedTab === "planner";
  useFocusEffect(
    useCallback(() => {
      if (isOnPlanner) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onSelectTab("planner");
        return true;
      });
      return () => subscription.remove();
    }, [isOnPlanner, onSelectTab]),
  );
}

/** `children` keep their position in the tree across the breakpoint, so that rotating a tablet loses no state. */
export function TabLayout({
  children,
  ...navigationProps
}: TabNavigationProps & { children: ReactNode }): ReactElement {
  useBackToPlanner(navigationProps);
  const styles = useStyles();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // Of the tabs, only Planner has a floating action button.
  const buttonClearance = navigationProps.selectedTab === "planner" ? FOOTER_CLEARANCE : 0;
  useToastClearance(
    isFocused && !isWide ? insets.bottom + TAB_BAR_HEIGHT + buttonClearance : 0,
    isFocused && isWide ? insets.left + SIDEBAR_WIDTH : 0,
  );
  // The content pads only the insets that this layout has not consumed.
  const contentInsets = useMemo(() => (isWide ? NO_INSETS : { ...insets, bottom: 0 }), [insets, isWide]);
  const widePadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.layout, isWide && [styles.wideLayout, widePadding]]}>
      {isWide && <Sidebar {...navigationProps} />}
      <View style={[styles.content, isWide && styles.panel, isWide && isShort && styles.shortPanel]}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
      {!isWide && <TabBar {...navigationProps} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layout: { flex: 1, backgroundColor: colors.surface },
  wideLayout: { flexDirection: "row" },
  content: { flex: 1, backgroundColor: colors.background },
  panel: {
    margin: spacing.sm,
    marginLeft: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    overflow: "hidden",
  },
  shortPanel: { marginVertical: 0 },
}));
