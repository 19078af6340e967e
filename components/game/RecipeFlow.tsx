import arrowIcon from "@iconify-icons/material-symbols/arrow-forward-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ItemAmount } from "@/domain/game/types";
import { Icon } from "@/ui/Icon";
import { spacing } from "@/ui/theme";
import { ItemAmountList, type ItemAmountOptions } from "./ItemAmount";

interface RecipeFlowProps extends ItemAmountOptions {
  inputs: readonly ItemAmount[];
  outputs: readonly ItemAmount[];
}

/** Inputs, an arrow and outputs. The outputs wrap as a group, so that a by-product never reads as an input. */
export function RecipeFlow({ inputs, outputs, ...options }: RecipeFlowProps): ReactElement {
  const { t } = useTranslation("game");
  return (
    <ItemAmountList amounts={inputs} {...options}>
      {outputs.length > 0 && (
        <View style={styles.outputs}>
          <View accessible role="img" aria-label={t("makes")}>
            <Icon icon={arrowIcon} size={17} />
          </View>
          <View style={styles.outputList}>
            <ItemAmountList amounts={outputs} {...options} />
          </View>
        </View>
      )}
    </ItemAmountList>
  );
}

const styles = StyleSheet.create({
  outputs: { flexDirection: "row", alignItems: "center", gap: spacing.sm, maxWidth: "100%" },
  outputList: { flexShrink: 1 },
});
