import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/screenProps";

export function PlanEditorScreen(_props: ScreenProps<"PlanEditor">): ReactNode {
  return null;
}
