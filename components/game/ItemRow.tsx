import lockIcon from "@iconify-icons/material-symbols/lock-outline";
import searchOffIcon from "@iconify-icons/material-symbols/search-off-rounded";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ItemEntry } from "@/domain/game/itemAccess";
import { Badge } from "@/ui/Badge";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { spacing } from "@/ui/theme";
import { getItemSourceLabel } from "./gameWording";
import { ItemGlyph } from "./Glyph";

interface ItemRowProps {
  entry: ItemEntry;
  onPress: (itemId: string) => void;
}

/** A search result. A locked item can still be chosen, so that the next screen can say what unlocks it. */
export const ItemRow = memo(function ItemRow({ entry, onPress }: ItemRowProps) {
  const { t } = useTranslation("game");
  const { item, isLocked } = entry;
  return (
    <Row
      title={item.name}
      label={isLocked ? t("lockedName", { name: item.name }) : item.name}
      detail={getItemSourceLabel(entry)}
      color={isLocked ? "muted" : "default"}
      leading={<ItemGlyph itemId={item.id} muted={isLocked} />}
      trailing={isLocked && <Badge icon={lockIcon} label={t("locked")} />}
      onPress={() => onPress(item.id)}
      style={styles.row}
    />
  );
});

export function NoMatchingItems(): ReactElement {
  const { t } = useTranslation("game");
  return <EmptyState icon={searchOffIcon} title={t("search.noMatch.title")} message={t("search.noMatch.message")} />;
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs, paddingVertical: 7 } });
