import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/screenProps";

export function ProgressScreen(_props: Partial<ScreenProps<"Progress">>): ReactNode {
  return null;
}
