import type { RowLists, WorldContent } from "@/domain/world/worldData";

export interface ContentCounts {
  worlds: number;
  plans: number;
  unlocks: number;
  collected: number;
  claims: number;
}

export function countContents(contents: readonly WorldContent[]): ContentCounts {
  const countRows = (getRows: (rows: Partial<RowLists>) => readonly unknown[] | undefined): number =>
    contents.reduce((total, { rows }) => total + (getRows(rows)?.length ?? 0), 0);
  return {
    worlds: contents.length,
    plans: countRows((rows) => rows.plans),
    unlocks: countRows((rows) => rows.unlocks?.filter(({ unlocked }) => unlocked)),
    collected: countRows((rows) => rows.collected),
    claims: countRows((rows) => rows.claims),
  };
}
