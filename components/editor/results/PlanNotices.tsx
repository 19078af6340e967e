import lockIcon from "@iconify-icons/material-symbols/lock-outline";
import maximizeIcon from "@iconify-icons/material-symbols/trending-up-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EditorProps } from "@/components/editor/editorSheet";
import { describeBlockers } from "@/components/editor/failureWording";
import { joinItemNames } from "@/components/editor/joinNames";
import { getMaximumOutputText } from "@/components/editor/planWording";
import { useOpenUnlock } from "@/components/editor/useOpenUnlock";
import { getItem, getMachine, getRecipe } from "@/domain/game/lookups";
import type { UnlockRequirements } from "@/domain/game/types";
import type { PlanContext } from "@/domain/planner/planContext";
import type { PlanNotice, SolvedPlan } from "@/domain/planner/planResult";
import { Notice } from "@/ui/Notice";

interface Substitution {
  locked: string;
  substitute: string | null;
  missingUnlocks: UnlockRequirements;
}

function getSubstitution({ game, availability }: PlanContext, notice: PlanNotice): Substitution {
  if (notice.kind === "lockedRecipe") {
    const recipe = getRecipe(game, notice.recipeId);
    const substitute = notice.substituteRecipeId && getRecipe(game, notice.substituteRecipeId).name;
    return { locked: recipe.name, substitute, missingUnlocks: availability.getMissingRecipeUnlocks(recipe) };
  }
  const machine = getMachine(game, notice.machineId);
  const substitute = notice.substituteMachineId && getMachine(game, notice.substituteMachineId).name;
  return { locked: machine.name, substitute, missingUnlocks: availability.getMissingUnlocks(machine) };
}

export function PlanNotices({ editor: { context }, sheets, plan }: EditorProps & { plan: SolvedPlan }): ReactElement {
  const { t } = useTranslation("editor");
  const openUnlock = useOpenUnlock();
  const { game } = context;
  const createProgressAction = (missingUnlocks: UnlockRequirements) =>
    missingUnlocks.length > 0 ? { label: t("notice.progress"), onPress: () => openUnlock(missingUnlocks) } : undefined;

  return (
    <>
      {plan.limitingItemIds.length > 0 && (
        <Notice
          tone="success"
          icon={maximizeIcon}
          title={getMaximumOutputText(game, plan)}
          message={t("maximize.limitedBy", { items: joinItemNames(game, plan.limitingItemIds) })}
          action={{
            label: t("notice.edit"),
            accessibilityLabel: t("maximize.edit"),
            onPress: () => sheets.open({ kind: "maximize" }),
          }}
        />
      )}
      {plan.power && plan.power.netMW < 0 && <Notice tone="warning" title={t("failure.negativeNetPower.title")} />}
      {describeBlockers(game, plan).map(({ title, message, missingUnlocks }) => (
        <Notice
          key={message}
          tone="warning"
          icon={lockIcon}
          title={title}
          message={message}
          action={createProgressAction(missingUnlocks)}
        />
      ))}
      {plan.notices.map((notice, index) => {
        const { locked, substitute, missingUnlocks } = getSubstitution(context, notice);
        const item = getItem(game, notice.itemId).name;
        return (
          <Notice
            key={index}
            tone="warning"
            icon={lockIcon}
            title={t("notice.locked", { locked })}
            message={substitute ? t(`notice.${notice.kind}`, { substitute, item }) : t("notice.noSubstitute")}
            action={createProgressAction(missingUnlocks)}
          />
        );
      })}
    </>
  );
}
