import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { Button } from "@/ui/Button";
import { CheckboxRow } from "@/ui/Checkbox";
import { spacing } from "@/ui/theme";

interface LayerRowProps {
  title: string;
  count?: number;
  detail: string;
  symbol: ReactNode;
  isVisible: boolean;
  onToggle: () => void;
  onIsolate?: () => void;
}

export function OnlyButton({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation("map");
  return (
    <Button
      variant="text"
      label={t("layers.only")}
      accessibilityLabel={t("layers.onlyLabel", { name })}
      onPress={onPress}
      style={styles.onlyButton}
    />
  );
}

export function LayerRow({
  title,
  count,
  detail,
  symbol,
  isVisible,
  onToggle,
  onIsolate,
}: LayerRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <CheckboxRow
        label={title}
        title={count === undefined ? title : `${title} (${formatNumber(count)})`}
        detail={detail}
        leading={symbol}
        checked={isVisible}
        onChange={onToggle}
        style={styles.checkbox}
      />
      {onIsolate && <OnlyButton name={title} onPress={onIsolate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  checkbox: { flex: 1, gap: 8, paddingLeft: 12, paddingRight: 0, paddingVertical: spacing.xs },
  onlyButton: { paddingHorizontal: 12 },
});
