import { dequal } from "dequal/lite";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinNames } from "@/components/editor/failureWording";
import type { PlanEditor } from "@/components/editor/usePlanEditor";
import { getRecipe } from "@/domain/game/lookups";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { findImprovement, type Improvement } from "@/domain/planner/improvement";
import { selectAfresh } from "@/domain/planner/edits/selectionEdits";
import { Notice } from "@/ui/Notice";
import { showToast } from "@/ui/Toast";

const SETTLE_MS = 700;
const MAX_NAMED_RECIPE_COUNT = 3;

/** Searches once edits have settled. The last offer stays until then, so that the list does not jump while typing. */
export function useImprovement({ context, definition, plan }: PlanEditor, isPaused: boolean): Improvement | null {
  const [improvement, setImprovement] = useState<Improvement | null>(null);
  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(() => setImprovement(findImprovement(context, definition)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [context, definition, isPaused]);
  return dequal(improvement?.current.selectedRecipeIds, plan?.selectedRecipeIds) ? improvement : null;
}

export function ImprovementOffer({ editor, improvement }: { editor: PlanEditor; improvement: Improvement }): ReactNode {
  const { t } = useTranslation("editor");
  const { measure, gain, current, improved } = improvement;
  const newRecipeNames = improved.selectedRecipeIds
    .filter((recipeId) => !current.selectedRecipeIds.includes(recipeId))
    .map((recipeId) => getRecipe(editor.context.game, recipeId).name);
  const shownNames = newRecipeNames.slice(0, MAX_NAMED_RECIPE_COUNT);
  const hiddenCount = newRecipeNames.length - shownNames.length;
  if (hiddenCount > 0) shownNames.push(t("moreCount", { count: hiddenCount }));

  function applyImprovement(): void {
    editor.applyEdit((definition) => selectAfresh(editor.context, definition));
    showToast(t("improvement.applied"));
  }

  return (
    <Notice
      tone="success"
      title={t(`improvement.${measure}`, { percent: formatNumber(100 * gain, 0) })}
      message={shownNames.length > 0 ? t("improvement.message", { recipes: joinNames(shownNames) }) : undefined}
      action={{
        label: t("improvement.apply"),
        accessibilityLabel: t("improvement.applyLabel"),
        onPress: applyImprovement,
      }}
    />
  );
}
