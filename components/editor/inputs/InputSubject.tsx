import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { sizes, spacing } from "@/ui/theme";

export const INPUT_GLYPH_SIZE = 40;

interface InputSubjectProps {
  glyph: ReactNode;
  title: string;
  detail?: string;
  /** Makes the subject a button. */
  action?: { label: string; onPress: () => void };
}

/** The item or machine at the start of an input row. */
export function InputSubject({ glyph, title, detail, action }: InputSubjectProps): ReactElement {
  const content = (
    <>
      {glyph}
      <View style={styles.lines}>
        <Text variant="bodyStrong">{title}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  if (!action) return <View style={styles.subject}>{content}</View>;
  return (
    <Pressable role="button" accessibilityHint={detail} pressedScale={0.97} style={styles.subject} {...action}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  subject: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.touchTarget },
  lines: { flex: 1 },
});
