import { useAppNavigation } from "@/context/useAppNavigation";
import type { UnlockRequirements } from "@/domain/game/types";

/** Opens Progress at the first missing unlock. */
export function useOpenUnlock(): (missingUnlocks: UnlockRequirements) => void {
  const navigation = useAppNavigation();
  return (missingUnlocks) => navigation.push("Progress", { unlockableId: missingUnlocks[0]?.[0] });
}
