import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/screenProps";

export function ItemLookupScreen(_props: ScreenProps<"ItemLookup">): ReactNode {
  return null;
}
