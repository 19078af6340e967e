import addIcon from "@iconify-icons/material-symbols/add-rounded";
import unlockIcon from "@iconify-icons/material-symbols/lock-open-right-outline-rounded";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AdviceCard } from "@/components/adviser/AdviceCard";
import {
  AdviserIntro,
  AllAlternatesUnlocked,
  UnlockConfirmation,
  type UnlockOutcome,
} from "@/components/adviser/AdviserStates";
import { getScopeLabel } from "@/components/adviser/adviserWording";
import { AlternatePickerSheet } from "@/components/adviser/AlternatePickerSheet";
import { useAdvice } from "@/components/adviser/useAdvice";
import { useSubjects } from "@/components/adviser/useSubjects";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useAvailability, useGame, useUnlockedIds } from "@/context/world";
import { isComplete, type Advice } from "@/domain/adviser/adviser";
import { listLockedAlternates } from "@/domain/adviser/alternates";
import { rankAdvice } from "@/domain/adviser/ranking";
import { getSetUnlockedWrites } from "@/domain/progress/unlocks";
import { Button } from "@/ui/Button";

import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { sizes, spacing, useIsWide } from "@/ui/theme";

export function HardDriveAdviserScreen(): ReactElement {
  const { t } = useTranslation("adviser");
  const game = useGame();
  const availability = useAvailability();
  const unlockedIds = useUnlockedIds();
  const commitWithUndo = useUndoableCommit();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const subjects = useSubjects();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [outcome, setOutcome] = useState<UnlockOutcome | null>(null);

  const alternates = useMemo(
    () => listLockedAlternates(game, availability, unlockedIds),
    [game, availability, unlockedIds],
  );
  // The selection outlives an unlock, so that Undo brings the comparison back.
  const isDriveUsed = outcome !== null && unlockedIds.has(outcome.unlockableId);
  const offered = isDriveUsed
    ? []
    : selectedIds.flatMap((id) => alternates.find(({ unlockable }) => unlockable.id === id) ?? []);
  const adviceList = useAdvice(subjects, offered);
  // Cards keep the order of selection until every result is in, so that they move only once.
  const ranked = adviceList.every(isComplete) ? rankAdvice(adviceList) : null;
  const winner = ranked?.find(({ effects }) => effects.length > 0);

  function unlockAlternate({ alternate: { unlockable }, effects }: Advice): void {
    setOutcome({ unlockableId: unlockable.id, name: unlockable.name, effects });
    void commitWithUndo(t("unlocked.toast"), (data) => getSetUnlockedWrites(data.unlocks, [unlockable], true));
  }

  function selectAlternates(unlockableIds: readonly string[]): void {
    setOutcome(null);
    setSelectedIds(unlockableIds);
  }

  function openPicker(): void {
    setIsPickerOpen(true);
  }

  function renderContent(): ReactNode {
    if (isDriveUsed) return <UnlockConfirmation {...outcome} />;
    if (offered.length === 0) {
      return alternates.length > 0 ? <AdviserIntro subjects={subjects} /> : <AllAlternatesUnlocked />;
    }
    return (
      <>
        <Text variant="detail" color="muted">
          {subjects.length > 0 ? t("scopeNote", { scope: getScopeLabel(subjects) }) : t("intro.noSubjects")}
        </Text>
        <View style={[styles.cards, isWide && styles.wideCards]}>
          {(ranked ?? adviceList).map((advice) => (
            <View key={advice.alternate.unlockable.id} style={isWide && styles.wideCard}>
              <AdviceCard
                advice={advice}
                isWinner={advice === winner}
                onUnlock={() => unlockAlternate(advice)}
                onRemove={() => selectAlternates(selectedIds.filter((id) => id !== advice.alternate.unlockable.id))}
              />
            </View>
          ))}
        </View>
        {winner && <Button label={t("addRecipe")} icon={addIcon} onPress={openPicker} style={styles.action} />}
      </>
    );
  }

  const mainAction = winner
    ? {
        label: t("unlock", { name: winner.alternate.unlockable.name }),
        icon: unlockIcon,
        onPress: () => unlockAlternate(winner),
      }
    : { label: t(offered.length > 0 ? "addRecipe" : "pickRecipes"), icon: addIcon, onPress: openPicker };

  return (
    <Screen
      title={t("title")}
      onBack={navigation.goBack}
      scroll
      fullWidth={isWide && offered.length > 1}

      footer={alternates.length > 0 && <Button {...mainAction} variant="primary" size="large" style={styles.action} />}
    >
      {renderContent()}
      <AlternatePickerSheet
        isOpen={isPickerOpen}
        alternates={alternates}
        selected={offered}
        onChange={selectAlternates}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  wideCards: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  wideCard: { flexGrow: 1, flexBasis: 340 },
  action: { alignSelf: "center", width: "100%", maxWidth: sizes.maxSheetWidth },
});
