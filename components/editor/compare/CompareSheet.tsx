import automaticIcon from "@iconify-icons/material-symbols/auto-awesome-outline-rounded";
import checkIcon from "@iconify-icons/material-symbols/check-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { getTotalsText } from "@/components/editor/planWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { getItem } from "@/domain/game/lookups";
import { evaluateRecipeOption } from "@/domain/planner/compareRecipes";
import { Chip, ChipGroup } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { Row, RowGroup } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { spacing } from "@/ui/theme";
import { getMetricMaximum, getRowTotals, METRICS, sortRows, type Metric } from "./compareMetrics";
import { RecipeCard } from "./RecipeCard";
import { useRecipeRows, type RecipeRow } from "./useRecipeRows";

function AutomaticRow({ row, onChoose }: { row: RecipeRow; onChoose: () => void }): ReactElement {
  const { t } = useTranslation("editor");
  const totals = row.isChosen ? null : getRowTotals(row);
  const detail = totals ? getTotalsText(totals) : t("compare.automaticDetail");
  return (
    <RowGroup>
      <Row
        role="radio"
        aria-checked={row.isChosen}
        icon={automaticIcon}
        title={t("compare.automatic")}
        detail={detail}
        trailing={row.isChosen && <Icon icon={checkIcon} color="accent" />}
        onPress={onChoose}
      />
    </RowGroup>
  );
}

export function CompareSheet({ editor, sheets, itemId, onClose }: EditorSheetProps & { itemId: string }): ReactElement {
  const { t } = useTranslation("editor");
  const { context, definition, plan } = editor;
  const [sortMetric, setSortMetric] = useState<Metric>(definition.objective === "leastPower" ? "powerMW" : "rawSum");
  const rows = useRecipeRows(context, definition, itemId);
  const sortedRows = [
    ...rows.filter(({ recipe }) => !recipe),
    ...sortRows(
      rows.filter(({ recipe }) => recipe),
      sortMetric,
    ),
  ];

  function chooseRow(row: RecipeRow): void {
    const outcome = row.outcome ?? evaluateRecipeOption(context, definition, itemId, row);
    editor.applyEdit((current) => outcome.definition ?? current);
    sheets.closeAll();
  }

  function renderRow(row: RecipeRow): ReactElement {
    if (!row.recipe) return <AutomaticRow key="automatic" row={row} onChoose={() => chooseRow(row)} />;
    return (
      <RecipeCard
        key={row.recipe.id}
        itemId={itemId}
        recipe={row.recipe}
        row={row}
        current={plan?.totals ?? null}
        getMaximum={(metric) => getMetricMaximum(rows, metric)}
        onChoose={() => chooseRow(row)}
      />
    );
  }

  return (
    <Sheet
      isOpen
      title={getItem(context.game, itemId).name}
      eyebrow={t("compare.eyebrow")}
      leading={<ItemGlyph itemId={itemId} size={52} />}
      header={
        <ChipGroup>
          {METRICS.map((metric) => (
            <Chip
              key={metric}
              role="radio"
              label={t(`compare.metric.${metric}`)}
              accessibilityLabel={t("compare.sortBy", { metric: t(`compare.metric.${metric}`) })}
              selected={metric === sortMetric}
              onPress={() => setSortMetric(metric)}
            />
          ))}
        </ChipGroup>
      }
      onClose={onClose}
    >
      <View style={styles.rows}>{sortedRows.map(renderRow)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
