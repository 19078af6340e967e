import type { ReactNode } from "react";

export function ClaimedNodesScreen(): ReactNode {
  return null;
}
