import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/screenProps";

export function BuildViewScreen(_props: ScreenProps<"BuildView">): ReactNode {
  return null;
}
