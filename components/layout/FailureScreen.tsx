import errorIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useColorScheme } from "react-native";
import type { FailureKind } from "@/context/runtime";
import { GAME_DATA_VERSION } from "@/domain/game/constants";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { createThemedStyles, ThemeProvider } from "@/ui/theme";

interface FailureScreenProps {
  kind: FailureKind;
  onRetry: () => void;
}

function FailureMessage({ kind, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation("shell");
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={errorIcon}
        tone="error"
        title={t(`failure.${kind}.title`)}
        message={t(`failure.${kind}.message`, { version: GAME_DATA_VERSION })}
      >
        <Button
          label={t("failure.retry")}
          variant="primary"
          size="large"
          onPress={onRetry}
          style={styles.retryButton}
        />
      </EmptyState>
    </ScrollView>
  );
}

/** Brings its own theme, because the stored appearance may be what failed to load. */
export function FailureScreen(props: FailureScreenProps): ReactElement {
  return (
    <ThemeProvider colorScheme={useColorScheme() === "dark" ? "dark" : "light"}>
      <FailureMessage {...props} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  retryButton: { minWidth: 200 },
}));
