import { Image } from "expo-image";
import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TILE_SETS } from "@/assets/map/tileSets";
import { MAP_BOUNDS, type Rectangle } from "@/domain/map/mapBounds";
import type { Tile } from "@/domain/map/tiles";
import { useTheme } from "@/ui/theme";
import { toContent } from "./mapCamera";

/** Images have a small layout and are enlarged by a transform, which is not rounded to pixels, so tiles meet exactly. */
const LAYOUT_SIZE = 256;
const FADE_IN_MS = 140;

const MapImage = memo(function MapImage({ name, ...bounds }: Rectangle & { name: string }): ReactNode {
  const source = TILE_SETS[useTheme().colorScheme].imagesByName[name];
  // Open sea and void have no tile.
  if (source === undefined) return null;
  const { x, y, width } = toContent(bounds);
  return (
    <Image
      source={source}
      accessible={false}
      allowDownscaling={false}
      cachePolicy="memory"
      contentFit="fill"
      transition={FADE_IN_MS}
      style={[styles.image, { transform: [{ translateX: x }, { translateY: y }, { scale: width / LAYOUT_SIZE }] }]}
    />
  );
});

export function TileLayer({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  return (
    <>
      <MapImage name="base" {...MAP_BOUNDS} />
      {tiles.map(({ name, bounds }) => (
        <MapImage key={name} name={name} {...bounds} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: "absolute", top: 0, left: 0, width: LAYOUT_SIZE, height: LAYOUT_SIZE, transformOrigin: "0px 0px" },
});
