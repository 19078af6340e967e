import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { getFailureWording } from "@/components/editor/failureWording";
import { useServices } from "@/context/runtime";
import { usePlanContext } from "@/context/usePlanContext";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import { solvePlan } from "@/domain/planner/solvePlan";
import { showToast } from "@/ui/Toast";
import { formatPlanText } from "./planText";

/** Returns a function that opens the share sheet with `definition` as text, under the given name. */
export function useSharePlan(definition: PlanDefinition): (name: string) => void {
  const { t } = useTranslation("share");
  const { sharing } = useServices();
  const context = usePlanContext(definition.maximization?.source === "claims");
  return (name) => {
    const result = solvePlan(context, definition);
    if (result.status !== "solved") {
      showToast(getFailureWording(context.game, result).title, { tone: "error" });
      return;
    }
    sharing
      .shareText(formatPlanText(context.game, name, result))
      .catch(() => showToast(t("failed"), { tone: "error" }));
  };
}

interface MenuShare {
  requestShare: () => void;
  /** For the menu's `onClosed`. */
  shareIfRequested: () => void;
}

/** The system share sheet pauses the app, which would freeze a menu's exit animation, so it opens after that. */
export function useMenuShare(definition: PlanDefinition, name: string): MenuShare {
  const sharePlan = useSharePlan(definition);
  const isRequested = useRef(false);
  return {
    requestShare: () => {
      isRequested.current = true;
    },
    shareIfRequested: () => {
      if (isRequested.current) sharePlan(name);
      isRequested.current = false;
    },
  };
}
