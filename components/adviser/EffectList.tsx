import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "@/context/useAppNavigation";
import type { PlanEffect } from "@/domain/adviser/planEffect";
import { rankEffects } from "@/domain/adviser/ranking";
import type { Subject } from "@/domain/adviser/subjects";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { spacing } from "@/ui/theme";
import { getEffectDetail, getSubjectName } from "./adviserWording";

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

/** The affected plans, largest effect first. A row opens its plan or phase. */
export function EffectList({ effects }: { effects: readonly PlanEffect[] }): ReactElement {
  const { t } = useTranslation("adviser");
  const navigation = useAppNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function openSubject({ kind, id }: Subject): void {
    if (kind === "plan") navigation.push("PlanEditor", { planId: id });
    else navigation.push("Progress", { unlockableId: id });
  }

  return (
    <View>
      {rankEffects(effects)
        .slice(0, rowCount)
        .map((effect) => (
          <Row
            key={effect.subject.id}
            title={getSubjectName(effect.subject)}
            detail={getEffectDetail(effect)}
            chevron
            onPress={() => openSubject(effect.subject)}
            style={styles.row}
          />
        ))}
      {effects.length > rowCount && (
        <Button
          label={t("showMore", { count: Math.min(PAGE_ROW_COUNT, effects.length - rowCount) })}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
