import type { ReactNode } from "react";

export function PlannerHomeScreen(): ReactNode {
  return null;
}
