import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getWorldName } from "@/components/settings/worldName";
import type { ImportDestination } from "@/context/saveImport";
import { useWorldState } from "@/context/world";
import type { LoadedSave } from "@/domain/save-file/readSaveFile";
import { findImportWarning } from "@/domain/save-import/worldBinding";
import { getSingleRow } from "@/domain/world/worldData";
import { formatDateTime, formatDuration } from "@/locales/formatTime";
import { Notice } from "@/ui/Notice";
import { ChoiceRows } from "./ChoiceRows";

interface DestinationPickerProps {
  loadedSave: LoadedSave;
  destinations: readonly ImportDestination[];
  value: ImportDestination;
  onChange: (destination: ImportDestination) => void;
}

/** Shows the choice of world only when there is one, and the warning that applies to the chosen world. */
export function DestinationPicker({ loadedSave, destinations, value, onChange }: DestinationPickerProps): ReactElement {
  const { t } = useTranslation("saveImport");
  const activeWorldId = useWorldState((state) => state.activeWorldId);
  const link = getSingleRow(value.data, "saveLink");
  const warning = findImportWarning(loadedSave, link);
  const choices = destinations.map((destination) => {
    const { world } = destination;
    if (!world)
      return { value: destination, title: t("destination.newWorld"), detail: t("destination.newWorldDetail") };
    const detail = t(world.id === activeWorldId ? "destination.activeDetail" : "destination.boundDetail");
    return { value: destination, title: getWorldName(world), detail };
  });
  return (
    <>
      {choices.length > 1 && (
        <ChoiceRows label={t("destination.label")} choices={choices} value={value} onChange={onChange} />
      )}
      {link && warning && (
        <Notice
          tone="warning"
          title={t(`warning.${warning}.title`)}
          message={t(`warning.${warning}.message`, {
            savedAt: formatDateTime(link.savedAt),
            duration: formatDuration(link.playDurationSec),
          })}
        />
      )}
    </>
  );
}
