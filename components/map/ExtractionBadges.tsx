import flagIcon from "@iconify-icons/material-symbols/flag-rounded";
import wellIcon from "@iconify-icons/material-symbols/hub-outline-rounded";
import warningIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatClaimOutput, formatPercent } from "@/components/claims/claimWording";
import { formatPurityCounts } from "@/components/points/pointWording";
import { useClaimContext } from "@/context/useClaims";
import { useWorldData } from "@/context/world";
import { DEFAULT_CLOCK_PCT } from "@/domain/game/constants";
import type { MapPoint } from "@/domain/game/types";
import { getClaimOutput, getDefaultClaimSettings } from "@/domain/map/claims";
import { Badge } from "@/ui/Badge";

/** What `point` yields under its claim, or would yield if it were claimed now. */
export function ExtractionBadges({ point }: { point: MapPoint }): ReactElement {
  const { t } = useTranslation("map");
  const context = useClaimContext();
  const claim = useWorldData((data) => data.claims.get(point.id));
  const settings = claim ?? getDefaultClaimSettings(context, point);
  const output = getClaimOutput(context, point, settings);
  const satellites = context.mapData.satellitesByWellId.get(point.id);
  const facts = [
    satellites ? t("card.wellTotal") : output.machine.name,
    ...(settings.clockPct === DEFAULT_CLOCK_PCT ? [] : [formatPercent(settings.clockPct)]),
    formatClaimOutput(context.game, point, output),
  ];
  return (
    <>
      {satellites && (
        <Badge
          icon={wellIcon}
          label={t("card.satellites", { count: satellites.length, purities: formatPurityCounts(satellites) })}
        />
      )}
      <Badge icon={claim && flagIcon} tone={claim && "accent"} label={facts.join(" · ")} />
      {claim && output.exceededTransport && (
        <Badge
          tone="warning"
          icon={warningIcon}
          label={t("card.tooFast", { transport: output.exceededTransport.name })}
        />
      )}
    </>
  );
}
