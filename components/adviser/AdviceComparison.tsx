import addIcon from "@iconify-icons/material-symbols/add-rounded";
import unlockIcon from "@iconify-icons/material-symbols/lock-open-right-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "@/context/useAppNavigation";
import { isComplete, type Advice } from "@/domain/adviser/adviser";
import { rankAdvice } from "@/domain/adviser/ranking";
import type { Subject } from "@/domain/adviser/subjects";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { sizes, spacing, useIsWide } from "@/ui/theme";
import { AdviceCard } from "./AdviceCard";
import { getScopeLabel } from "./adviserWording";

interface AdviceComparisonProps {
  adviceList: readonly Advice[];
  subjects: readonly Subject[];
  onUnlock: (advice: Advice) => void;
  onRemove: (unlockableId: string) => void;
  onAdd: () => void;
}

export function AdviceComparison(props: AdviceComparisonProps): ReactElement {
  const { adviceList, subjects, onUnlock, onRemove, onAdd } = props;
  const { t } = useTranslation("adviser");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  // Cards keep the order of selection until every result is in, so that they move only once.
  const ranked = adviceList.every(isComplete) ? rankAdvice(adviceList) : null;
  const winner = ranked?.find(({ effects }) => effects.length > 0);
  const addButton = { label: t("addRecipe"), icon: addIcon, onPress: onAdd };
  const mainButton = winner
    ? {
        label: t("unlock", { name: winner.alternate.unlockable.name }),
        icon: unlockIcon,
        onPress: () => onUnlock(winner),
      }
    : addButton;

  return (
    <Screen
      title={t("title")}
      onBack={navigation.goBack}
      scroll
      fullWidth={isWide && adviceList.length > 1}
      canInlineFooter
      footer={<Button {...mainButton} variant={ranked ? "primary" : "tonal"} size="large" style={styles.action} />}
    >
      <Text variant="detail" color="muted">
        {subjects.length > 0 ? t("scopeNote", { scope: getScopeLabel(subjects) }) : t("intro.noSubjects")}
      </Text>
      <View style={[styles.cards, isWide && styles.wideCards]}>
        {(ranked ?? adviceList).map((advice) => (
          <AdviceCard
            key={advice.alternate.unlockable.id}
            advice={advice}
            isWinner={advice === winner}
            onUnlock={() => onUnlock(advice)}
            onRemove={() => onRemove(advice.alternate.unlockable.id)}
            style={isWide && styles.wideCard}
          />
        ))}
      </View>
      {winner && <Button {...addButton} style={styles.action} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  wideCards: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  wideCard: { flexGrow: 1, flexBasis: 340 },
  action: { alignSelf: "center", width: "100%", maxWidth: sizes.maxSheetWidth },
});
