import { dequal } from "dequal/lite";
import { memo, useDeferredValue, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getStepGlyphItemId, getStepTitle } from "@/components/editor/stepWording";
import { formatItemAmount } from "@/components/game/gameWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { ItemAmountList } from "@/components/game/ItemAmount";
import { RecipeFlow } from "@/components/game/RecipeFlow";
import { useGame } from "@/context/world";
import { getRecipe } from "@/domain/game/lookups";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { isMachineStep, type MachineStep, type PlanStep } from "@/domain/planner/planResult";
import { Badge } from "@/ui/Badge";
import { PressableCard } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { getCraftCountText, getStepDetail, listStepNotes } from "./stepFacts";
import { formatMachineCount, formatMinutes } from "@/components/editor/formatFigures";
import { StepNotes } from "./StepNotes";

// Beyond these, the figures would squeeze the machine line, so it moves under the heading.
const MAX_INLINE_FONT_SCALE = 1.2;
const MAX_INLINE_FIGURE_LENGTH = 5;

interface StepFigures {
  figure: string;
  unit: string;
  caption: string;
}

function useStepFigures(step: PlanStep): StepFigures | null {
  const { t } = useTranslation("editor");
  if (!isMachineStep(step)) return null;
  if (!step.batch) {
    return { figure: formatNumber(step.wholeMachineCount), unit: "×", caption: formatMachineCount(step.machineCount) };
  }
  const { durationMin, craftCount } = step.batch;
  return {
    figure: formatMinutes(durationMin),
    unit: ` ${t("unit.minutes")}`,
    caption: getCraftCountText(step, craftCount),
  };
}

function StepBadges({ step }: { step: MachineStep }): ReactNode {
  const { t } = useTranslation("editor");
  if (step.shardsPerMachine === 0 && step.somersloops === 0) return null;
  return (
    <View style={styles.badges}>
      {step.shardsPerMachine > 0 && (
        <Badge tone="accent" label={t("step.shardsEach", { count: step.shardsPerMachine })} />
      )}
      {step.somersloops > 0 && <Badge tone="pink" label={t("step.somersloopsEach", { count: step.somersloops })} />}
    </View>
  );
}

interface StepCardProps {
  step: PlanStep;
  isRate: boolean;
  isSelected: boolean;
  onPress: (stepId: string) => void;
}

function StepCardContent({ step, isRate, isSelected, onPress }: StepCardProps): ReactElement {
  const { t } = useTranslation("editor");
  const game = useGame();
  const title = getStepTitle(game, step);
  const detail = getStepDetail(game, step);
  const figures = useStepFigures(step);
  const notes = listStepNotes(game, step);
  const { fontScale } = useWindowDimensions();
  const isDetailInline =
    !figures || (fontScale <= MAX_INLINE_FONT_SCALE && figures.figure.length <= MAX_INLINE_FIGURE_LENGTH);
  const detailText = (
    <Text variant="detail" color="muted">
      {detail}
    </Text>
  );
  const recipeTags = [
    step.kind === "recipe" && getRecipe(game, step.recipeId).isAlternate && t("compare.alternate"),
    step.kind === "recipe" && step.isPinned && t("compare.pinned"),
  ].filter(Boolean);
  const spokenFacts = [
    ...recipeTags,
    figures && `${figures.figure}${figures.unit} (${figures.caption})`,
    detail,
    ...step.inputs.map((input) => t("step.uses", { amount: formatItemAmount(game, input, isRate) })),
    ...step.outputs.map((output) => t("step.makes", { amount: formatItemAmount(game, output, isRate) })),
    ...notes.map(({ text }) => text),
  ];

  return (
    <PressableCard
      label={t("step.label", { title })}
      accessibilityHint={spokenFacts.filter(Boolean).join(", ")}
      variant={figures ? "outlined" : "dashed"}
      highlight={isSelected ? "accent" : undefined}
      onPress={() => onPress(step.id)}
    >
      <View style={styles.heading}>
        <ItemGlyph itemId={getStepGlyphItemId(step)} />
        <View style={styles.titles}>
          {recipeTags.length > 0 && <Text variant="eyebrow">{recipeTags.join(" · ")}</Text>}
          <Text variant="label">{title}</Text>
          {isDetailInline && detailText}
        </View>
        {figures && (
          <View style={styles.figures}>
            <Text variant="figure" align="right" maxFontSizeMultiplier={1.3}>
              {figures.figure}
              <Text variant="detail" color="muted">
                {figures.unit}
              </Text>
            </Text>
            <Text variant="caption" color="muted" align="right">
              {figures.caption}
            </Text>
          </View>
        )}
      </View>
      {!isDetailInline && detailText}
      {step.inputs.length > 0 ? (
        <RecipeFlow inputs={step.inputs} outputs={step.outputs} perMinute={isRate} />
      ) : (
        <ItemAmountList amounts={step.outputs} perMinute={isRate} />
      )}
      {isMachineStep(step) && <StepBadges step={step} />}
      <StepNotes notes={notes} />
    </PressableCard>
  );
}

// Each solve returns new step objects, and a slider drag changes only one of them.
const MemoizedContent = memo(StepCardContent, dequal);

/** New figures for the same step render in an interruptible pass. A recycled card shows its new step at once. */
export function StepCard(props: StepCardProps): ReactElement {
  const deferredProps = useDeferredValue(props);
  return <MemoizedContent {...(deferredProps.step.id === props.step.id ? deferredProps : props)} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
  figures: { maxWidth: "45%", alignSelf: "flex-start" },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
