import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NumberField } from "@/components/fields/NumberField";
import { useCommit, useGame, useWorldData } from "@/context/world";
import { getItem } from "@/domain/game/lookups";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { getDeliveredAmount, getSetDeliveredWrites } from "@/domain/progress/deliveries";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { showToast } from "@/ui/Toast";
import type { PhasePart } from "./PhasePartRow";

interface DeliveryDialogProps extends PhasePart {
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function DeliveryDialog({ phase, cost, onClose }: DeliveryDialogProps): ReactElement {
  const { t } = useTranslation(["progress", "common"]);
  const game = useGame();
  const commit = useCommit();
  const deliveredAmount = useWorldData((data) => getDeliveredAmount(data, phase.id, cost));
  const [amount, setAmount] = useState(deliveredAmount);
  const [isValid, setIsValid] = useState(true);

  async function saveAmount(savedAmount: number): Promise<void> {
    const result = await commit((data) => getSetDeliveredWrites(data, phase, { ...cost, amount: savedAmount }));
    if (result.status !== "committed") return;
    onClose();
    if (result.changes.some(({ table }) => table === "unlocks")) {
      showToast(t("elevator.phaseComplete", { phase: phase.phase }), { onUndo: result.undo });
    }
  }

  return (
    <ConfirmDialog
      isOpen
      onClose={onClose}
      title={getItem(game, cost.itemId).name}
      confirmLabel={t("common:save")}
      confirmDisabled={!isValid}
      onConfirm={() => void saveAmount(amount)}
      secondaryAction={{ label: t("elevator.allDelivered"), onPress: () => void saveAmount(cost.amount) }}
    >
      <NumberField
        label={t("elevator.delivered")}
        suffix={t("elevator.deliveredOf", { amount: formatNumber(cost.amount) })}
        value={amount}
        min={0}
        max={cost.amount}
        isInteger
        autoFocus
        onChange={setAmount}
        onValidityChange={setIsValid}
        onSubmit={() => void saveAmount(amount)}
      />
    </ConfirmDialog>
  );
}
