import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { Row, type RowProps } from "@/ui/Row";
import { createThemedStyles, radii, springs } from "@/ui/theme";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  const travelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, springs.control) }],
  }));
  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, value && styles.activeThumb, travelStyle]} />
    </View>
  );
}

interface SwitchRowProps extends Omit<RowProps, "onPress" | "role" | "aria-checked" | "haptic" | "trailing"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator value={value} />}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  activeThumb: { backgroundColor: colors.thumb },
}));
