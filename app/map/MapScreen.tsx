import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/screenProps";

export function MapScreen(_props: Partial<ScreenProps<"Map">>): ReactNode {
  return null;
}
