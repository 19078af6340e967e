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
  const { t } = useTranslation("run");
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

  return (
    <Screen
      fullWidth
      title={t("title")}
      eyebrow={getEyebrow()}
      onBack={navigation.goBack}
      actions={
        isUnderway && <Button label={t("active.end")} accessibilityLabel={t("active.endLabel")} onPress={endRun} />
      }
    >
      {progress ? <ActiveRun {...progress} /> : <RunSetup />}
    </Screen>
  );
}
