import chevronIcon from "@iconify-icons/material-symbols/chevron-right-rounded";
import timerIcon from "@iconify-icons/material-symbols/timer-outline-rounded";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SheetControls } from "@/components/editor/editorSheet";
import { getStepTitle } from "@/components/editor/stepWording";
import { formatItemAmount } from "@/components/game/gameWording";
import { useGame } from "@/context/world";
import { getItem } from "@/domain/game/lookups";
import type { PowerDetails, SolvedPlan } from "@/domain/planner/planResult";
import { formatDuration } from "@/locales/formatTime";
import { PressableCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { StatTile, StatTileGroup } from "@/ui/StatTile";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { formatPower } from "@/components/editor/formatFigures";

function PowerFigures({ power, sheets }: { power: PowerDetails; sheets: SheetControls }): ReactElement {
  const { t } = useTranslation("editor");
  const game = useGame();
  return (
    <>
      <StatTileGroup>
        <StatTile value={formatPower(power.grossMW)} label={t("power.gross")} />
        <StatTile value={formatPower(power.drawMW)} label={t("power.draw")} />
        <StatTile
          value={formatPower(power.netMW)}
          label={t("unit.megawattsNet")}
          color={power.netMW < 0 ? "error" : "success"}
        />
      </StatTileGroup>
      {power.upstreamMW > 0 && (
        <Text variant="detail" color="muted" style={styles.upstream}>
          {t("power.upstream", { amount: formatPower(power.upstreamMW) })}
        </Text>
      )}
      {power.waste.map((waste) => (
        <Notice
          key={waste.itemId}
          tone="warning"
          title={formatItemAmount(game, waste, true)}
          action={{
            label: t("power.useWaste"),
            accessibilityLabel: t("surplus.use", { item: getItem(game, waste.itemId).name }),
            onPress: () => sheets.open({ kind: "surplus", surplus: waste }),
          }}
        />
      ))}
    </>
  );
}

/** The answer that is particular to a Power or a Batch plan. */
export function ModeFigures({ plan, sheets }: { plan: SolvedPlan; sheets: SheetControls }): ReactNode {
  const { t } = useTranslation("editor");
  const game = useGame();
  const { power, batch, steps } = plan;
  if (power) return <PowerFigures power={power} sheets={sheets} />;
  const slowestStep = steps.find(({ id }) => id === batch?.slowestStepId);
  if (!batch || !slowestStep) return null;
  const duration = formatDuration(60 * batch.durationMin);
  const caption = t("batch.slowestStep", { step: getStepTitle(game, slowestStep) });
  return (
    <PressableCard
      variant="filled"
      label={`${duration}. ${caption}`}
      onPress={() => sheets.open({ kind: "step", stepId: slowestStep.id })}
      style={styles.duration}
    >
      <Icon icon={timerIcon} size={30} color="accent" />
      <View style={styles.lines}>
        <Text variant="figure">{duration}</Text>
        <Text variant="detail" color="muted">
          {caption}
        </Text>
      </View>
      <Icon icon={chevronIcon} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  duration: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 8 },
  upstream: { paddingHorizontal: spacing.xs },
  lines: { flex: 1 },
});
