import surplusIcon from "@iconify-icons/material-symbols/inventory-2-outline-rounded";
import primingIcon from "@iconify-icons/material-symbols/play-circle-outline-rounded";
import recycledIcon from "@iconify-icons/material-symbols/recycling-rounded";
import stallIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import type { StepNote } from "./stepFacts";

const APPEARANCE_BY_KIND = {
  stall: { icon: stallIcon, color: "warning" },
  surplus: { icon: surplusIcon, color: "muted" },
  recycled: { icon: recycledIcon, color: "muted" },
  priming: { icon: primingIcon, color: "muted" },
} as const;

export function StepNotes({ notes }: { notes: readonly StepNote[] }): ReactNode {
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map(({ kind, text }, index) => {
        const { icon, color } = APPEARANCE_BY_KIND[kind];
        return (
          <View key={index} style={styles.note}>
            <Icon icon={icon} size={18} color={color} />
            <Text variant="detail" color={color} style={styles.text}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
  note: { flexDirection: "row", gap: spacing.xs },
  text: { flex: 1 },
});
