import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { formatPower } from "@/components/editor/formatFigures";
import { formatQuantity } from "@/components/game/gameWording";
import { ItemGlyph, MachineGlyph } from "@/components/game/Glyph";
import { useOpenItemLookup } from "@/components/game/useOpenItemLookup";
import { useGame } from "@/context/world";
import { POWER_SHARD_ID, SOMERSLOOP_ID } from "@/domain/game/constants";
import { getItem, getMachine } from "@/domain/game/lookups";
import type { ItemAmount } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { Row, RowGroup } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { StatTile, StatTileGroup } from "@/ui/StatTile";
import { Text } from "@/ui/Text";

const GLYPH_SIZE = 32;

interface AmountGroupProps {
  label: string;
  amounts: readonly ItemAmount[];
  isRate: boolean;
  detail?: string;
  onPress: (amount: ItemAmount) => void;
}

function AmountGroup({ label, amounts, isRate, detail, onPress }: AmountGroupProps): ReactNode {
  const game = useGame();
  if (amounts.length === 0) return null;
  return (
    <RowGroup label={label}>
      {amounts.map((amount) => {
        const { name } = getItem(game, amount.itemId);
        const quantity = formatQuantity(game, amount, isRate);
        return (
          <Row
            key={amount.itemId}
            title={name}
            label={`${quantity} ${name}`}
            detail={detail}
            leading={<ItemGlyph itemId={amount.itemId} size={GLYPH_SIZE} />}
            trailing={<Text variant="bodyStrong">{quantity}</Text>}
            onPress={() => onPress(amount)}
          />
        );
      })}
    </RowGroup>
  );
}

export function SummarySheet({ editor: { plan }, sheets, onClose }: EditorSheetProps): ReactNode {
  const { t } = useTranslation("editor");
  const game = useGame();
  const openItemLookup = useOpenItemLookup();
  if (!plan) return null;
  const { totals } = plan;
  const isRate = plan.mode !== "batch";
  const lookUp = ({ itemId }: ItemAmount): void => openItemLookup(itemId);
  const boosters = [
    { itemId: POWER_SHARD_ID, amount: totals.shards },
    { itemId: SOMERSLOOP_ID, amount: totals.somersloops },
  ].filter(({ amount }) => amount > 0);

  return (
    <Sheet isOpen title={t("summary.title")} onClose={onClose}>
      <StatTileGroup>
        <StatTile value={formatPower(totals.powerMW)} label={t("summary.drawn")} />
        {formatPower(totals.peakPowerMW) !== formatPower(totals.powerMW) && (
          <StatTile value={formatPower(totals.peakPowerMW)} label={t("summary.peak")} />
        )}
        {totals.generatedMW > 0 && <StatTile value={formatPower(totals.generatedMW)} label={t("summary.generated")} />}
        <StatTile
          value={formatNumber(totals.wholeMachineCount)}
          label={t("unit.machines", { count: totals.wholeMachineCount })}
        />
      </StatTileGroup>
      <AmountGroup label={t("summary.raw")} amounts={totals.raw} isRate={isRate} onPress={lookUp} />
      <AmountGroup label={t("summary.manual")} amounts={totals.manual} isRate={isRate} onPress={lookUp} />
      <AmountGroup label={t("supply.title")} amounts={totals.supplied} isRate={isRate} onPress={lookUp} />
      <AmountGroup
        label={t(isRate ? "summary.surplus" : "summary.leftovers")}
        amounts={totals.surplus}
        isRate={isRate}
        detail={t("surplus.hint")}
        onPress={(surplus) => sheets.push({ kind: "surplus", surplus })}
      />
      {totals.machines.length > 0 && (
        <RowGroup label={t("summary.machines")}>
          {totals.machines.map(({ machineId, wholeMachineCount }) => (
            <Row
              key={machineId}
              title={getMachine(game, machineId).name}
              leading={<MachineGlyph machineId={machineId} size={GLYPH_SIZE} />}
              trailing={<Text variant="bodyStrong">{`${formatNumber(wholeMachineCount)}×`}</Text>}
            />
          ))}
        </RowGroup>
      )}
      <AmountGroup label={t("summary.boosters")} amounts={boosters} isRate={false} onPress={lookUp} />
    </Sheet>
  );
}
