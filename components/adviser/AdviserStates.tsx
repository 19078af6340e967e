import unlockedIcon from "@iconify-icons/material-symbols/check-circle-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PlanEffect } from "@/domain/adviser/planEffect";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { EffectList } from "./EffectList";

export interface UnlockOutcome {
  unlockableId: string;
  name: string;
  effects: readonly PlanEffect[];
}

export function AllAlternatesUnlocked(): ReactElement {
  const { t } = useTranslation("adviser");
  return (
    <EmptyState icon={unlockedIcon} tone="success" title={t("allUnlocked.title")} message={t("allUnlocked.message")} />
  );
}

/** Saved plans keep their recipes, so this leads the player to the plans that can now be improved. */
export function UnlockConfirmation({ name, effects }: UnlockOutcome): ReactElement {
  const { t } = useTranslation("adviser");
  const planEffects = effects.filter(({ subject }) => subject.kind === "plan");
  return (
    <View style={styles.confirmation}>
      <EmptyState
        icon={unlockedIcon}
        tone="success"
        title={t("unlocked.title", { name })}
        message={t(planEffects.length > 0 ? "unlocked.openPlans" : "unlocked.newPlans")}
      />
      {planEffects.length > 0 && (
        <Card>
          <EffectList effects={planEffects} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ confirmation: { marginVertical: "auto" } });
