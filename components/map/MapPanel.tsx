import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import closeIcon from "@iconify-icons/material-symbols/close-rounded";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { IconButton } from "@/ui/IconButton";
import { BaseSheet } from "@/ui/Sheet/BaseSheet";
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from "@/ui/theme";

export const SIDE_PANEL_WIDTH = 370;
export const PANEL_MARGIN = spacing.sm;

const HANDLE_HEIGHT = 18;
const CARD_RADIUS = radii.sheet + spacing.xs;
const ESTIMATED_FOOTER_HEIGHT = 79;

interface PanelProps {
  /** Stays at the bottom while `children` scroll or change in height. */
  actions: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

interface BottomPanelProps extends PanelProps {
  containerWidth: number;
  maxHeight: number;
  bottomInset: number;
  onHeightChange: (height: number) => void;
}

/** A floating sheet that leaves the map usable. Dragging it down closes it. */
export function BottomPanel(props: BottomPanelProps): ReactElement {
  const { containerWidth, maxHeight, bottomInset, actions, onHeightChange, onClose, children } = props;
  const { t } = useTranslation("map");
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(ESTIMATED_FOOTER_HEIGHT);
  return (
    <BaseSheet
      detached
      bottomInset={bottomInset + PANEL_MARGIN}
      maxDynamicContentSize={maxHeight}
      handleComponent={null}
      backgroundComponent={null}
      // The library animates the height with its default curve. The same curve for the position keeps the bottom edge still.
      animationConfigs={undefined}
      style={[styles.card, { marginHorizontal: Math.max(PANEL_MARGIN, (containerWidth - sizes.maxSheetWidth) / 2) }]}
      onClose={onClose}
    >
      <BottomSheetScrollView onContentSizeChange={(_, height) => onHeightChange(Math.min(height, maxHeight))}>
        <Pressable
          role="button"
          aria-label={t("card.close")}
          hitSlop={spacing.md}
          onPress={onClose}
          style={styles.handle}
        >
          <View style={styles.grabber} />
        </Pressable>
        <View style={[styles.content, { paddingBottom: footerHeight }]} onAccessibilityEscape={onClose}>
          {children}
        </View>
      </BottomSheetScrollView>
      <View
        style={[styles.footer, styles.pinned]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        onAccessibilityEscape={onClose}
      >
        {actions}
      </View>
    </BaseSheet>
  );
}

/** Anchored at the bottom, so that its buttons keep their position from one result to the next. */
export function SidePanel({ actions, onClose, children }: PanelProps): ReactElement {
  const { t } = useTranslation("map");
  const styles = useStyles();
  return (
    <View style={styles.sidePanel} onAccessibilityEscape={onClose}>
      <View style={[styles.card, styles.sideCard]}>
        <ScrollView contentContainerStyle={[styles.content, styles.sideContent]}>{children}</ScrollView>
        <View style={styles.footer}>{actions}</View>
      </View>
      <IconButton icon={closeIcon} label={t("card.close")} onPress={onClose} style={floatingShadow} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: CARD_RADIUS, backgroundColor: colors.surface, ...floatingShadow },
  sidePanel: { flexDirection: "column-reverse", alignItems: "flex-start", gap: spacing.sm, pointerEvents: "box-none" },
  sideCard: { flexShrink: 1, width: SIDE_PANEL_WIDTH, maxHeight: "100%" },
  handle: { alignSelf: "center", justifyContent: "center", height: HANDLE_HEIGHT, paddingHorizontal: spacing.lg },
  grabber: { width: 50, height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
  pinned: { position: "absolute", right: 0, bottom: 0, left: 0 },
  footer: {
    padding: spacing.md,
    paddingTop: spacing.sm,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  sideContent: { paddingTop: spacing.md },
}));
