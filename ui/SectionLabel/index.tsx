import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

export function SectionLabel({ label, trailing }: { label: string; trailing?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="eyebrow" style={styles.label}>
        {label}
      </Text>
      {trailing}
    </View>
  );
}

/** A label with the card or grid that it names. */
export function Section({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      {label !== undefined && <SectionLabel label={label} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingLeft: spacing.xs, paddingTop: spacing.xs },
  label: { flex: 1 },
});
