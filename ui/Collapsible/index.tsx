import collapseIcon from "@iconify-icons/material-symbols/keyboard-arrow-up-rounded";
import expandIcon from "@iconify-icons/material-symbols/keyboard-arrow-down-rounded";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import AnimatedCollapsible from "react-native-collapsible";
import { useReducedMotion } from "react-native-reanimated";
import { Icon } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing } from "@/ui/theme";

const DURATION_MS = 200;

interface CollapsibleSectionProps {
  title: string;
  leading?: ReactNode;
  /** A count or total before the chevron. */
  summary?: string;
  isExpanded: boolean;
  onToggle: () => void;
  /** Mounted only while the section is expanded. */
  children: ReactNode;
}

export function CollapsibleSection({
  title,
  leading,
  summary,
  isExpanded,
  onToggle,
  children,
}: CollapsibleSectionProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  // Content that first mounts expanded stays at height 0 (oblador/react-native-collapsible#482).
  const [hasBeenCollapsed, setHasBeenCollapsed] = useState(!isExpanded);
  if (!isExpanded && !hasBeenCollapsed) setHasBeenCollapsed(true);

  return (
    <View>
      <Pressable
        role="button"
        label={summary === undefined ? title : `${title}, ${summary}`}
        aria-expanded={isExpanded}
        haptic="selection"
        onPress={onToggle}
        pressedScale={0.98}
        style={styles.header}
        pressedStyle={styles.pressed}
      >
        {leading}
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        {summary !== undefined && (
          <Text variant="detail" color="muted">
            {summary}
          </Text>
        )}
        <Icon icon={isExpanded ? collapseIcon : expandIcon} />
      </Pressable>
      {hasBeenCollapsed && !isMotionReduced ? (
        <AnimatedCollapsible collapsed={!isExpanded} duration={DURATION_MS} renderChildrenCollapsed={false}>
          {children}
        </AnimatedCollapsible>
      ) : (
        isExpanded && children
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 52,
    padding: spacing.xs,
    borderRadius: radii.field,
  },
  pressed: { backgroundColor: colors.control },
  title: { flex: 1 },
}));
