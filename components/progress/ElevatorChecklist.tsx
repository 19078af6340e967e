import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWorldData } from "@/context/world";
import { isUnlocked } from "@/domain/progress/unlocks";
import { Checklist } from "./Checklist";
import { PhaseCard } from "./PhaseCard";
import { useUnlockables } from "./progressHooks";
import { UnlockSummary } from "./ProgressSummary";
import type { SegmentProps } from "./segments";
import { useUnlockSearch } from "./useUnlockSearch";

export function ElevatorChecklist({ revealed }: SegmentProps): ReactElement {
  const { t } = useTranslation("progress");
  const phases = useUnlockables("elevatorPhase");
  const { query, setQuery, results } = useUnlockSearch(phases, revealed);
  const currentPhase = useWorldData(({ unlocks }) => phases.find(({ id }) => !isUnlocked(unlocks, id)));
  return (
    <Checklist
      segment="elevator"
      summary={<UnlockSummary unlockables={phases} caption={t("summary.elevator")} />}
      query={query}
      onQueryChange={setQuery}
      items={results ?? phases}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PhaseCard phase={item} isCurrent={item === currentPhase} />}
    />
  );
}
