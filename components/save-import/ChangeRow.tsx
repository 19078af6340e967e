import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { CollapsibleSection } from "@/ui/Collapsible";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing } from "@/ui/theme";
import type { DetailLine } from "./changeWording";

interface ChangeRowProps {
  title: string;
  count: string;
  leading: ReactNode;
  /** Called only while the row is expanded. */
  getLines: () => readonly DetailLine[];
}

function DetailLines({ getLines }: Pick<ChangeRowProps, "getLines">): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {getLines().map(({ heading, text }) => (
        <View key={heading} accessible>
          <Text variant="detailStrong">{heading}</Text>
          <Text variant="detail" color="muted">
            {text}
          </Text>
        </View>
      ))}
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

const useStyles = createThemedStyles(({ colors }) => ({
  lines: {
    gap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.control,
  },
}));
