import type { ReactNode } from "react";

export function HardDriveAdviserScreen(): ReactNode {
  return null;
}
