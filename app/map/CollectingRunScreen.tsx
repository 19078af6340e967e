import type { ReactNode } from "react";

export function CollectingRunScreen(): ReactNode {
  return null;
}
