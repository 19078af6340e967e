import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StepNotes } from "@/components/editor/results/StepNotes";
import { getMachineLine, getStepGlyphItemId, getStepTitle } from "@/components/editor/stepWording";
import { formatItemAmount } from "@/components/game/gameWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { useGame } from "@/context/world";
import type { BuildEntry } from "@/domain/build/buildSheet";
import { getItem } from "@/domain/game/lookups";
import type { PlanEdge } from "@/domain/planner/planResult";
import { Badge } from "@/ui/Badge";
import { PressableCard } from "@/ui/Card";
import { CheckMark } from "@/ui/Checkbox";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { BuildFlows, type BuildFlow } from "./BuildFlows";
import {
  describeClock,
  describeMachines,
  describeTransport,
  listBuildWarnings,
  listSetupDetails,
} from "./buildWording";

interface BuildStepCardProps {
  entry: BuildEntry;
  titlesByStepId: ReadonlyMap<string, string>;
  /** False in Batch mode, where amounts are totals. */
  perMinute: boolean;
  isBuilt: boolean;
  isNext: boolean;
  onChange: (stepId: string, isBuilt: boolean) => void;
}

/** A built step shrinks to its heading, so that the remaining work stays in view. */
export const BuildStepCard = memo(function BuildStepCard({
  entry,
  titlesByStepId,
  perMinute,
  isBuilt,
  isNext,
  onChange,
}: BuildStepCardProps) {
  const { t } = useTranslation("build");
  const game = useGame();
  const { step, setup } = entry;
  const title = getStepTitle(game, step);
  const machinesText = describeMachines(game, entry);
  const details = listSetupDetails(game, entry);
  const warnings = listBuildWarnings(game, step);

  function describeOrigin({ fromStepId, itemId }: PlanEdge): string | null {
    const originTitle = titlesByStepId.get(fromStepId);
    return originTitle === getItem(game, itemId).name ? null : t("from", { step: originTitle });
  }
  function describeDestination({ toStepId }: PlanEdge): string {
    if (toStepId === null) return t("toStorage");
    return toStepId === step.id ? t("toItself") : t("to", { step: titlesByStepId.get(toStepId) });
  }
  const inputs = entry.incomingEdges.map((edge): BuildFlow => ({
    edge,
    route: describeOrigin(edge),
  }));
  const outputs = entry.outgoingEdges.map((edge): BuildFlow => ({ edge, route: describeDestination(edge) }));
  const flowTexts = [...inputs, ...outputs].map(({ edge, route }) => {
    return [formatItemAmount(game, edge, perMinute), route, describeTransport(edge.transport)]
      .filter(Boolean)
      .join(", ");
  });

  return (
    <PressableCard
      role="checkbox"
      aria-checked={isBuilt}
      label={[
        `${title}, ${machinesText}`,
        ...(isBuilt ? [] : [...details, ...flowTexts, ...warnings.map(({ text }) => text)]),
      ].join(". ")}
      haptic={isBuilt ? "selection" : "completion"}
      highlight={isNext ? "accent" : undefined}
      variant={isBuilt ? "filled" : "outlined"}
      onPress={() => onChange(step.id, !isBuilt)}
    >
      <View style={styles.heading}>
        <ItemGlyph itemId={getStepGlyphItemId(step)} muted={isBuilt} />
        <View style={styles.titles}>
          <Text variant={isBuilt ? "label" : "heading"} color={isBuilt ? "muted" : "default"}>
            {title}
          </Text>
          {isBuilt && (
            <Text variant="detail" color="muted">
              {machinesText}
            </Text>
          )}
        </View>
        <CheckMark checked={isBuilt} />
      </View>
      {!isBuilt && (
        <>
          <View style={styles.machines}>
            <Text variant="title" style={styles.machineText}>
              {getMachineLine(game, step)}
            </Text>
            {setup && (
              <Text variant="title" color="accent">
                {describeClock(setup.clockPct)}
              </Text>
            )}
          </View>
          {details.length > 0 && (
            <View style={styles.details}>
              {details.map((label) => (
                <Badge key={label} label={label} />
              ))}
            </View>
          )}
          <BuildFlows side="inputs" flows={inputs} perMinute={perMinute} />
          <BuildFlows side="outputs" flows={outputs} perMinute={perMinute} />
          <StepNotes notes={warnings} />
        </>
      )}
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
  machines: { flexDirection: "row", flexWrap: "wrap", columnGap: 7 },
  machineText: { flexShrink: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
