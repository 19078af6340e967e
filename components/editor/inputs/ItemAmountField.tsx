import removeIcon from "@iconify-icons/material-symbols/close-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NumberField } from "@/components/fields/NumberField";
import { ItemGlyph } from "@/components/game/Glyph";
import { useGame } from "@/context/world";
import { getItem, isFluid } from "@/domain/game/lookups";
import { formatNumberInput } from "@/domain/numbers/formatNumber";
import { QUANTITY_RULES, RATE_RULES } from "@/domain/planner/planLimits";
import { IconButton } from "@/ui/IconButton";
import { spacing } from "@/ui/theme";
import { INPUT_GLYPH_SIZE, InputSubject } from "./InputSubject";

const COMPUTED_RATE_DIGIT_COUNT = 5;

/** A computed rate, such as the product of a surplus, has more decimals than a field can show. */
function shortenAmount(amount: number): number {
  return Number(formatNumberInput(amount)) === amount ? amount : Number(amount.toPrecision(COMPUTED_RATE_DIGIT_COUNT));
}

interface ItemAmountFieldProps {
  itemId: string;
  /** "share" is a target's proportion in a maximised plan. */
  unit: "rate" | "quantity" | "share";
  /** Names the field for screen readers, if it is not a target. */
  label?: string;
  /** Null shows the item without a field. */
  amount: number | null;
  detail?: string;
  onChange: (amount: number) => void;
  onReplace?: () => void;
  onRemove?: () => void;
}

export function ItemAmountField({
  itemId,
  unit,
  label,
  amount,
  detail,
  onChange,
  onReplace,
  onRemove,
}: ItemAmountFieldProps): ReactElement {
  const { t } = useTranslation("editor");
  const item = getItem(useGame(), itemId);
  const subject = (
    <InputSubject
      glyph={<ItemGlyph itemId={itemId} size={INPUT_GLYPH_SIZE} />}
      title={item.name}
      detail={detail}
      action={onReplace && { label: t("target.replace", { item: item.name }), onPress: onReplace }}
    />
  );
  const removeButton = onRemove && (
    <IconButton
      icon={removeIcon}
      label={t("target.remove", { item: item.name })}
      onPress={onRemove}
      style={styles.remove}
    />
  );
  if (amount === null) {
    return (
      <View style={styles.row}>
        {subject}
        {removeButton}
      </View>
    );
  }

  const suffixByUnit = {
    rate: t("unit.perMinute"),
    quantity: isFluid(item) ? t("unit.cubicMetres") : undefined,
    share: t("unit.parts"),
  };
  return (
    <NumberField
      {...(unit === "quantity" ? QUANTITY_RULES : RATE_RULES)}
      variant="compact"
      label={label ?? t(`target.${unit}`, { item: item.name })}
      suffix={suffixByUnit[unit]}
      value={shortenAmount(amount)}
      onChange={onChange}
      leading={subject}
      trailing={removeButton}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  remove: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
