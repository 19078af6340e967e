import lockIcon from "@iconify-icons/material-symbols/lock-outline";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getRequirementsLabel } from "@/components/game/gameWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useAvailability, useGame, useMapData } from "@/context/world";
import { getItem, isFluid } from "@/domain/game/lookups";
import type { Item, ItemForm } from "@/domain/game/types";
import { findItemBlocker } from "@/domain/lookup/itemPlan";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { Notice } from "@/ui/Notice";
import { StatTile, StatTileGroup } from "@/ui/StatTile";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

const GLYPH_SIZE = 64;

function BlockerNotice({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation("lookup");
  const game = useGame();
  const availability = useAvailability();
  const navigation = useAppNavigation();
  const blocker = useMemo(() => findItemBlocker({ game, availability }, itemId), [game, availability, itemId]);
  if (!blocker) return null;

  const unlocks = getRequirementsLabel(game, blocker.missingUnlocks);
  const ingredient = getItem(game, blocker.itemId).name;
  return (
    <Notice
      tone="warning"
      icon={lockIcon}
      title={t("locked.title")}
      message={
        blocker.itemId === itemId ? t("needsUnlocks", { unlocks }) : t("locked.ingredient", { ingredient, unlocks })
      }
      action={{
        label: t("locked.openProgress"),
        onPress: () => navigation.push("Progress", { unlockableId: blocker.missingUnlocks[0]?.[0] }),
      }}
    />
  );
}

/** A separate component, so that the map points load only for a resource. */
function MapCountTile({ resourceId }: { resourceId: string }): ReactElement {
  const { t } = useTranslation("lookup");
  const points = useMapData().points.filter((point) => point.resourceId === resourceId);
  const nodeCount = points.filter(({ type }) => type === "node").length;
  const wellCount = points.filter(({ type }) => type === "wellCore").length;
  const wells = t("stat.wells", { count: wellCount });
  if (nodeCount === 0) return <StatTile value={formatNumber(wellCount)} label={wells} />;
  const nodes = t("stat.nodes", { count: nodeCount });
  const label = wellCount > 0 ? t("stat.nodesAndWells", { nodes, wellCount, wells }) : nodes;
  return <StatTile value={formatNumber(nodeCount)} label={label} />;
}

function getCategory({
  isRaw,
  isHandGathered,
  isHandCrafted,
  form,
}: Item): "raw" | "gathered" | "equipment" | ItemForm {
  if (isRaw) return "raw";
  if (isHandGathered) return "gathered";
  return isHandCrafted ? "equipment" : form;
}

export function ItemSummary({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation("lookup");
  const isSinkable = item.sinkPoints > 0 && !isFluid(item);
  return (
    <>
      <View style={styles.hero}>
        <ItemGlyph itemId={item.id} size={GLYPH_SIZE} />
        <View style={styles.titles}>
          <Text variant="eyebrow">{t(`category.${getCategory(item)}`)}</Text>
          <Text role="heading" variant="title">
            {item.name}
          </Text>
        </View>
      </View>
      <StatTileGroup>
        {item.stackSize !== null && (
          <StatTile
            value={formatNumber(item.stackSize)}
            note={isFluid(item) ? t("unit.fluid") : undefined}
            label={t("stat.stackSize")}
          />
        )}
        <StatTile
          value={isSinkable ? formatNumber(item.sinkPoints) : t("stat.none")}
          label={t("stat.sinkPoints", { count: isSinkable ? item.sinkPoints : 0 })}
        />
        {item.isRaw && <MapCountTile resourceId={item.id} />}
      </StatTileGroup>
      <BlockerNotice itemId={item.id} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingBottom: spacing.xs },
  titles: { flex: 1 },
});
