import { useRuntime } from "@/context/runtime";
import { useWorldData } from "@/context/world";
import type { GameData } from "@/domain/game/types";

/** Unlike `useGame`, re-renders only if a change of the world's multipliers affects the selected value. */
export function useGameSelection<Selection>(select: (game: GameData) => Selection): Selection {
  const { selectGame } = useRuntime().selectors;
  return useWorldData((data) => select(selectGame(data)));
}
