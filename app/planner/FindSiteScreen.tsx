import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/screenProps";

export function FindSiteScreen(_props: ScreenProps<"FindSite">): ReactNode {
  return null;
}
