import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatNumber, formatNumberInput } from "@/domain/numbers/formatNumber";
import type { NumberInputResult, NumberRules } from "@/domain/numbers/parseNumberInput";
import { Chip, ChipGroup } from "@/ui/Chip";
import { FieldError } from "@/ui/TextField";

interface NumberInputErrorProps {
  result: NumberInputResult;
  rules: NumberRules;
  onChooseValue: (value: number) => void;
}

export function NumberInputError({ result, rules, onChooseValue }: NumberInputErrorProps): ReactNode {
  const { t } = useTranslation("shell");
  if (result.status === "valid") return null;
  if (result.status !== "ambiguous") {
    const limits = { min: formatNumberInput(rules.min), max: formatNumber(rules.max) };
    return <FieldError message={t(`number.${result.status}`, limits)} />;
  }
  const { wholeValue, decimalValue } = result;
  return (
    <>
      <FieldError message={t("number.ambiguous", { wholeValue, decimalValue })} />
      <ChipGroup>
        {[wholeValue, decimalValue]
          .filter((value) => value >= rules.min)
          .map((value) => (
            <Chip key={value} raised label={t("number.useValue", { value })} onPress={() => onChooseValue(value)} />
          ))}
      </ChipGroup>
    </>
  );
}
