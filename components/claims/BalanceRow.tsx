import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Balance } from "@/domain/map/claimBalances";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

export const BALANCE_GLYPH_SIZE = 24;

interface BalanceRowProps {
  glyph: ReactNode;
  name: string;
  balance: Balance;
  /** The figure beside the name, if it is more than the supply that gets through. */
  total?: number;
  demandLabel: "used" | "drawn";
  formatAmount: (amount: number) => string;
  /** An action under the figures. */
  children?: ReactNode;
}

/** A supply, and how much of it the built plans take. */
export function BalanceRow({
  glyph,
  name,
  balance,
  total = balance.supply,
  demandLabel,
  formatAmount,
  children,
}: BalanceRowProps): ReactElement {
  const { t } = useTranslation("claims");
  const { supply, demand, surplus } = balance;
  const tone = surplus < 0 ? "error" : "success";
  const amount = formatAmount(Math.abs(surplus));
  return (
    <View testID={`balance-${name}`} style={styles.container}>
      <View accessible style={styles.container}>
        <View style={styles.line}>
          <View style={styles.title}>
            {glyph}
            <Text variant="bodyStrong" style={styles.name}>
              {name}
            </Text>
          </View>
          <Text variant="heading" style={styles.total}>
            {formatAmount(total)}
          </Text>
        </View>
        {supply < total && (
          <Text variant="detailStrong" color="warning" style={styles.warning}>
            {t("screen.tooFast", { rate: formatAmount(supply) })}
          </Text>
        )}
        {demand > 0 && (
          <>
            <ProgressBar fraction={demand / supply} tone={tone} />
            <View style={styles.line}>
              <Text variant="detail" color="muted">
                {t(`balance.${demandLabel}`, { amount: formatAmount(demand) })}
              </Text>
              <Text variant="detailStrong" color={tone}>
                {surplus === 0 ? t("balance.even") : t(surplus < 0 ? "balance.short" : "balance.spare", { amount })}
              </Text>
            </View>
          </>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  title: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: spacing.sm },
  name: { flexShrink: 1 },
  warning: { marginLeft: BALANCE_GLYPH_SIZE + spacing.sm },
  total: { marginLeft: "auto" },
});
