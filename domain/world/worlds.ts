import type { World } from "./rows";

export const MAX_WORLD_NAME_LENGTH = 60;
export const MULTIPLIER_RANGE = { min: 0.01, max: 1000 } as const;

export function getActiveWorld(worlds: readonly World[]): World {
  return worlds.reduce((latest, world) => (world.openedAt > latest.openedAt ? world : latest));
}

/** Returns a timestamp after every `openedAt` in `worlds`, even if the device clock has moved backwards. */
export function getNextOpenedAt(worlds: readonly World[]): string {
  return new Date(Math.max(Date.now(), ...worlds.map(({ openedAt }) => Date.parse(openedAt) + 1))).toISOString();
}

export function createWorldRow(id: string, name: string | null, existingWorlds: readonly World[]): World {
  return { id, name, createdAt: new Date().toISOString(), openedAt: getNextOpenedAt(existingWorlds) };
}
