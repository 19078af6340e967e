import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ItemGlyph } from "@/components/game/Glyph";
import { getPurityLabel } from "@/components/points/pointWording";
import { useCommit, useGame, useMapData } from "@/context/world";
import { PURITIES } from "@/domain/game/constants";
import { getItem } from "@/domain/game/lookups";
import type { MapPoint } from "@/domain/game/types";
import { getNodeOverrideWrite } from "@/domain/world/worldSettings";
import { Chip, ChipGroup } from "@/ui/Chip";
import { SectionLabel } from "@/ui/SectionLabel";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";

interface NodeOverrideSheetProps {
  /** A node, a well core or a well satellite of the active world's map. */
  point: MapPoint;
  isOpen: boolean;
  onClose: () => void;
}

export function NodeOverrideSheet({ point, isOpen, onClose }: NodeOverrideSheetProps): ReactElement {
  const { t } = useTranslation("settings");
  const game = useGame();
  const mapData = useMapData();
  const commit = useCommit();
  const pointType = point.wellId ? "wellCore" : point.type;
  const extractors = [...game.machines.values()].filter((machine) => machine.pointType === pointType);
  const resourceIds = [...new Set(extractors.flatMap((machine) => machine.resourceIds ?? []))];

  function setResource(resourceId: string): void {
    // A well has one resource, so the change covers its core and every satellite.
    const coreId = point.wellId ?? point.id;
    const pointIds = [coreId, ...(mapData.satellitesByWellId.get(coreId) ?? []).map(({ id }) => id)];
    void commit((data) => pointIds.map((pointId) => getNodeOverrideWrite(data, pointId, { resourceId })));
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} eyebrow={t("nodeOverride.eyebrow")} title={t("nodeOverride.title")}>
      <SectionLabel label={t("nodeOverride.resource")} />
      <ChipGroup>
        {resourceIds.map((resourceId) => (
          <Chip
            key={resourceId}
            role="radio"
            label={getItem(game, resourceId).name}
            leading={<ItemGlyph itemId={resourceId} variant="bare" />}
            selected={resourceId === point.resourceId}
            onPress={() => setResource(resourceId)}
          />
        ))}
      </ChipGroup>
      {point.purity && (
        <>
          <SectionLabel label={t("nodeOverride.purity")} />
          <SegmentedControl
            label={t("nodeOverride.purity")}
            options={PURITIES.map((purity) => ({ value: purity, label: getPurityLabel(purity) }))}
            value={point.purity}
            onChange={(purity) => void commit((data) => [getNodeOverrideWrite(data, point.id, { purity })])}
          />
        </>
      )}
    </Sheet>
  );
}
