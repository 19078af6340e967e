import { describeMachines, listSetupDetails, listBuildWarnings } from "@/components/build/buildWording";
import { describeBlockers } from "@/components/editor/failureWording";
import { getStepTitle } from "@/components/editor/stepWording";
import { formatItemAmount } from "@/components/game/gameWording";
import { listBuildEntries, type BuildEntry } from "@/domain/build/buildSheet";
import type { GameData, ItemAmount } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { formatDuration } from "@/locales/formatTime";
import { i18n } from "@/locales/i18n";
import { describePower } from "./planWording";

const STEP_INDENT = "   ";

function formatSection(title: string, lines: readonly string[]): string[] {
  return lines.length > 0 ? [[title, ...lines].join("\n")] : [];
}

/** A plan as plain text that reads well in a chat message. */
export function formatPlanText(game: GameData, name: string, plan: SolvedPlan): string {
  const { totals, batch } = plan;
  const formatAmounts = (amounts: readonly ItemAmount[]): string[] =>
    amounts.map((amount) => formatItemAmount(game, amount, !batch));
  const formatBullets = (amounts: readonly ItemAmount[]): string[] => formatAmounts(amounts).map((text) => `• ${text}`);

  function formatStep(entry: BuildEntry, index: number): string {
    const { step } = entry;
    return [
      `${index + 1}. ${getStepTitle(game, step)}: ${[describeMachines(game, entry), ...listSetupDetails(game, entry)].join(", ")}`,
      ...(step.inputs.length > 0 ? [i18n.t("share:inputs", { items: formatAmounts(step.inputs).join(", ") })] : []),
      ...(step.outputs.length > 0 ? [i18n.t("share:outputs", { items: formatAmounts(step.outputs).join(", ") })] : []),
      ...listBuildWarnings(game, step).map(({ text }) => text),
    ].join(`\n${STEP_INDENT}`);
  }

  const summary = [
    describePower(plan),
    i18n.t("share:machines", { count: totals.wholeMachineCount, amount: formatNumber(totals.wholeMachineCount) }),
    ...(batch ? [i18n.t("share:duration", { duration: formatDuration(batch.durationMin * 60) })] : []),
  ];
  const blockerLines = describeBlockers(game, plan).map(({ title }) => `• ${title}`);
  return [
    [name, ...formatAmounts(plan.targets), summary.join(" · ")].join("\n"),
    ...formatSection(i18n.t("share:section.raw"), formatBullets(totals.raw)),
    ...formatSection(i18n.t("share:section.supplied"), formatBullets(totals.supplied)),
    ...formatSection(i18n.t("share:section.manual"), formatBullets(totals.manual)),
    ...formatSection(i18n.t("share:section.steps"), listBuildEntries(plan).map(formatStep)),
    ...formatSection(
      i18n.t(batch ? "share:section.leftovers" : "share:section.surplus"),
      formatBullets(totals.surplus),
    ),
    ...formatSection(i18n.t("share:section.blocked"), blockerLines),
    i18n.t("share:signature"),
  ].join("\n\n");
}
