import collapseIcon from "@iconify-icons/material-symbols/keyboard-arrow-up-rounded";
import expandIcon from "@iconify-icons/material-symbols/keyboard-arrow-down-rounded";
import { useDeferredValue, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import AnimatedCollapsible from "react-native-collapsible";
import { useReducedMotion } from "react-native-reanimated";
import { Icon } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing } from "@/ui/theme";

const DURATION_MS = 200;

function CollapsibleContent({ isExpanded, children }: { isExpanded: boolean; children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  // Content that first mounts expanded stays at height 0 (oblador/react-native-collapsible#482).
  const [hasBeenCollapsed, setHasBeenCollapsed] = useState(!isExpanded);
  // True from the start of the expansion to the end of the collapse.
  const [isMounted, setIsMounted] = useState(false);
  if (!isExpanded && !hasBeenCollapsed) setHasBeenCollapsed(true);
  if (isExpanded && hasBeenCollapsed && !isMounted) setIsMounted(true);

  if (isMotionReduced || !hasBeenCollapsed) return isExpanded && children;
  return (
    <AnimatedCollapsible collapsed={!isExpanded} duration={DURATION_MS} onAnimationEnd={() => setIsMounted(isExpanded)}>
      {isMounted && children}
    </AnimatedCollapsible>
  );
}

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
  // The chevron turns at once, and the content mounts in an interruptible render.
  const isContentExpanded = useDeferredValue(isExpanded);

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
      <CollapsibleContent isExpanded={isContentExpanded}>{children}</CollapsibleContent>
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
