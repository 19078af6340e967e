import { listStepNotes, type StepNote } from "@/components/editor/results/stepFacts";
import { formatClock } from "@/components/editor/formatFigures";
import { formatMachineTotal, getStepMachineName } from "@/components/editor/stepWording";
import { formatLines } from "@/components/network/flowWording";
import type { BuildEntry } from "@/domain/build/buildSheet";
import type { GameData } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { isMachineStep, type EdgeTransport, type PlanStep } from "@/domain/planner/planResult";
import { formatDuration } from "@/locales/formatTime";
import { i18n } from "@/locales/i18n";

/** "at 88.8889%". */
export function describeClock(clockPct: number): string {
  return i18n.t("build:clock", { amount: formatClock(clockPct) });
}

function formatBoosterCount(kind: "shards" | "somersloops", count: number): string {
  return i18n.t(`build:${kind}`, { count, amount: formatNumber(count) });
}

/** "3× Constructor at 88.8889%", or where the items of a step without machines come from. */
export function describeMachines(game: GameData, { step, setup }: BuildEntry): string {
  return setup
    ? `${formatMachineTotal(game, setup.machines)} ${describeClock(setup.clockPct)}`
    : getStepMachineName(game, step);
}

/** What else the machines need: a node's purity, a pressurizer, shards, Somersloops and a batch's running time. */
export function listSetupDetails(game: GameData, { step, setup }: BuildEntry): string[] {
  if (!setup || !isMachineStep(step)) return [];
  const details: string[] = [];
  if (step.kind === "extraction" && step.purity) details.push(i18n.t(`build:purity.${step.purity}`));
  if (setup.pressurizers) details.push(formatMachineTotal(game, setup.pressurizers));
  const boosters = [
    { kind: "shards", count: setup.shardsPerMachine, holders: setup.pressurizers ?? setup.machines },
    { kind: "somersloops", count: setup.somersloopsPerMachine, holders: setup.machines },
  ] as const;
  for (const { kind, count, holders } of boosters) {
    if (count === 0) continue;
    const amount = formatBoosterCount(kind, count);
    details.push(holders.wholeMachineCount > 1 ? i18n.t("build:each", { amount }) : amount);
  }
  if (step.batch) details.push(i18n.t("build:runTime", { duration: formatDuration(step.batch.durationMin * 60) }));
  return details;
}

/** The notes that stop a line from running: priming and surplus. */
export function listBuildWarnings(game: GameData, step: PlanStep): StepNote[] {
  const isBatch = isMachineStep(step) && step.batch !== null;
  return listStepNotes(game, step).filter(({ kind }) => kind === "priming" || (kind !== "recycled" && !isBatch));
}

/** The belts or pipes that the player can build now: "2 × Mk.1 belt". */
export function describeTransport({ kind, buildable }: EdgeTransport): string {
  return buildable
    ? i18n.t(`build:transport.${kind}`, { lines: formatLines(buildable) })
    : i18n.t(`build:transport.locked.${kind}`);
}
