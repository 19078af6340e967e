import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatQuantity } from "@/components/game/gameWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { useGame } from "@/context/world";
import { getItem } from "@/domain/game/lookups";
import { coversDemand, type ResourceSupply } from "@/domain/sites/siteSelection";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { getNodeKindsLabel } from "./siteWording";

/** The nodes of one resource, with their output against the plan's demand. */
export function SupplyRow({ resourceId, nodes, supplyPerMin, demandPerMin }: ResourceSupply): ReactElement {
  const { t } = useTranslation("sites");
  const game = useGame();
  const formatRate = (amount: number): string => formatQuantity(game, { itemId: resourceId, amount }, true);
  return (
    <View style={styles.row}>
      <ItemGlyph itemId={resourceId} variant="bare" size={24} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong">{getItem(game, resourceId).name}</Text>
          <Text variant="bodyStrong" style={styles.figure}>
            {formatRate(supplyPerMin)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="detail" color="muted">
            {nodes.length > 0 ? getNodeKindsLabel(nodes) : t("noFreeNodes")}
          </Text>
          <Text
            variant="detail"
            color={coversDemand(supplyPerMin, demandPerMin) ? "muted" : "error"}
            style={styles.figure}
          >
            {t("needed", { rate: formatRate(demandPerMin) })}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  lines: { flex: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  figure: { marginLeft: "auto" },
});
