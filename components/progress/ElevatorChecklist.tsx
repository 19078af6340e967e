import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGame, useWorldData } from "@/context/world";
import { isUnlocked } from "@/domain/progress/unlocks";
import { findNextPhase } from "@/domain/progress/upNext";
import { Checklist } from "./Checklist";
import { DeliveryDialog } from "./DeliveryDialog";
import { PhaseCard } from "./PhaseCard";
import type { PhasePart } from "./PhasePartRow";
import { useUnlockables } from "./progressHooks";
import { UnlockSummary } from "./ProgressSummary";
import type { SegmentProps } from "./segments";
import { useUnlocksForOrdering } from "./useOrderingSnapshot";
import { useUnlockSearch } from "./useUnlockSearch";

export function ElevatorChecklist({ revealed }: SegmentProps): ReactElement {
  const { t } = useTranslation("progress");
  const phases = useUnlockables("elevatorPhase");
  const { query, setQuery, results } = useUnlockSearch(phases, revealed);
  const game = useGame();
  const currentPhase = useWorldData(({ unlocks }) => findNextPhase(game, unlocks));
  const unlocks = useUnlocksForOrdering();
  const [editedPart, setEditedPart] = useState<PhasePart | null>(null);
  return (
    <>
      <Checklist
        segment="elevator"
        summary={<UnlockSummary unlockables={phases} caption={t("summary.elevator")} />}
        query={query}
        onQueryChange={setQuery}
        items={results ?? phases}
        getSection={({ id }) => (isUnlocked(unlocks, id) ? "done" : "open")}
        keyExtractor={({ id }) => id}
        renderItem={(phase) => (
          <PhaseCard phase={phase} isCurrent={phase === currentPhase} onEditPart={setEditedPart} />
        )}
      />
      {editedPart && <DeliveryDialog {...editedPart} onClose={() => setEditedPart(null)} />}
    </>
  );
}
