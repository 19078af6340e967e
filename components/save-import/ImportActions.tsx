import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSaveImportActions, type ImportDestination } from "@/context/saveImport";
import { useAppNavigation } from "@/context/useAppNavigation";
import type { LoadedSave } from "@/domain/save-file/readSaveFile";
import type { ImportInput } from "@/domain/save-import/importWrites";
import { Button } from "@/ui/Button";
import { playHaptic } from "@/ui/haptics";
import { spacing, useIsShort, useIsWide } from "@/ui/theme";
import { showToast } from "@/ui/Toast";

interface ImportActionsProps {
  destination: ImportDestination;
  input: ImportInput & LoadedSave;
}

export function ImportActions({ destination, input }: ImportActionsProps): ReactElement {
  const { t } = useTranslation(["saveImport", "common"]);
  const navigation = useAppNavigation();
  const { applyImport } = useSaveImportActions();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const [isApplying, setIsApplying] = useState(false);

  async function confirmImport(): Promise<void> {
    setIsApplying(true);
    if (await applyImport(destination, input)) {
      playHaptic("completion");
      showToast(t("applied"));
      navigation.openTab("progress");
    } else {
      setIsApplying(false);
    }
  }

  return (
    <View style={[styles.actions, isWide && !isShort && styles.wideActions]}>
      <Button label={t("common:cancel")} size="large" disabled={isApplying} onPress={navigation.goBack} />
      <Button
        label={t(destination.world ? "apply" : "addWorld")}
        variant="primary"
        size="large"
        busy={isApplying}
        onPress={() => void confirmImport()}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: "row", gap: spacing.sm },
  wideActions: { width: "50%", alignSelf: "flex-end", paddingLeft: spacing.sm },
});
