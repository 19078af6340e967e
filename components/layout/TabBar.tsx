import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "@/ui/theme";
import { TabItems } from "./TabItems";
import type { TabNavigationProps } from "./tabs";

export function TabBar(navigationProps: TabNavigationProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <TabItems
      {...navigationProps}
      labelPosition="below"
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
