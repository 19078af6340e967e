import type { ReactNode } from "react";

export function WorldsScreen(): ReactNode {
  return null;
}
