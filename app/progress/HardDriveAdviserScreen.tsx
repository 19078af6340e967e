import hardDriveIcon from "@iconify-icons/material-symbols/hard-drive-outline";
import { startTransition, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdviceComparison } from "@/components/adviser/AdviceComparison";
import { AllAlternatesUnlocked, UnlockConfirmation, type UnlockOutcome } from "@/components/adviser/AdviserStates";
import { AlternatePicker } from "@/components/adviser/AlternatePicker";
import { useAdvice } from "@/components/adviser/useAdvice";
import { useSubjects } from "@/components/adviser/useSubjects";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useAvailability, useGame, useUnlockedIds } from "@/context/world";
import type { Advice } from "@/domain/adviser/adviser";
import { listLockedAlternates } from "@/domain/adviser/alternates";
import { getSetUnlockedWrites } from "@/domain/progress/unlocks";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";

export function HardDriveAdviserScreen(): ReactElement {
  const { t } = useTranslation("adviser");
  const game = useGame();
  const availability = useAvailability();
  const unlockedIds = useUnlockedIds();
  const commitWithUndo = useUndoableCommit();
  const navigation = useAppNavigation();
  const subjects = useSubjects();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  const [outcome, setOutcome] = useState<UnlockOutcome | null>(null);

  const alternates = useMemo(
    () => listLockedAlternates(game, availability, unlockedIds),
    [game, availability, unlockedIds],
  );
  // The selection outlives an unlock, so that Undo brings the comparison back.
  const isDriveUsed = outcome !== null && unlockedIds.has(outcome.unlockableId);
  const selection = selectedIds.flatMap((id) => alternates.find(({ unlockable }) => unlockable.id === id) ?? []);
  const adviceList = useAdvice(subjects, isDriveUsed || isAdding ? [] : selection);

  function unlockAlternate({ alternate: { unlockable }, effects }: Advice): void {
    setOutcome({ unlockableId: unlockable.id, name: unlockable.name, effects });
    void commitWithUndo(t("unlocked.toast"), (data) => getSetUnlockedWrites(data.unlocks, [unlockable], true));
  }

  function selectAlternates(unlockableIds: readonly string[]): void {
    startTransition(() => {
      setOutcome(null);
      setIsAdding(false);
      setSelectedIds(unlockableIds);
    });
  }

  if (isDriveUsed || alternates.length === 0) {
    const nextButton = alternates.length > 0 && (
      <Button
        label={t("nextDrive")}
        icon={hardDriveIcon}
        variant="primary"
        size="large"
        onPress={() => selectAlternates([])}
      />
    );
    return (
      <Screen title={t("title")} onBack={navigation.goBack} scroll canInlineFooter footer={nextButton}>
        {isDriveUsed ? <UnlockConfirmation {...outcome} /> : <AllAlternatesUnlocked />}
      </Screen>
    );
  }
  if (adviceList.length === 0) {
    return (
      <AlternatePicker
        alternates={alternates}
        subjects={subjects}
        initialSelection={selection}
        onCompare={selectAlternates}
      />
    );
  }
  return (
    <AdviceComparison
      adviceList={adviceList}
      subjects={subjects}
      onUnlock={unlockAlternate}
      onRemove={(removedId) => selectAlternates(selectedIds.filter((id) => id !== removedId))}
      onAdd={() => startTransition(() => setIsAdding(true))}
    />
  );
}
