import unlockedIcon from "@iconify-icons/material-symbols/check-circle-outline-rounded";
import hardDriveIcon from "@iconify-icons/material-symbols/hard-drive-2-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PlanEffect } from "@/domain/adviser/planEffect";
import type { Subject } from "@/domain/adviser/subjects";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { getScopeLabel } from "./adviserWording";
import { EffectList } from "./EffectList";

export interface UnlockOutcome {
  unlockableId: string;
  name: string;
  effects: readonly PlanEffect[];
}

export function AdviserIntro({ subjects }: { subjects: readonly Subject[] }): ReactElement {
  const { t } = useTranslation("adviser");
  const message = subjects.length > 0 ? t("intro.message", { scope: getScopeLabel(subjects) }) : t("intro.noSubjects");
  return <EmptyState icon={hardDriveIcon} title={t("intro.title")} message={message} />;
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
    <View>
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
