import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, KeyboardAvoidingView, ScrollView, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, type ButtonProps } from "@/ui/Button";
import { EXIT_DURATION_MS, Overlay, useOverlayLayer, type OverlayControlProps } from "@/ui/Overlay";
import { Text } from "@/ui/Text";
import { createThemedStyles, floatingShadow, radii, sizes, spacing, springs, useIsShort } from "@/ui/theme";

interface DialogContentProps {
  title: string;
  message?: string;
  /** Names the action. `onConfirm` does not close the dialog. */
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  confirmDisabled?: boolean;
  busy?: boolean;
  /** A third choice, between confirming and cancelling. */
  secondaryAction?: Pick<ButtonProps, "label" | "onPress" | "variant">;
  onClose: () => void;
  /** A field or a summary under the message. */
  children?: ReactNode;
}

function DialogContent({
  title,
  message,
  confirmLabel,
  onConfirm,
  destructive = false,
  confirmDisabled,
  busy,
  secondaryAction,
  onClose,
  children,
}: DialogContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShort();
  const { isClosing } = useOverlayLayer();
  const visibility = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.8 + 0.2 * visibility.get() }] }));

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    visibility.set(isClosing ? withTiming(0, { duration: EXIT_DURATION_MS }) : withSpring(1, springs.dialog));
  }, [isClosing, visibility]);

  // A tap outside does not dismiss the dialog, since that would discard typed text.
  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top }}
          contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            style={[styles.dialog, isShort && styles.shortDialog, growStyle]}
          >
            <View style={styles.group}>
              <Text role="heading" variant="title" align="center">
                {title}
              </Text>
              {message !== undefined && (
                <Text color="muted" align="center">
                  {message}
                </Text>
              )}
            </View>
            {children}
            <View style={[styles.group, isShort && styles.buttonRow]}>
              <Button
                label={confirmLabel}
                onPress={onConfirm}
                variant={destructive ? "destructive" : "primary"}
                size="large"
                disabled={confirmDisabled}
                busy={busy}
                style={styles.button}
              />
              {secondaryAction && <Button size="large" style={styles.button} {...secondaryAction} />}
              <Button label={t("cancel")} onPress={onClose} size="large" disabled={busy} style={styles.button} />
            </View>
          </Animated.View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

export function ConfirmDialog({
  isOpen,
  onClosed,
  ...contentProps
}: OverlayControlProps & DialogContentProps): ReactElement {
  return (
    <Overlay isOpen={isOpen} onClose={contentProps.onClose} onClosed={onClosed}>
      <DialogContent {...contentProps} />
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.lg },
  dialog: {
    width: "100%",
    maxWidth: 350,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  shortDialog: { maxWidth: sizes.maxSheetWidth, gap: spacing.md, paddingTop: spacing.lg },
  group: { gap: spacing.sm },
  buttonRow: { flexDirection: "row-reverse", flexWrap: "wrap" },
  button: { flexGrow: 1 },
}));
