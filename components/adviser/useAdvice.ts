import { useMemo, useState } from "react";
import { usePlanContext } from "@/context/usePlanContext";
import { useSlicedResults } from "@/context/useSlicedResults";
import { useUnlockedIds } from "@/context/world";
import { collectAdvice, createTrialRunner, listTrials, type Advice } from "@/domain/adviser/adviser";
import type { Alternate } from "@/domain/adviser/alternates";
import type { Subject } from "@/domain/adviser/subjects";

/** The advice so far for each of `alternates`, which grows as the trials run in time slices. */
export function useAdvice(subjects: readonly Subject[], alternates: readonly Alternate[]): Advice[] {
  const context = usePlanContext(subjects.some(({ definition }) => definition.maximization?.source === "claims"));
  const unlockedIds = useUnlockedIds();
  const runTrial = useMemo(() => createTrialRunner(context, unlockedIds), [context, unlockedIds]);

  // Removing an alternate leaves this list unchanged, so that the other cards do not return to their loading state.
  const [triedAlternates, setTriedAlternates] = useState(alternates);
  const isCleared = alternates.length === 0 && triedAlternates.length > 0;
  if (isCleared || alternates.some((alternate) => !triedAlternates.includes(alternate))) setTriedAlternates(alternates);

  const trials = useMemo(() => listTrials(triedAlternates, subjects), [triedAlternates, subjects]);
  const { results } = useSlicedResults(trials, runTrial);
  return collectAdvice(triedAlternates, subjects.length, results).filter(({ alternate }) =>
    alternates.includes(alternate),
  );
}
