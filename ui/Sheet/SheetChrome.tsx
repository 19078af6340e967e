import { BottomSheetFooter, type BottomSheetBackdropProps, type BottomSheetFooterProps } from "@gorhom/bottom-sheet";
import closeIcon from "@iconify-icons/material-symbols/close-rounded";
import { createContext, use, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EDGE_FADE_HEIGHT, EdgeFade } from "@/ui/EdgeFade";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes, spacing, useTheme } from "@/ui/theme";

export interface SheetChromeProps {
  title: string;
  eyebrow?: string;
  /** Before the title, such as a glyph tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays under the title while the content scrolls, such as a search field. */
  header?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}

interface SheetChrome extends SheetChromeProps {
  hasCloseButton: boolean;
  onHeaderHeightChange?: (height: number) => void;
  footerHeight: number;
  onFooterHeightChange: (height: number) => void;
}

// The library takes its parts as component types, which must stay the same between renders; their props arrive here.
export const SheetChromeContext = createContext<SheetChrome | null>(null);

function useSheetChrome(): SheetChrome {
  const chrome = use(SheetChromeContext);
  if (!chrome) throw new Error("Sheet parts must be rendered inside SheetChromeContext.");
  return chrome;
}

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const { onClose } = useSheetChrome();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable onPress={onClose} style={styles.backdrop} />
    </Animated.View>
  );
}

export function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

export function SheetHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, eyebrow, leading, trailing, header, onClose, hasCloseButton, onHeaderHeightChange } = useSheetChrome();
  return (
    <View style={styles.header} onLayout={({ nativeEvent }) => onHeaderHeightChange?.(nativeEvent.layout.height)}>
      <Pressable
        role="button"
        aria-label={t("close")}
        aria-hidden={hasCloseButton}
        onPress={onClose}
        style={styles.grabberArea}
      >
        <View style={styles.grabber} />
      </Pressable>
      <View style={styles.titleRow}>
        {leading}
        <View style={styles.titles}>
          {eyebrow !== undefined && (
            <Text variant="eyebrow" numberOfLines={2}>
              {eyebrow}
            </Text>
          )}
          <Text role="heading" variant="figure" numberOfLines={5} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </View>
        {trailing}
        {hasCloseButton && <IconButton icon={closeIcon} label={t("close")} onPress={onClose} />}
      </View>
      {Boolean(header) && <View style={styles.headerContent}>{header}</View>}
    </View>
  );
}

export function SheetFooter(footerProps: BottomSheetFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { footer, onFooterHeightChange } = useSheetChrome();
  return (
    <BottomSheetFooter {...footerProps}>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        onLayout={({ nativeEvent }) => onFooterHeightChange(nativeEvent.layout.height)}
      >
        <EdgeFade color={colors.surface} />
        {footer}
      </View>
    </BottomSheetFooter>
  );
}

/** Ends the scrolling content, which the footer or the home indicator would otherwise cover. */
export function SheetBottomSpacer(): ReactElement {
  const insets = useSafeAreaInsets();
  const { footer, footerHeight } = useSheetChrome();
  return <View style={{ height: footer ? footerHeight + EDGE_FADE_HEIGHT : insets.bottom + spacing.lg }} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  header: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  grabberArea: { alignSelf: "center", paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  grabber: { width: 50, height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
  headerContent: { gap: spacing.xs, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.xs, backgroundColor: colors.surface },
}));
