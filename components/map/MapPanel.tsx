import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import closeIcon from "@iconify-icons/material-symbols/close-rounded";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { IconButton } from "@/ui/IconButton";
import { createThemedStyles, floatingShadow, radii, sizes, spacing, springs } from "@/ui/theme";

export const SIDE_PANEL_WIDTH = 360;
export const PANEL_MARGIN = spacing.sm;

const HANDLE_HEIGHT = 18;
const OPENING_TIMEOUT_MS = 700;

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
  const sheetRef = useRef<BottomSheet>(null);
  const [hasOpened, setHasOpened] = useState(false);

  // On Android a sheet that mounts while the JS thread is busy can stay off-screen (gorhom/bottom-sheet#2721).
  useEffect(() => {
    if (hasOpened) return;
    const timer = setTimeout(() => sheetRef.current?.snapToIndex(0), OPENING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasOpened]);

  return (
    <BottomSheet
      ref={sheetRef}
      detached
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      bottomInset={bottomInset + PANEL_MARGIN}
      maxDynamicContentSize={maxHeight}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose
      animationConfigs={springs.control}
      handleComponent={null}
      backgroundComponent={null}
      style={[styles.card, { marginHorizontal: Math.max(PANEL_MARGIN, (containerWidth - sizes.maxSheetWidth) / 2) }]}
      onChange={() => setHasOpened(true)}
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
        <View style={styles.content}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

export function SidePanel({ onClose, children }: PanelProps): ReactElement {
  const { t } = useTranslation("map");
  const styles = useStyles();
  return (
    <>
      <IconButton icon={closeIcon} label={t("card.close")} onPress={onClose} style={styles.closeButton} />
      <ScrollView style={[styles.card, styles.sideCard]} contentContainerStyle={[styles.content, styles.sideContent]}>
        {children}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.sheet + spacing.xs, backgroundColor: colors.surface, ...floatingShadow },
  sideCard: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
  handle: { alignSelf: "center", justifyContent: "center", height: HANDLE_HEIGHT, paddingHorizontal: spacing.lg },
  grabber: { width: 50, height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  sideContent: { paddingTop: spacing.md },
  closeButton: { alignSelf: "flex-end", marginBottom: spacing.sm, ...floatingShadow },
}));
