import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EdgeFade } from "@/ui/EdgeFade";
import { useHasOverlay } from "@/ui/Overlay";
import { createThemedStyles, floatingShadow, radii, sizes, spacing, useIsShort, useTheme } from "@/ui/theme";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

/** The bottom padding that lets a list scroll clear of `floatingAction`. */
export const FLOATING_ACTION_CLEARANCE = 95;

interface ScreenProps extends Omit<ScreenHeaderProps, "mainAction"> {
  /** Wraps `children` in a scroll view with gutters and gaps. Otherwise they fill the screen without padding. */
  scroll?: boolean;
  /** Lifts the limit on the content width, for panes side by side. A short window has no limit. */
  fullWidth?: boolean;
  /** Leaves the bottom safe area to `children`, for a bar that is drawn under the home indicator. */
  extendsToBottom?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** On a short window, moves a `footer` of one or two buttons to the end of the header. */
  canInlineFooter?: boolean;
  floatingAction?: ReactNode;
  children: ReactNode;
}

// Android draws edge to edge and does not resize the window, so both platforms need the padding.
function KeyboardAvoidingBackground({ children }: { children: ReactNode }): ReactElement {
  // The keyboard of a sheet or dialog must not resize the screen behind it.
  const hasOverlay = useHasOverlay();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={!hasOverlay} style={useStyles().screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function Screen({
  scroll = false,
  fullWidth = false,
  extendsToBottom = false,
  footer,
  canInlineFooter = false,
  floatingAction,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const isShort = useIsShort();
  const isFooterInline = isShort && canInlineFooter;
  const isWidthLimited = !fullWidth && !isShort;
  const hasBottomFooter = Boolean(footer) && !isFooterInline;
  // Without a footer, the content scrolls under the home indicator and ends above it.
  const contentInset = scroll && !hasBottomFooter ? insets.bottom : 0;
  const contentPaddingBottom = contentInset + (floatingAction ? FLOATING_ACTION_CLEARANCE : spacing.lg);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: extendsToBottom ? 0 : insets.bottom - contentInset,
  };
  return (
    <KeyboardAvoidingBackground>
      <View style={[styles.fill, safeAreaPadding]}>
        {/* A back button stays in the corner when a screen changes between one pane and two. */}
        <View style={isWidthLimited && !headerProps.onBack && styles.limitedWidth}>
          <ScreenHeader {...headerProps} mainAction={isFooterInline && footer} />
        </View>
        <View style={[styles.fill, isWidthLimited && styles.limitedWidth]}>
          <View style={styles.fill}>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.scrollContent, { paddingBottom: contentPaddingBottom }]}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {Boolean(floatingAction) && (
              <View style={[styles.floatingAction, { bottom: contentInset + spacing.lg }]}>{floatingAction}</View>
            )}
          </View>
          {hasBottomFooter && (
            <View style={styles.footer}>
              <EdgeFade color={colors.background} />
              {footer}
            </View>
          )}
        </View>
      </View>
    </KeyboardAvoidingBackground>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  limitedWidth: { alignSelf: "center", width: "100%", maxWidth: sizes.maxContentWidth + 2 * sizes.gutter },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
  },
  floatingAction: {
    position: "absolute",
    right: sizes.gutter,
    borderRadius: radii.pill,
    ...floatingShadow,
  },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
}));
