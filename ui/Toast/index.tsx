import errorIcon from "@iconify-icons/material-symbols/error-outline-rounded";
import successIcon from "@iconify-icons/material-symbols/check-circle-outline-rounded";
import infoIcon from "@iconify-icons/material-symbols/info-outline-rounded";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { toast, Toaster } from "sonner-native";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from "@/ui/theme";
import { useToastPlacement } from "./toastPlacement";

export { FOOTER_CLEARANCE, useToastClearance } from "./toastPlacement";

// One id, so that a new toast replaces the visible one.
const TOAST_ID = "toast";
const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 6000;
/** A screen reader steps through the screen before it reaches the button. */
const SCREEN_READER_DURATION_MS = 30_000;

const ICON_BY_TONE = { success: successIcon, error: errorIcon, neutral: infoIcon };

interface ToastOptions {
  tone?: keyof typeof ICON_BY_TONE;
  onUndo?: () => unknown;
  /** A button other than Undo. */
  action?: { label: string; onPress: () => unknown };
}

function ToastCard({ message, tone = "success", onUndo, action }: ToastOptions & { message: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const button = onUndo ? { label: t("undo"), onPress: onUndo } : action;
  return (
    <View style={styles.frame}>
      <View role="alert" style={styles.card}>
        <Icon icon={ICON_BY_TONE[tone]} color={tone} />
        <Text variant="bodyStrong" style={styles.message}>
          {message}
        </Text>
        {button && (
          <Button
            label={button.label}
            onPress={() => {
              dismissToast();
              button.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

async function getDurationMs({ onUndo, action }: ToastOptions): Promise<number> {
  if (!onUndo && !action) return DURATION_MS;
  const isScreenReaderEnabled = await AccessibilityInfo.isScreenReaderEnabled().catch(() => false);
  return isScreenReaderEnabled ? SCREEN_READER_DURATION_MS : DURATION_WITH_ACTION_MS;
}

async function mountToast(message: string, options: ToastOptions): Promise<void> {
  toast.custom(<ToastCard message={message} {...options} />, { id: TOAST_ID, duration: await getDurationMs(options) });
}

export function showToast(message: string, options: ToastOptions = {}): void {
  // In a task of its own, so that the change which the toast confirms is drawn first.
  setTimeout(() => void mountToast(message, options), 0);
  AccessibilityInfo.announceForAccessibility(message);
}

function dismissToast(): void {
  toast.dismiss(TOAST_ID);
}

export const ToastHost = memo(function ToastHost({ hasOpenOverlay }: { hasOpenOverlay: boolean }) {
  const { edge, offset, left, width } = useToastPlacement(hasOpenOverlay);
  return (
    <Toaster
      // The library's swipe area fills the positioner, and would block the controls beside the card.
      positionerStyle={{ left, width }}
      position={`${edge}-center`}
      offset={offset}
      swipeToDismissDirection="left"
      // An Undo that was offered before a switch to another app is still there on return.
      pauseWhenPageIsHidden
      // Sheets and dialogs are ordinary views, and the iOS window overlay would hide the app from VoiceOver.
      fullWindowOverlay={false}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: "center", paddingHorizontal: sizes.gutter, pointerEvents: "box-none" },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    width: "100%",
    minHeight: 58,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.sheet + spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.controlPressed,
    ...floatingShadow,
  },
  message: { flex: 1 },
}));
