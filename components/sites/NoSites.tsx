import anywhereIcon from "@iconify-icons/material-symbols/explore-outline-rounded";
import flagIcon from "@iconify-icons/material-symbols/flag-outline-rounded";
import shortageIcon from "@iconify-icons/material-symbols/location-off-outline-rounded";
import unsolvedIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getFailureWording } from "@/components/editor/failureWording";
import { useGame } from "@/context/world";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { SupplyRow } from "./SupplyRow";
import type { PlanSites } from "./useSiteSearch";

/** Explains why a plan has no site. */
export function NoSites({ result }: { result: Exclude<PlanSites, { status: "found" }> }): ReactElement {
  const { t } = useTranslation("sites");
  const game = useGame();
  switch (result.status) {
    case "unsolved":
      return <EmptyState icon={unsolvedIcon} tone="warning" {...getFailureWording(game, result.failure)} />;
    case "usesClaims":
      return <EmptyState icon={flagIcon} title={t("usesClaims.title")} message={t("usesClaims.message")} />;
    case "noDemand": {
      const message = t(result.waterPerMin > 0 ? "noDemand.waterMessage" : "noDemand.message");
      return <EmptyState icon={anywhereIcon} title={t("noDemand.title")} message={message} />;
    }
    case "shortage":
      return (
        <>
          <Notice icon={shortageIcon} tone="warning" title={t("shortage.title")} message={t("shortage.message")} />
          <Card variant="filled">
            {result.shortages.map((supply) => (
              <SupplyRow key={supply.resourceId} {...supply} />
            ))}
          </Card>
        </>
      );
  }
}
