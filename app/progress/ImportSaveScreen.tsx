import type { ReactNode } from "react";

export function ImportSaveScreen(): ReactNode {
  return null;
}
