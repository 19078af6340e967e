import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ItemAmount } from "@/components/game/ItemAmount";
import type { PlanEdge } from "@/domain/planner/planResult";
import { Badge } from "@/ui/Badge";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { describeTransport } from "./buildWording";

export interface BuildFlow {
  edge: PlanEdge;
  /** "from Residual Rubber" or "to Screws"; null when the item's name already says it. */
  route: string | null;
}

interface BuildFlowsProps {
  side: "inputs" | "outputs";
  flows: readonly BuildFlow[];
  perMinute: boolean;
}

const GLYPH_INDENT = 27;
// At font scale 1. When the item would get less than this, the badge wraps to its own line, under the name.
const MIN_ITEM_WIDTH = 170;

export function BuildFlows({ side, flows, perMinute }: BuildFlowsProps): ReactNode {
  const { t } = useTranslation("build");
  const { fontScale } = useWindowDimensions();
  if (flows.length === 0) return null;
  return (
    <View style={styles.flows}>
      <Text variant="eyebrow">{t(side)}</Text>
      {flows.map(({ edge, route }) => (
        <View key={edge.id} style={styles.flow}>
          <View style={[styles.item, { flexBasis: MIN_ITEM_WIDTH * fontScale }]}>
            <ItemAmount itemId={edge.itemId} amount={edge.amount} perMinute={perMinute} size="large" />
            {route !== null && (
              <Text variant="detail" color="muted" style={styles.route}>
                {route}
              </Text>
            )}
          </View>
          <Badge label={describeTransport(edge.transport)} tone={edge.transport.buildable ? undefined : "warning"} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flows: { gap: spacing.xs },
  flow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs, paddingLeft: GLYPH_INDENT },
  item: { flexGrow: 1, flexShrink: 1, marginLeft: -GLYPH_INDENT },
  route: { paddingLeft: GLYPH_INDENT },
});
