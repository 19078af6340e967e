import buildIcon from "@iconify-icons/material-symbols/construction-rounded";
import duplicateIcon from "@iconify-icons/material-symbols/content-copy-outline-rounded";
import deleteIcon from "@iconify-icons/material-symbols/delete-outline-rounded";
import editIcon from "@iconify-icons/material-symbols/edit-outline-rounded";
import shareIcon from "@iconify-icons/material-symbols/share-outline";
import discardIcon from "@iconify-icons/material-symbols/undo-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useIsWorldLoaded, useWorldData } from "@/context/world";
import { isSavedPlan, type ListedPlan } from "@/domain/world/planList";
import type { PlanRow } from "@/domain/world/rows";
import { Menu, type MenuItem } from "@/ui/Menu";
import { getPlanName } from "./planWording";
import { RenamePlanDialog } from "./RenamePlanDialog";
import type { PlanActions } from "./usePlanActions";
import { useSavedDefinition } from "./useSavedDefinition";
import { useMenuShare } from "./useSharePlan";

interface PlanMenuProps<Plan extends ListedPlan> {
  plan: Plan;
  actions: PlanActions;
  isOpen: boolean;
  onClose: () => void;
}

function SavedPlanMenu({ plan, actions, ...menuProps }: PlanMenuProps<PlanRow>): ReactElement {
  const { t } = useTranslation("plans");
  const navigation = useAppNavigation();
  const { requestShare, shareIfRequested } = useMenuShare(useSavedDefinition(plan), plan.name);
  const isLoaded = useIsWorldLoaded();
  const hasDraft = useWorldData(({ drafts }) => drafts.has(plan.id));
  const [isRenaming, setIsRenaming] = useState(false);

  const items: MenuItem[] = [
    { label: t("action.build"), icon: buildIcon, onPress: () => navigation.push("BuildView", { planId: plan.id }) },
    { label: t("action.share"), icon: shareIcon, disabled: !isLoaded, onPress: requestShare },
    { label: t("action.rename"), icon: editIcon, onPress: () => setIsRenaming(true) },
    { label: t("action.duplicate"), icon: duplicateIcon, onPress: () => actions.duplicatePlan(plan) },
    ...(hasDraft
      ? [{ label: t("action.discardChanges"), icon: discardIcon, onPress: () => actions.discardChanges(plan) }]
      : []),
    { label: t("action.delete"), icon: deleteIcon, destructive: true, onPress: () => actions.deletePlan(plan) },
  ];
  return (
    <>
      <Menu title={plan.name} items={items} onClosed={shareIfRequested} {...menuProps} />
      {isRenaming && <RenamePlanDialog planId={plan.id} name={plan.name} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

export function PlanMenu({ plan, actions, ...menuProps }: PlanMenuProps<ListedPlan>): ReactElement {
  const { t } = useTranslation("plans");
  if (isSavedPlan(plan)) return <SavedPlanMenu plan={plan} actions={actions} {...menuProps} />;
  const items: MenuItem[] = [
    { label: t("action.resume"), icon: editIcon, onPress: () => actions.openPlan(plan) },
    { label: t("action.discard"), icon: deleteIcon, destructive: true, onPress: () => actions.deletePlan(plan) },
  ];
  return <Menu title={getPlanName(plan)} eyebrow={t("section.drafts")} items={items} {...menuProps} />;
}
