import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { useServices } from "@/context/runtime";
import { useAppNavigation } from "@/context/useAppNavigation";
import {
  createCopyName,
  getDuplicatePlanWrites,
  getPlanId,
  isSavedPlan,
  type ListedPlan,
} from "@/domain/world/planList";
import { getDeletePlanWrites, getDiscardDraftWrites } from "@/domain/world/plans";
import type { PlanRow } from "@/domain/world/rows";
import { getPlanName } from "./planWording";

export interface PlanActions {
  openPlan: (plan: ListedPlan) => void;
  duplicatePlan: (plan: PlanRow) => void;
  deletePlan: (plan: ListedPlan) => void;
  discardChanges: (plan: PlanRow) => void;
}

export function usePlanActions(): PlanActions {
  const { t } = useTranslation("plans");
  const { createId } = useServices();
  const navigation = useAppNavigation();
  const commitWithUndo = useUndoableCommit();

  return useMemo(
    () => ({
      openPlan: (plan) => navigation.push("PlanEditor", { planId: getPlanId(plan) }),
      duplicatePlan: (plan) => {
        const copy = { id: createId(), name: createCopyName(plan.name, (name) => t("copyName", { name })) };
        void commitWithUndo(t("toast.duplicated", { name: copy.name }), (data) =>
          getDuplicatePlanWrites(data, plan.id, copy),
        );
      },
      deletePlan: (plan) => {
        const message = t(isSavedPlan(plan) ? "toast.deleted" : "toast.discarded", { name: getPlanName(plan) });
        void commitWithUndo(message, (data) => getDeletePlanWrites(data, getPlanId(plan)));
      },
      discardChanges: ({ id, name }) => {
        void commitWithUndo(t("toast.discardedChanges", { name }), (data) => getDiscardDraftWrites(data, id));
      },
    }),
    [commitWithUndo, createId, navigation, t],
  );
}
