import type { ReactElement } from "react";
import { ItemGlyph } from "@/components/game/Glyph";
import type { Alternate } from "@/domain/adviser/alternates";
import { HARD_DRIVE_ID } from "@/domain/game/constants";

export function AlternateGlyph({ alternate, muted }: { alternate: Alternate; muted?: boolean }): ReactElement {
  return <ItemGlyph itemId={alternate.recipes[0]?.outputs[0].itemId ?? HARD_DRIVE_ID} muted={muted} />;
}
