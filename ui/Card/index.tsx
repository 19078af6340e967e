import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Pressable, type PressableProps } from "@/ui/Pressable";
import { createThemedStyles, radii, spacing } from "@/ui/theme";

interface CardProps {
  /** "dashed" marks something locked or absent. */
  variant?: "outlined" | "filled" | "dashed";
  /** Draws a border in the accent or the error colour. */
  highlight?: "accent" | "error";
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ variant = "outlined", highlight, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], highlight && styles[highlight], style]} {...viewProps} />;
}

type PressableCardProps = CardProps & Omit<PressableProps, "role"> & Partial<Pick<PressableProps, "role">>;

export function PressableCard({
  variant = "outlined",
  highlight,
  role = "button",
  style,
  ...pressableProps
}: PressableCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      pressedScale={0.98}
      style={[styles.card, styles[variant], highlight && styles[highlight], style]}
      pressedStyle={styles.pressed}
      {...pressableProps}
    />
  );
}

const CARD_PADDING = 14;

const useStyles = createThemedStyles(({ colors, getTone }) => ({
  card: { gap: spacing.sm, padding: CARD_PADDING, borderRadius: radii.card, borderWidth: 1 },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border },
  filled: { backgroundColor: colors.control, borderColor: colors.control },
  dashed: { borderStyle: "dashed", borderColor: colors.track },
  // The inset shadow widens the border without moving the content.
  accent: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  error: { borderColor: getTone("error").solid, boxShadow: `inset 0 0 0 1px ${getTone("error").solid}` },
  pressed: { backgroundColor: colors.controlRaised },
}));
