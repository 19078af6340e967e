import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import closeIcon from "@iconify-icons/material-symbols/close-rounded";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { IconButton } from "@/ui/IconButton";
import { BaseSheet } from "@/ui/Sheet/BaseSheet";
import { createThemedStyles, floatingShadow, radii, sizes, spacing, useIsShort } from "@/ui/theme";

export const SIDE_PANEL_WIDTH = 370;
export const PANEL_MARGIN = spacing.sm;

const HANDLE_HEIGHT = 18;

interface PanelProps {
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
  const { containerWidth, maxHeight, bottomInset, onHeightChange, onClose, children } = props;
  const { t } = useTranslation("map");
  const styles = useStyles();
  return (
    <BaseSheet
      detached
      bottomInset={bottomInset + PANEL_MARGIN}
      maxDynamicContentSize={maxHeight}
      handleComponent={null}
      backgroundComponent={null}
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
        <View style={styles.content} onAccessibilityEscape={onClose}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BaseSheet>
  );
}

export function SidePanel({ onClose, children }: PanelProps): ReactElement {
  const { t } = useTranslation("map");
  const styles = useStyles();
  // The card keeps clear of toasts, which are at the top of a short window and at the bottom of any other.
  const flexDirection = useIsShort() ? "column-reverse" : "row";
  return (
    <View style={[styles.sidePanel, { flexDirection }]} onAccessibilityEscape={onClose}>
      <ScrollView style={[styles.card, styles.sideCard]} contentContainerStyle={[styles.content, styles.sideContent]}>
        {children}
      </ScrollView>
      <IconButton icon={closeIcon} label={t("card.close")} onPress={onClose} style={floatingShadow} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.sheet + spacing.xs, backgroundColor: colors.surface, ...floatingShadow },
  sidePanel: { alignItems: "flex-start", gap: spacing.sm, pointerEvents: "box-none" },
  sideCard: { flexGrow: 0, width: SIDE_PANEL_WIDTH, maxHeight: "100%" },
  handle: { alignSelf: "center", justifyContent: "center", height: HANDLE_HEIGHT, paddingHorizontal: spacing.lg },
  grabber: { width: 50, height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  sideContent: { paddingTop: spacing.md },
}));
