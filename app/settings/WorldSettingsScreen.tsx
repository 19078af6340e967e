import type { ReactNode } from "react";

export function WorldSettingsScreen(): ReactNode {
  return null;
}
