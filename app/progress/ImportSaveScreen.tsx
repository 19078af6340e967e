import openFileIcon from "@iconify-icons/material-symbols/file-open-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ImportFailureMessage } from "@/components/save-import/ImportFailureMessage";
import { ImportInstructions } from "@/components/save-import/ImportInstructions";
import { ImportReview } from "@/components/save-import/ImportReview";
import { ReadingProgress } from "@/components/save-import/ReadingProgress";
import { useSaveReader } from "@/components/save-import/useSaveReader";
import { useAppNavigation } from "@/context/useAppNavigation";
import { WorldUpdateScope } from "@/context/WorldUpdateScope";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";

export function ImportSaveScreen(): ReactElement {
  const { t } = useTranslation(["saveImport", "common"]);
  const { goBack } = useAppNavigation();
  const { state, isPicking, chooseFile, cancelReading } = useSaveReader();
  if (state.step === "summary") {
    // The summary describes the world before the import, so applying it must not render the summary again.
    return (
      <WorldUpdateScope isPaused>
        <ImportReview loadedSave={state.loadedSave} destinations={state.destinations} />
      </WorldUpdateScope>
    );
  }

  const footer =
    state.step === "reading" ? (
      <Button label={t("common:cancel")} size="large" onPress={cancelReading} />
    ) : (
      <Button
        label={t(state.step === "failed" ? "chooseAnother" : "choose")}
        icon={openFileIcon}
        variant="primary"
        size="large"
        busy={isPicking}
        onPress={() => void chooseFile()}
      />
    );
  return (
    <Screen title={t("title")} onBack={goBack} scroll canInlineFooter footer={footer}>
      {state.step === "instructions" && <ImportInstructions />}
      {state.step === "reading" && <ReadingProgress fileName={state.fileName} percent={state.percent} />}
      {state.step === "failed" && <ImportFailureMessage failure={state.failure} fileName={state.fileName} />}
    </Screen>
  );
}
