import flagIcon from "@iconify-icons/material-symbols/flag-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useClaimTotals } from "@/context/useClaims";
import { formatCompactNumber } from "@/domain/numbers/formatNumber";
import { Chip } from "@/ui/Chip";

/** The total rate of all claims. Opens the Claimed nodes screen. */
export function ExtractionChip(): ReactElement {
  const { t } = useTranslation(["claims", "game"]);
  const navigation = useAppNavigation();
  const { ratePerMin } = useClaimTotals();
  return (
    <Chip
      icon={flagIcon}
      label={t("chip.label")}
      value={t("game:rate.solid", { amount: formatCompactNumber(ratePerMin) })}
      onPress={() => navigation.push("ClaimedNodes")}
    />
  );
}
