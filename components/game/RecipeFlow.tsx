import arrowIcon from "@iconify-icons/material-symbols/arrow-forward-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ItemAmount as ItemAmountValue } from "@/domain/game/types";
import { Icon } from "@/ui/Icon";
import { spacing } from "@/ui/theme";
import { ItemAmount, ItemAmountList, type ItemAmountOptions } from "./ItemAmount";

interface RecipeFlowProps extends ItemAmountOptions {
  inputs: readonly ItemAmountValue[];
  outputs: readonly ItemAmountValue[];
}

/** Inputs, an arrow and outputs on wrapping lines. The arrow wraps together with the first output. */
export function RecipeFlow({ inputs, outputs, ...options }: RecipeFlowProps): ReactElement {
  const { t } = useTranslation("game");
  return (
    <ItemAmountList amounts={inputs} {...options}>
      {outputs.map(({ itemId, amount }, index) => (
        <View key={itemId} style={styles.output}>
          {index === 0 && (
            <View accessible role="img" aria-label={t("makes")}>
              <Icon icon={arrowIcon} size={17} />
            </View>
          )}
          <View style={styles.amount}>
            <ItemAmount itemId={itemId} amount={amount} {...options} />
          </View>
        </View>
      ))}
    </ItemAmountList>
  );
}

const styles = StyleSheet.create({
  output: { flexDirection: "row", alignItems: "center", gap: spacing.sm, maxWidth: "100%" },
  amount: { flexShrink: 1 },
});
