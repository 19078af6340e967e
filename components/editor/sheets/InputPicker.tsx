import addIcon from "@iconify-icons/material-symbols/add-rounded";
import { useCallback, useState, type ReactElement } from "react";
import { ItemPickerSheet } from "@/components/game/ItemPickerSheet";
import type { Item } from "@/domain/game/types";
import { sumBy } from "@/domain/planner/amounts";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { Button } from "@/ui/Button";

interface InputPickerProps {
  label: string;
  /** The picker offers the items that `plan` consumes, or every item without a plan. */
  plan: SolvedPlan | null;
  listedInputs: readonly { itemId: string }[];
  onSelect: (itemId: string) => void;
}

/** The rate or quantity of `itemId` that the steps of `plan` consume. */
export function getConsumedAmount(plan: SolvedPlan | null, itemId: string): number {
  const inputs = plan?.steps.flatMap((step) => step.inputs.filter((input) => input.itemId === itemId)) ?? [];
  return sumBy(inputs, ({ amount }) => amount);
}

export function InputPicker({ label, plan, listedInputs, onSelect }: InputPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isOffered = useCallback(
    ({ id }: Item) => listedInputs.every(({ itemId }) => itemId !== id) && (!plan || getConsumedAmount(plan, id) > 0),
    [listedInputs, plan],
  );
  return (
    <>
      <Button label={label} icon={addIcon} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ItemPickerSheet
          isOpen
          title={label}
          filter={isOffered}
          onSelect={(itemId) => {
            setIsOpen(false);
            onSelect(itemId);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
