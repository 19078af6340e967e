import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { getForegroundColor, useTheme, type Foreground } from "@/ui/theme";

interface SpinnerProps {
  size?: "small" | "large";
  color?: Foreground;
  label?: string;
}

export function Spinner({ size = "small", color = "muted", label }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return <ActivityIndicator aria-label={label ?? t("loading")} size={size} color={getForegroundColor(theme, color)} />;
}
