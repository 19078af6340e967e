import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { estimateTextWidth } from "@/ui/Text/estimateTextWidth";
import { sizes, spacing, textRoles } from "@/ui/theme";

export const INPUT_GLYPH_SIZE = 40;

interface InputSubjectProps {
  glyph: ReactNode;
  title: string;
  detail?: string;
  /** Makes the subject a button. */
  action?: { label: string; onPress: () => void };
}

/** The approximate width at which `title` takes two lines and no word breaks, at font scale 1. */
function estimateMinTitleWidth(title: string): number {
  const getWidth = (text: string): number => estimateTextWidth(text, textRoles.bodyStrong.fontSize);
  return Math.max(getWidth(title) / 2, ...title.split(" ").map(getWidth));
}

/** The item or machine at the start of an input row. */
export function InputSubject({ glyph, title, detail, action }: InputSubjectProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = INPUT_GLYPH_SIZE + spacing.sm + estimateMinTitleWidth(title) * fontScale;
  const style = [styles.subject, { flexBasis }];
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
  if (!action) return <View style={style}>{content}</View>;
  return (
    <Pressable role="button" accessibilityHint={detail} pressedScale={0.97} style={style} {...action}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  subject: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  lines: { flex: 1, paddingVertical: spacing.xxs },
});
