import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { CheckMark } from "@/ui/Checkbox";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes, spacing } from "@/ui/theme";

interface ChecklistRowProps {
  title: string;
  note?: string;
  /** The text of `children`, which a screen reader does not enter. */
  description: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** An icon button in the top corner. */
  action?: ReactNode;
  children?: ReactNode;
}

/** Unlike `CheckboxRow`, its lines run under the action, because costs with their names need the whole width. */
export function ChecklistRow({
  title,
  note,
  description,
  checked,
  onChange,
  action,
  children,
}: ChecklistRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Pressable
        role="checkbox"
        label={title}
        accessibilityHint={description}
        aria-checked={checked}
        haptic={checked ? "selection" : "completion"}
        pressedScale={0.98}
        onPress={() => onChange(!checked)}
        style={styles.row}
        pressedStyle={styles.pressed}
      >
        <CheckMark checked={checked} />
        <View style={styles.lines}>
          <View style={[styles.titles, Boolean(action) && styles.titlesBesideAction]}>
            <Text variant="label" color={checked ? "muted" : "default"}>
              {title}
            </Text>
            {note !== undefined && (
              <Text variant="detail" color="muted">
                {note}
              </Text>
            )}
          </View>
          {children}
        </View>
      </Pressable>
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

/** The filled background of one row or of a group of rows. */
export function ChecklistCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cardSpacing}>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: 12, paddingHorizontal: 14, paddingVertical: 12, borderRadius: radii.card },
  pressed: { backgroundColor: colors.controlPressed },
  lines: { flex: 1, gap: spacing.xs },
  titles: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8, paddingTop: spacing.xxs },
  titlesBesideAction: { marginRight: sizes.touchTarget - spacing.sm },
  action: { position: "absolute", top: spacing.xxs, right: 4 },
  cardSpacing: { paddingBottom: 8 },
  card: { borderRadius: radii.card, backgroundColor: colors.control },
}));
