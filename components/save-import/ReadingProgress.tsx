import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

export function ReadingProgress({ fileName, percent }: { fileName: string; percent: number }): ReactElement {
  const { t } = useTranslation("saveImport", { keyPrefix: "reading" });
  return (
    <View style={styles.container}>
      <Text aria-hidden variant="display" align="center">
        {t("percent", { percent })}
      </Text>
      <ProgressBar label={t("title")} fraction={percent / 100} style={styles.bar} />
      <Text role="heading" variant="label" align="center">
        {t("title")}
      </Text>
      <Text color="muted" align="center" numberOfLines={2}>
        {fileName}
      </Text>
      <Text variant="detail" color="muted" align="center">
        {t("hint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: spacing.xs, padding: spacing.lg },
  bar: { marginTop: spacing.xs, marginBottom: spacing.md },
});
