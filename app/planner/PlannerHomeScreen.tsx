import plansIcon from "@iconify-icons/material-symbols/account-tree-outline-rounded";
import addIcon from "@iconify-icons/material-symbols/add-rounded";
import searchIcon from "@iconify-icons/material-symbols/search-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlanList } from "@/components/plans/PlanList";
import { TierPicker } from "@/components/progress/TierPicker";
import { UpNextCard } from "@/components/progress/UpNextCard";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useOpenNewPlan } from "@/context/useOpenNewPlan";
import { useWorldData } from "@/context/world";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";
import { useIsShort } from "@/ui/theme";

export function PlannerHomeScreen(): ReactElement {
  const { t } = useTranslation("plans");
  const navigation = useAppNavigation();
  const openNewPlan = useOpenNewPlan();
  const isShort = useIsShort();
  const isEmpty = useWorldData(({ plans, drafts }) => plans.size + drafts.size === 0);
  const isActionInHeader = isShort && !isEmpty;
  const newPlanButton = (
    <Button
      label={t("newPlan")}
      icon={addIcon}
      variant="primary"
      size={isActionInHeader ? "regular" : "large"}
      onPress={() => void openNewPlan()}
    />
  );

  return (
    <Screen
      title={t("title")}
      actions={
        <>
          <IconButton icon={searchIcon} label={t("lookUp")} onPress={() => navigation.push("ItemLookup", {})} />
          {isActionInHeader && newPlanButton}
        </>
      }
      scroll={isEmpty}
      floatingAction={!isEmpty && !isActionInHeader && newPlanButton}
    >
      {isEmpty ? (
        <>
          {!isShort && <UpNextCard />}
          <EmptyState icon={plansIcon} title={t("empty.title")} message={t("empty.message")}>
            {newPlanButton}
            <TierPicker size="large" />
          </EmptyState>
          {isShort && <UpNextCard />}
        </>
      ) : (
        <PlanList />
      )}
    </Screen>
  );
}
