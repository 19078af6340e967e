import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconSource } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { radii, spacing, useIsShort, useTheme, type ToneName } from "@/ui/theme";

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: ToneName;
  /** The actions that the player can take next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = "neutral", children }: EmptyStateProps): ReactElement {
  const { surface } = useTheme().getTone(tone);
  const isShort = useIsShort();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <View style={[styles.iconTile, isShort && styles.shortIconTile, { backgroundColor: surface }]}>
        <Icon icon={icon} size={isShort ? 28 : 44} color={tone} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" align="center" style={isShort ? styles.shortMessage : styles.message}>
          {message}
        </Text>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconTile: { padding: spacing.lg, marginBottom: spacing.sm, borderRadius: radii.sheet },
  shortContainer: { paddingVertical: spacing.sm },
  shortIconTile: { padding: spacing.sm, marginBottom: 0, borderRadius: radii.field },
  shortMessage: { maxWidth: 480 },
  message: { maxWidth: 320 },
  actions: { gap: spacing.sm, marginTop: spacing.md, maxWidth: "100%" },
});
