import deleteIcon from "@iconify-icons/material-symbols/delete-outline-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWorldState } from "@/context/world";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { Row } from "@/ui/Row";
import { TextField } from "@/ui/TextField";
import { showToast } from "@/ui/Toast";

function ClearDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("settings");
  const replaceWorlds = useWorldState((state) => state.replaceWorlds);
  const [typedText, setTypedText] = useState("");
  const word = t("clear.word");

  async function clearData(): Promise<void> {
    if (!(await replaceWorlds([]))) return;
    onClose();
    showToast(t("clear.done"));
  }

  return (
    <ConfirmDialog
      isOpen
      destructive
      title={t("clear.dialogTitle")}
      message={t("clear.message")}
      confirmLabel={t("clear.confirm")}
      confirmDisabled={typedText.trim().toUpperCase() !== word}
      onConfirm={() => void clearData()}
      onClose={onClose}
    >
      <TextField
        label={t("clear.field", { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}

export function ClearDataRow(): ReactElement {
  const { t } = useTranslation("settings");
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon={deleteIcon}
        color="error"
        title={t("clear.title")}
        detail={t("clear.detail")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ClearDataDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
