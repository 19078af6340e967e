import powerIcon from "@iconify-icons/material-symbols/bolt-outline-rounded";
import draftIcon from "@iconify-icons/material-symbols/edit-outline-rounded";
import warningIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import { useEffect, useReducer, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useWorldData } from "@/context/world";
import { countBuiltSteps } from "@/domain/build/builtSteps";
import { getPlanId, isSavedPlan, type ListedPlan } from "@/domain/world/planList";
import { formatRelativeTime } from "@/locales/formatTime";
import type { Badge } from "@/ui/Badge";
import { getPlanGoal } from "./planWording";
import { usePlanSummary } from "./usePlanSummary";

interface PlanFacts {
  badges: ComponentProps<typeof Badge>[];
  /** Null until a step is built. */
  progress: { text: string; fraction: number } | null;
  editedText: string;
}

const TIME_REFRESH_INTERVAL_MS = 60_000;

/** The app stays open for hours beside the game, so "Just now" has to age. */
function useRelativeTime(timestamp: string): string {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const text = formatRelativeTime(timestamp);
  useEffect(() => {
    const intervalId = setInterval(() => {
      if (formatRelativeTime(timestamp) !== text) forceRender();
    }, TIME_REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [text, timestamp]);
  return text;
}

export function usePlanFacts(plan: ListedPlan): PlanFacts {
  const { t } = useTranslation(["plans", "build"]);
  const planId = getPlanId(plan);
  const summary = usePlanSummary(plan);
  const stepIds = summary?.status === "solved" ? summary.stepIds : [];
  const builtCount = useWorldData(({ builtSteps }) => countBuiltSteps(builtSteps, planId, stepIds));
  const hasUnsavedChanges = useWorldData(({ drafts }) => isSavedPlan(plan) && drafts.has(planId));
  const editedText = useRelativeTime(plan.updatedAt);

  const badges: PlanFacts["badges"] = [{ label: t(`mode.${getPlanGoal(plan).mode}`) }];
  if (summary === null) badges.push({ label: t("power", { amount: "…" }), icon: powerIcon });
  if (summary?.status === "solved") badges.push({ label: summary.powerText, icon: powerIcon, iconColor: "accent" });
  if (summary?.status === "failed") badges.push({ label: t("needsAttention"), icon: warningIcon, tone: "warning" });
  if (hasUnsavedChanges) badges.push({ label: t("hasDraft"), icon: draftIcon, tone: "warning" });

  if (builtCount === 0) return { badges, progress: null, editedText };
  const text = t("build:progress", { built: builtCount, total: stepIds.length });
  return { badges, progress: { text, fraction: builtCount / stepIds.length }, editedText };
}
