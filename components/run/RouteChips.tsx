import backpackIcon from "@iconify-icons/material-symbols/backpack-outline-rounded";
import listIcon from "@iconify-icons/material-symbols/format-list-numbered-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDistance } from "@/components/points/offsetWording";
import { useWorldData } from "@/context/world";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import type { RunStop } from "@/domain/run/collectingRun";
import { getRouteLength } from "@/domain/run/legLength";
import { Chip, ChipGroup } from "@/ui/Chip";
import { Sheet } from "@/ui/Sheet";
import { PackingListSheet } from "./PackingListSheet";
import { StopList } from "./StopList";

/** The length of the remaining route. The chips open its stops and its packing list. `stops` is empty until it is planned. */
export function RouteChips({ stops }: { stops: readonly RunStop[] }): ReactElement {
  const { t } = useTranslation("run");
  const player = useWorldData(getPlayerMarker);
  const [openSheet, setOpenSheet] = useState<"stops" | "packing" | null>(null);
  const points = stops.filter(({ status }) => status === "pending").map(({ point }) => point);
  const distance = formatDistance(getRouteLength(player ? [player, ...points] : points));
  const isPlanning = stops.length === 0;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ChipGroup scroll>
        <Chip
          icon={listIcon}
          label={isPlanning ? t("setup.planning") : t("summary", { count: points.length, distance })}
          disabled={isPlanning}
          onPress={() => setOpenSheet("stops")}
        />
        <Chip
          icon={backpackIcon}
          label={t("packing.title")}
          disabled={isPlanning}
          onPress={() => setOpenSheet("packing")}
        />
      </ChipGroup>
      <Sheet title={t("stops.title")} isOpen={openSheet === "stops"} onClose={closeSheet}>
        <StopList stops={stops} />
      </Sheet>
      <PackingListSheet points={points} isOpen={openSheet === "packing"} onClose={closeSheet} />
    </>
  );
}
