import successIcon from "@iconify-icons/material-symbols/check-circle-outline-rounded";
import errorIcon from "@iconify-icons/material-symbols/error-outline-rounded";
import infoIcon from "@iconify-icons/material-symbols/info-outline-rounded";
import hintIcon from "@iconify-icons/material-symbols/lightbulb-outline-rounded";
import warningIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";
import { Button, type ButtonProps } from "@/ui/Button";
import { Icon, type IconSource } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { radii, spacing, useTheme } from "@/ui/theme";

/** The action moves to its own line when it would leave the icon and the text less than this. */
const MIN_BODY_WIDTH = 190;
const ICON_SIZE = 22;

const ICON_BY_TONE = {
  neutral: infoIcon,
  accent: hintIcon,
  success: successIcon,
  warning: warningIcon,
  error: errorIcon,
};

interface NoticeProps {
  tone?: keyof typeof ICON_BY_TONE;
  icon?: IconSource;
  title?: string;
  message?: string;
  action?: Pick<ButtonProps, "label" | "onPress" | "busy" | "accessibilityLabel">;
  style?: StyleProp<ViewStyle>;
  /** Further lines under the message. */
  children?: ReactNode;
}

export function Notice({
  tone = "neutral",
  icon = ICON_BY_TONE[tone],
  title,
  message,
  action,
  style,
  children,
}: NoticeProps): ReactElement {
  const { colors, getTone } = useTheme();
  const { surface, border } = getTone(tone);
  const { fontScale } = useWindowDimensions();
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: surface, borderColor: tone === "neutral" ? surface : border }, style]}
    >
      <View style={[styles.body, { flexBasis: MIN_BODY_WIDTH * fontScale }]}>
        <View style={[styles.firstLine, { height: ICON_SIZE * fontScale }]}>
          <Icon icon={icon} size={ICON_SIZE} color={tone} />
        </View>
        <View style={styles.lines}>
          {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
          {message !== undefined && <Text variant="detail">{message}</Text>}
          {children}
        </View>
      </View>
      {action && (
        <Button {...action} style={[styles.action, { backgroundColor: colors.background, borderColor: border }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  body: { flexDirection: "row", flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  firstLine: { justifyContent: "center" },
  lines: { flex: 1, justifyContent: "center", gap: spacing.xxs },
  action: { maxWidth: "100%" },
});
