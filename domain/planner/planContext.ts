import type { Availability } from "@/domain/game/availability";
import type { GameData } from "@/domain/game/types";

/** The world that a plan is solved in. Solver stages are cached by the identity of `game` and `availability`. */
export interface PlanContext {
  game: GameData;
  availability: Availability;
  /** The output of the claimed nodes by resource id. Read only by a plan that is maximised over claims. */
  claimedSupplyPerMin?: ReadonlyMap<string, number>;
}

export interface EditContext extends PlanContext {
  /** A plan that has been saved keeps its recipes through edits; a new one selects afresh. */
  isSaved: boolean;
}
