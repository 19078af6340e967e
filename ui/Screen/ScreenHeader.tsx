import backIcon from "@iconify-icons/material-symbols/arrow-back-rounded";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { sizes, spacing, useIsShort } from "@/ui/theme";

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** Shows the compact header with a back button in place of the large title. */
  onBack?: () => void;
  actions?: ReactNode;
  mainAction?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, onBack, actions, mainAction }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isShort = useIsShort();
  const isLarge = !onBack && !isShort;
  return (
    <View style={[styles.header, isLarge && styles.largeHeader, isShort && styles.shortHeader]}>
      {onBack && <IconButton icon={backIcon} label={t("back")} onPress={onBack} />}
      <View style={isLarge ? styles.largeTitles : styles.compactTitles}>
        {eyebrow !== undefined && (
          <Text variant="eyebrow" numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        <Text
          role="heading"
          variant={isLarge ? "display" : "figure"}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
      </View>
      {actions !== undefined && <View style={styles.actions}>{actions}</View>}
      {Boolean(mainAction) && <View style={styles.mainAction}>{mainAction}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  largeHeader: { flexWrap: "wrap", paddingTop: spacing.md },
  shortHeader: { minHeight: sizes.shortHeaderHeight, paddingVertical: spacing.xs },
  compactTitles: { flex: 1 },
  largeTitles: { flexGrow: 1, flexShrink: 1 },
  mainAction: { width: "50%" },
  actions: { flexDirection: "row", alignItems: "center", gap: 8 },
});
