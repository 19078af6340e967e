import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconSource } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";

export const ICON_TILE_SIZE = 38;

/** An icon on a rounded square, for a row among rows that lead with a glyph tile. */
export function IconTile({ icon }: { icon: IconSource }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon icon={icon} size={22} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip,
    backgroundColor: colors.controlPressed,
  },
}));
