export interface TileSet {
  /** The colour that the edge of the base image fades to. */
  backgroundColor: string;
  /** Metro asset ids of "base" and of each tile with land in or near it. */
  imagesByName: Readonly<Partial<Record<string, number>>>;
}

export const TILE_SETS: Readonly<Record<"dark" | "light", TileSet>>;
