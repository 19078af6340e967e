import routeIcon from "@iconify-icons/material-symbols/route-outline";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/context/useAppNavigation";
import { Chip } from "@/ui/Chip";
import { useRunProgress } from "./useRunProgress";

/** Opens the collecting run, and shows the progress of one that has started. */
export function RunChip(): ReactElement {
  const { t } = useTranslation("run");
  const navigation = useAppNavigation();
  const progress = useRunProgress();
  return (
    <Chip
      icon={routeIcon}
      label={t(progress ? "chip.active" : "chip.idle")}
      value={progress ? `${progress.collectedCount + progress.skippedCount}/${progress.stops.length}` : undefined}
      onPress={() => navigation.push("CollectingRun")}
    />
  );
}
