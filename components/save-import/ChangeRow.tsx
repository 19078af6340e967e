import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/ui/Badge";
import { CollapsibleSection } from "@/ui/Collapsible";
import { IncrementalList } from "@/ui/IncrementalList";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import type { DetailLine } from "./changeWording";

const LINES_PER_BATCH = 1;

interface ChangeRowProps {
  title: string;
  count: string;
  leading: ReactNode;
  /** Called only while the row is expanded. */
  getLines: () => readonly DetailLine[];
}

function DetailLines({ getLines }: Pick<ChangeRowProps, "getLines">): ReactElement {
  return (
    <View style={styles.lines}>
      <IncrementalList batchSize={LINES_PER_BATCH}>
        {getLines().map(({ heading, labels }) => (
          <View key={heading} accessible style={styles.line}>
            <Text variant="detailStrong">{heading}</Text>
            <View style={styles.labels}>
              {labels.map((label) => (
                <Badge key={label} label={label} />
              ))}
            </View>
          </View>
        ))}
      </IncrementalList>
    </View>
  );
}

export function ChangeRow({ title, count, leading, getLines }: ChangeRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <CollapsibleSection
      title={title}
      summary={count}
      leading={leading}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
    >
      <DetailLines getLines={getLines} />
    </CollapsibleSection>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  line: { gap: spacing.xs },
  labels: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
