import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActiveRun } from "@/components/run/ActiveRun";
import { RunSetup } from "@/components/run/RunSetup";
import { useRunActions } from "@/components/run/useRunActions";
import { useRunProgress } from "@/components/run/useRunProgress";
import { useAppNavigation } from "@/context/useAppNavigation";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";

export function CollectingRunScreen(): ReactElement {
  const { t } = useTranslation(["run", "common"]);
  const navigation = useAppNavigation();
  const progress = useRunProgress();
  const { endRun } = useRunActions();
  const stops = progress?.stops ?? [];
  const nextStopIndex = stops.findIndex(({ status }) => status === "pending");
  const isUnderway = nextStopIndex >= 0;

  function getEyebrow(): string {
    if (isUnderway) return t("active.eyebrow", { number: nextStopIndex + 1, total: stops.length });
    return t(progress ? "finished.eyebrow" : "setup.eyebrow");
  }

  function closeFinishedRun(): void {
    endRun();
    navigation.goBack();
  }

  const headerAction = isUnderway ? (
    <Button label={t("active.end")} accessibilityLabel={t("active.endLabel")} onPress={endRun} />
  ) : (
    <Button label={t("common:done")} onPress={closeFinishedRun} />
  );

  return (
    <Screen
      fullWidth
      title={t("title")}
      eyebrow={getEyebrow()}
      onBack={navigation.goBack}
      actions={progress ? headerAction : undefined}
    >
      {progress ? <ActiveRun {...progress} /> : <RunSetup />}
    </Screen>
  );
}
