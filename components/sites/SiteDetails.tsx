import waterIcon from "@iconify-icons/material-symbols/water-drop-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatQuantity } from "@/components/game/gameWording";
import { useAvailability, useGame } from "@/context/world";
import { WATER_ID } from "@/domain/game/constants";
import type { Site } from "@/domain/sites/siteSelection";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { SupplyRow } from "./SupplyRow";

export function SiteDetails({ site, waterPerMin }: { site: Site; waterPerMin: number }): ReactElement {
  const { t } = useTranslation("sites");
  const game = useGame();
  const { bestMiner, bestBelt } = useAvailability();
  return (
    <>
      <Card variant="filled">
        {site.resources.map((supply) => (
          <SupplyRow key={supply.resourceId} {...supply} />
        ))}
        {site.nodes.some(({ settings }) => settings.minerTier !== null) && (
          <Text variant="detail" color="muted">
            {t("basis", { miner: bestMiner.name, belt: bestBelt.name })}
          </Text>
        )}
      </Card>
      {waterPerMin > 0 && (
        <Notice
          icon={waterIcon}
          message={t("water", { rate: formatQuantity(game, { itemId: WATER_ID, amount: waterPerMin }, true) })}
        />
      )}
    </>
  );
}
