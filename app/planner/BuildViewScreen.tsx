import buildIcon from "@iconify-icons/material-symbols/construction-rounded";
import shareIcon from "@iconify-icons/material-symbols/share-outline";
import warningIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import { useDeferredValue, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/screenProps";
import { BuildChecklist } from "@/components/build/BuildChecklist";
import { getFailureWording } from "@/components/editor/failureWording";
import { useSavedDefinition } from "@/components/plans/useSavedDefinition";
import { useSharePlan } from "@/components/plans/useSharePlan";
import { useAppNavigation } from "@/context/useAppNavigation";
import { usePlanContext } from "@/context/usePlanContext";
import { useWorldData } from "@/context/world";
import { solvePlan } from "@/domain/planner/solvePlan";
import type { PlanRow } from "@/domain/world/rows";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";
import { Spinner } from "@/ui/Spinner";
import { useIsWide } from "@/ui/theme";

function SavedPlanBuildView({ plan }: { plan: PlanRow }): ReactElement {
  const { t } = useTranslation(["build", "plans"]);
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const definition = useSavedDefinition(plan);
  const context = usePlanContext(definition.maximization?.source === "claims");
  const sharePlan = useSharePlan(definition);
  // The screen starts to slide in before the plan is solved.
  const hasPainted = useDeferredValue(true, false);
  const result = useMemo(() => (hasPainted ? solvePlan(context, definition) : null), [context, definition, hasPainted]);
  const isFailure = result !== null && result.status !== "solved";

  return (
    <Screen
      title={plan.name}
      eyebrow={t("title")}
      onBack={navigation.goBack}
      scroll={isFailure}
      fullWidth={isWide}
      actions={
        !isFailure && (
          <IconButton icon={shareIcon} label={t("plans:action.share")} onPress={() => sharePlan(plan.name)} />
        )
      }
    >
      {result === null && <Spinner />}
      {result?.status === "solved" && <BuildChecklist planId={plan.id} plan={result} />}
      {isFailure && (
        <EmptyState icon={warningIcon} tone="warning" {...getFailureWording(context.game, result)}>
          <Button
            label={t("openPlan")}
            variant="primary"
            size="large"
            onPress={() => navigation.popTo("PlanEditor", { planId: plan.id })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

export function BuildViewScreen({ route }: ScreenProps<"BuildView">): ReactElement {
  const { t } = useTranslation("build");
  const navigation = useAppNavigation();
  const plan = useWorldData(({ plans }) => plans.get(route.params.planId));
  if (plan) return <SavedPlanBuildView plan={plan} />;
  return (
    <Screen title={t("title")} onBack={navigation.goBack} scroll>
      <EmptyState icon={buildIcon} title={t("missing.title")} message={t("missing.message")} />
    </Screen>
  );
}
