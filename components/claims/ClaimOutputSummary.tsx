import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { formatQuantity } from "@/components/game/gameWording";
import { useAvailability, useGame, useMapData } from "@/context/world";
import { getShardCount } from "@/domain/game/formulas";
import type { MapPoint } from "@/domain/game/types";
import type { ClaimOutput } from "@/domain/map/claims";
import { Notice } from "@/ui/Notice";
import { StatTile, StatTileGroup } from "@/ui/StatTile";
import { formatClaimOutput } from "./claimWording";

interface ClaimOutputProps {
  point: MapPoint;
  output: ClaimOutput;
}

export function ClaimOutputTiles({ point, output, clockPct }: ClaimOutputProps & { clockPct: number }): ReactElement {
  const { t } = useTranslation("claims");
  const game = useGame();
  const satellites = useMapData().satellitesByWellId.get(point.id);
  const powerRange = point.purity && output.machine.powerByPurityMW?.[point.purity];
  const shardCount = getShardCount(clockPct);

  function getOutputLabel(): string {
    if (powerRange) return t("controls.geyserOutput", { min: powerRange.min, max: powerRange.max });
    return satellites ? t("controls.wellOutput", { count: satellites.length }) : output.machine.name;
  }

  return (
    <StatTileGroup>
      <StatTile value={formatClaimOutput(game, point, output)} label={getOutputLabel()} />
      {output.machine.canOverclock && (
        <StatTile value={String(shardCount)} label={t("controls.shards", { count: shardCount })} />
      )}
    </StatTileGroup>
  );
}

export function ClaimWarning({
  point: { resourceId },
  output,
  style,
}: ClaimOutputProps & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation("claims");
  const game = useGame();
  const { isUnlocked } = useAvailability();
  const { machine, exceededTransport, deliverablePerMin } = output;
  const sentences: string[] = [];
  if (!isUnlocked(machine)) sentences.push(t("controls.lockedMachine", { machine: machine.name }));
  if (exceededTransport && resourceId) {
    const rate = formatQuantity(game, { itemId: resourceId, amount: deliverablePerMin }, true);
    sentences.push(t("controls.exceedsTransport", { transport: exceededTransport.name, rate }));
  }
  if (sentences.length === 0) return null;
  return <Notice tone={exceededTransport ? "warning" : "neutral"} message={sentences.join(" ")} style={style} />;
}
