import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/ui/Card";
import { spacing } from "@/ui/theme";

export function InputCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card variant="filled" style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingHorizontal: 9, paddingVertical: 7 } });
