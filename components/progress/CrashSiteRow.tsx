import mapIcon from "@iconify-icons/material-symbols/location-on-outline-rounded";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatItemAmount } from "@/components/game/gameWording";
import { formatOffset } from "@/components/points/offsetWording";
import { PointBadges } from "@/components/points/PointBadges";
import { formatPower } from "@/components/points/pointWording";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useCommit, useGame, useWorldData } from "@/context/world";
import { getToggleCollectedWrites } from "@/domain/map/collected";
import { getOffset } from "@/domain/map/geometry";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import type { CrashSite } from "@/domain/progress/crashSites";
import { IconButton } from "@/ui/IconButton";
import { showToast } from "@/ui/Toast";
import { ChecklistCard, ChecklistRow } from "./ChecklistRow";

interface CrashSiteRowProps {
  site: CrashSite;
  offersUndo: boolean;
}

export const CrashSiteRow = memo(function CrashSiteRow({ site, offersUndo }: CrashSiteRowProps) {
  const { t } = useTranslation(["progress", "points"]);
  const { point } = site;
  const game = useGame();
  const commit = useCommit();
  const navigation = useAppNavigation();
  const isOpened = useWorldData(({ collected }) => collected.has(point.id));
  const marker = useWorldData(getPlayerMarker);
  const name = t("crashSites.name", { region: site.regionName, number: site.siteNumber });
  const offsetLabel = marker ? formatOffset(getOffset(marker, point)) : undefined;

  const { requirement, hazards = [] } = point;
  const requirementLabel = requirement
    ? t("points:requirement.needs", {
        requirement: "powerMW" in requirement ? formatPower(requirement.powerMW) : formatItemAmount(game, requirement),
      })
    : t("points:requirement.none");
  const hazardLabels = hazards.map((hazard) => t(`points:hazard.${hazard}`));

  async function toggleOpened(): Promise<void> {
    const result = await commit((data) => getToggleCollectedWrites(data, point, new Date().toISOString()));
    if (result.status === "committed" && offersUndo)
      showToast(t("crashSites.opened", { name }), { onUndo: result.undo });
  }

  return (
    <ChecklistCard>
      <ChecklistRow
        title={name}
        note={offsetLabel}
        description={[requirementLabel, ...hazardLabels, offsetLabel].filter(Boolean).join(". ")}
        checked={isOpened}
        onChange={() => void toggleOpened()}
        action={
          <IconButton
            icon={mapIcon}
            label={t("crashSites.showOnMap", { name })}
            variant="text"
            color={isOpened ? "muted" : "accent"}
            onPress={() => navigation.push("Map", { focus: { pointId: point.id } })}
          />
        }
      >
        <PointBadges point={point} />
      </ChecklistRow>
    </ChecklistCard>
  );
});
