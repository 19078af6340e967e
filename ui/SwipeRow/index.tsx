import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { playHaptic } from "@/ui/haptics";
import { Icon, type IconSource } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { radii, spacing, useTheme } from "@/ui/theme";

export interface SwipeAction {
  label: string;
  icon: IconSource;
  onPress: () => void;
  destructive?: boolean;
}

const ACTION_WIDTH = 84;
const ACTION_GAP = 8;

interface SwipeRowProps {
  /** Revealed by a swipe to the left. Offer them in a menu too, for screen readers. */
  actions: readonly SwipeAction[];
  children: ReactNode;
}

export function SwipeRow({ actions, children }: SwipeRowProps): ReactElement {
  const { getTone } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  // The buttons mount on the first drag, which keeps long lists cheap; the fixed width lets the library measure early.
  function renderActions(): ReactElement {
    return (
      <View style={[styles.actions, { width: actions.length * (ACTION_WIDTH + ACTION_GAP) }]}>
        {isRevealed &&
          actions.map(({ label, icon, onPress, destructive }) => {
            const tone = destructive ? "error" : "neutral";
            return (
              <Pressable
                key={label}
                role="button"
                label={label}
                onPress={() => {
                  swipeableRef.current?.close();
                  onPress();
                }}
                style={[styles.action, { backgroundColor: getTone(tone).surfacePressed }]}
              >
                <Icon icon={icon} color={tone} />
                <Text variant="detailStrong" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {label}
                </Text>
              </Pressable>
            );
          })}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={() => playHaptic("selection")}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: ACTION_GAP, paddingLeft: ACTION_GAP },
  action: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs, borderRadius: radii.card },
});
