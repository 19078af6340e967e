import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { TextField } from "@/ui/TextField";

interface NameDialogProps {
  title: string;
  label: string;
  maxLength: number;
  initialName: string;
  /** The caller closes the dialog on success, so that a failed write keeps the typed name. */
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

/** Mount it to open it. */
export function NameDialog({ title, label, maxLength, initialName, onSave, onClose }: NameDialogProps): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const name = text.replace(/\s+/g, " ").trim();

  function getError(): string | null {
    if (name.length > maxLength) return t("name.tooLong", { max: maxLength, length: name.length });
    return name === "" && hasSubmitted ? t("name.required") : null;
  }

  async function submitName(): Promise<void> {
    setHasSubmitted(true);
    if (isSaving || name === "" || name.length > maxLength) return;
    setIsSaving(true);
    await onSave(name);
    setIsSaving(false);
  }

  return (
    <ConfirmDialog
      isOpen
      title={title}
      confirmLabel={t("common:save")}
      busy={isSaving}
      onConfirm={() => void submitName()}
      onClose={onClose}
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        error={getError()}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitName()}
      />
    </ConfirmDialog>
  );
}
