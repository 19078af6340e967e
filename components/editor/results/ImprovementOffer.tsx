import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinNames } from "@/components/editor/joinNames";
import type { PlanEditor } from "@/components/editor/usePlanEditor";
import { getRecipe } from "@/domain/game/lookups";
import { formatNumber } from "@/domain/numbers/formatNumber";
import type { Improvement } from "@/domain/planner/improvement";
import { reselectRecipes } from "@/domain/planner/edits/selectionEdits";
import { Notice } from "@/ui/Notice";
import { showToast } from "@/ui/Toast";

const MAX_NAMED_RECIPE_COUNT = 3;

export function ImprovementOffer({
  editor,
  improvement,
}: {
  editor: PlanEditor;
  improvement: Improvement;
}): ReactElement {
  const { t } = useTranslation("editor");
  const { measure, gain, current, improved } = improvement;
  const newRecipeNames = improved.selectedRecipeIds
    .filter((recipeId) => !current.selectedRecipeIds.includes(recipeId))
    .map((recipeId) => getRecipe(editor.context.game, recipeId).name);
  const shownNames = newRecipeNames.slice(0, MAX_NAMED_RECIPE_COUNT);
  const hiddenCount = newRecipeNames.length - shownNames.length;
  if (hiddenCount > 0) shownNames.push(t("moreCount", { count: hiddenCount }));

  function applyImprovement(): void {
    editor.applyEdit((definition) => reselectRecipes(editor.context, definition));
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
