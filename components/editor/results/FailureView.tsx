import errorIcon from "@iconify-icons/material-symbols/error-outline-rounded";
import lockIcon from "@iconify-icons/material-symbols/lock-outline";
import loopIcon from "@iconify-icons/material-symbols/sync-problem-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EditorProps } from "@/components/editor/editorSheet";
import { getFailureWording } from "@/components/editor/failureWording";
import { useOpenUnlock } from "@/components/editor/useOpenUnlock";
import { ItemGlyph } from "@/components/game/Glyph";
import { RecipeFlow } from "@/components/game/RecipeFlow";
import { useAppNavigation } from "@/context/useAppNavigation";
import { getMachine } from "@/domain/game/lookups";
import { setSuppliedInput } from "@/domain/planner/edits/inputEdits";
import { unpinRecipe } from "@/domain/planner/edits/pinEdits";
import { reselectRecipes } from "@/domain/planner/edits/selectionEdits";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import type { PlanFailure } from "@/domain/planner/planResult";
import { Button, type ButtonProps } from "@/ui/Button";
import { PressableCard } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { spacing, useIsShort } from "@/ui/theme";

type FailureAction = Pick<ButtonProps, "label" | "onPress">;

function LoopSteps({ editor, sheets, recipeIds }: EditorProps & { recipeIds: readonly string[] }): ReactElement[] {
  const { t } = useTranslation("editor");
  const { game } = editor.context;
  return recipeIds
    .flatMap((recipeId) => game.recipes.get(recipeId) ?? [])
    .map(({ id, name, machineId, inputs, outputs }) => {
      const itemId = editor.definition.overrides.find(({ recipeId }) => recipeId === id)?.itemId ?? outputs[0].itemId;
      return (
        <PressableCard
          key={id}
          label={t("failure.loopStep", { recipe: name })}
          highlight="error"
          onPress={() => sheets.open({ kind: "compare", itemId })}
        >
          <View style={styles.heading}>
            <ItemGlyph itemId={itemId} />
            <View style={styles.titles}>
              <Text variant="label">{name}</Text>
              <Text variant="detail" color="muted">
                {t("failure.loopStepDetail", { machine: getMachine(game, machineId).name })}
              </Text>
            </View>
          </View>
          <RecipeFlow inputs={inputs} outputs={outputs} />
        </PressableCard>
      );
    });
}

function useFailureActions({ editor, sheets }: EditorProps, failure: PlanFailure): FailureAction[] {
  const { t } = useTranslation("editor");
  const navigation = useAppNavigation();
  const openUnlock = useOpenUnlock();
  const { context, definition } = editor;
  const changeFuel = { label: t("power.changeFuel"), onPress: () => sheets.open({ kind: "generator" }) };
  const editInputs = { label: t("maximize.edit"), onPress: () => sheets.open({ kind: "maximize" }) };

  function unpinRecipes(current: PlanDefinition, recipeIds: readonly string[]): PlanDefinition {
    const pins = current.overrides.filter(({ isPinned, recipeId }) => isPinned && recipeIds.includes(recipeId));
    return reselectRecipes(
      context,
      pins.reduce((edited, { itemId }) => unpinRecipe(context, edited, itemId), current),
    );
  }

  function createReselectAction(recipeIds: readonly string[]): FailureAction {
    return {
      label: t("failure.reselect"),
      onPress: () => editor.applyEdit((current) => unpinRecipes(current, recipeIds)),
    };
  }

  switch (failure.status) {
    case "noUnlockedRecipe": {
      const openProgress = { label: t("failure.openProgress"), onPress: () => openUnlock(failure.missingUnlocks) };
      const supplyItem = {
        label: t("supply.fromStep"),
        onPress: () => editor.applyEdit((current) => setSuppliedInput(current, failure.itemId, null)),
      };
      const pinnedIds = definition.overrides.filter(({ isPinned }) => isPinned).map(({ recipeId }) => recipeId);
      return [
        openProgress,
        ...(failure.itemId === failure.targetItemId ? [] : [supplyItem]),
        ...(pinnedIds.length > 0 ? [createReselectAction(pinnedIds)] : []),
      ];
    }
    case "lockedGenerator":
      return [{ label: t("failure.openProgress"), onPress: () => openUnlock(failure.missingUnlocks) }, changeFuel];
    case "unbalancedLoop":
      return [createReselectAction(failure.recipeIds)];
    case "insufficientSupply":
      return [{ label: t("supply.edit"), onPress: () => sheets.open({ kind: "supply" }) }];
    case "unlimited":
    case "missingInputs": {
      const openMap = { label: t("maximize.openMap"), onPress: () => navigation.push("Map", {}) };
      return definition.maximization?.source === "claims" ? [openMap, editInputs] : [editInputs];
    }
    case "negativeNetPower":
    case "empty":
      return definition.mode === "power" ? [changeFuel] : [];
  }
}

export function FailureView({ failure, ...editorProps }: EditorProps & { failure: PlanFailure }): ReactElement {
  const wording = getFailureWording(editorProps.editor.context.game, failure);
  const isShort = useIsShort();
  const actions = useFailureActions(editorProps, failure);

  if (failure.status === "unbalancedLoop") {
    return (
      <View style={styles.loop}>
        <Notice tone="error" icon={loopIcon} {...wording} action={actions[0]} />
        <LoopSteps {...editorProps} recipeIds={failure.recipeIds} />
      </View>
    );
  }
  return (
    <View style={!isShort && styles.message}>
      <EmptyState icon={"missingUnlocks" in failure ? lockIcon : errorIcon} tone="warning" {...wording}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? "primary" : "tonal"} size="large" {...action} />
        ))}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the action above the summary bar on a small phone.
  message: { marginTop: -spacing.lg },
  loop: { gap: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
});
