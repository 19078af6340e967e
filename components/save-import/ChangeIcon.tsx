import positionIcon from "@iconify-icons/material-symbols/my-location-outline-rounded";
import milestoneIcon from "@iconify-icons/material-symbols/flag-outline-rounded";
import alternateIcon from "@iconify-icons/material-symbols/hard-drive-outline";
import deliveryIcon from "@iconify-icons/material-symbols/package-2-outline";
import phaseIcon from "@iconify-icons/material-symbols/rocket-launch-outline-rounded";
import researchIcon from "@iconify-icons/material-symbols/science-outline";
import nodesIcon from "@iconify-icons/material-symbols/shuffle-rounded";
import clockIcon from "@iconify-icons/material-symbols/speed-outline-rounded";
import settingsIcon from "@iconify-icons/material-symbols/tune-rounded";
import type { ReactElement } from "react";
import { Glyph } from "@/components/game/Glyph";
import { getMapPointGlyph } from "@/components/game/glyphs/glyphLookups";
import type { MarkCategory } from "@/domain/save-import/importSummary";
import { ICON_TILE_SIZE, IconTile } from "@/ui/IconTile";

const ICONS = {
  milestone: milestoneIcon,
  research: researchIcon,
  alternate: alternateIcon,
  elevatorPhase: phaseIcon,
  updatedClaims: clockIcon,
  deliveries: deliveryIcon,
  multipliers: settingsIcon,
  nodes: nodesIcon,
  position: positionIcon,
};

export function ChangeIcon({ kind }: { kind: MarkCategory | "addedClaims" | keyof typeof ICONS }): ReactElement {
  switch (kind) {
    case "slug":
    case "somersloop":
    case "sphere":
    case "crashSite":
      return <Glyph glyph={getMapPointGlyph({ type: kind })} size={ICON_TILE_SIZE} />;
    case "claim":
    case "addedClaims":
      return <Glyph glyph={getMapPointGlyph({ type: "node" })} size={ICON_TILE_SIZE} />;
    default:
      return <IconTile icon={ICONS[kind]} />;
  }
}
