import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWorldState } from "@/context/world";
import { Spinner } from "@/ui/Spinner";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { FailureScreen } from "./FailureScreen";

/** Renders `children` once every table of the active world is in memory. */
export function LoadedWorld({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation("shell");
  const loadStatus = useWorldState((state) => state.loadStatus);
  const completeLoad = useWorldState((state) => state.completeLoad);
  if (loadStatus === "complete") return children;
  if (loadStatus === "failed") return <FailureScreen kind="database" onRetry={() => void completeLoad()} />;
  return (
    <View style={styles.container}>
      <Spinner />
      <Text color="muted">{t("loading")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
});
