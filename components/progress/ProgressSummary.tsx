import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Unlockable } from "@/domain/game/types";
import { ProgressRing } from "@/ui/ProgressRing";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useUnlockedCount } from "./progressHooks";

interface ProgressSummaryProps {
  count: number;
  total: number;
  caption: string;
}

export function ProgressSummary({ count, total, caption }: ProgressSummaryProps): ReactElement {
  return (
    <View accessible style={styles.summary}>
      <ProgressRing fraction={count / total} size={56} />
      <View style={styles.lines}>
        <Text variant="figureLarge">
          {count}
          <Text variant="label" color="muted">{`/${total}`}</Text>
        </Text>
        <Text variant="detail" color="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}

export function UnlockSummary({
  unlockables,
  caption,
}: {
  unlockables: readonly Unlockable[];
  caption: string;
}): ReactElement {
  return <ProgressSummary count={useUnlockedCount(unlockables)} total={unlockables.length} caption={caption} />;
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1 },
});
