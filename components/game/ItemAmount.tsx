import { memo, type ReactElement, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { getItem } from "@/domain/game/lookups";
import type { ItemAmount as ItemAmountValue } from "@/domain/game/types";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes, spacing } from "@/ui/theme";
import { formatItemQuantity } from "./gameWording";
import { ItemGlyph } from "./Glyph";
import { useGameSelection } from "./useGameSelection";

export interface ItemAmountOptions {
  /** Appends "/min" to the amount. */
  perMinute?: boolean;
  size?: "regular" | "large";
  muted?: boolean;
  /** Turns each amount into a chip, usually with the result of `useOpenItemLookup`. */
  onPressItem?: (itemId: string) => void;
}

const APPEARANCE_BY_SIZE = {
  regular: { glyphSize: 18, amountVariant: "detailStrong", nameVariant: "detail" },
  large: { glyphSize: 22, amountVariant: "bodyStrong", nameVariant: "body" },
} as const;

export const ItemAmount = memo(function ItemAmount({
  itemId,
  amount,
  perMinute,
  size = "regular",
  muted = false,
  onPressItem,
}: ItemAmountValue & ItemAmountOptions) {
  const item = useGameSelection((game) => getItem(game, itemId));
  const styles = useStyles();
  const { glyphSize, amountVariant, nameVariant } = APPEARANCE_BY_SIZE[size];
  const quantity = formatItemQuantity(item, amount, perMinute);
  const { name } = item;
  const content = (
    <>
      <ItemGlyph itemId={itemId} variant="bare" size={glyphSize} muted={muted} />
      <Text variant={nameVariant} color="muted" style={styles.text}>
        <Text variant={amountVariant} color={muted ? "muted" : "default"}>
          {quantity}
        </Text>
        {` ${name}`}
      </Text>
    </>
  );
  if (!onPressItem) return <View style={styles.amount}>{content}</View>;
  // Lists show hundreds of these, so they use the plain Pressable, which has no animated value.
  return (
    <Pressable role="link" aria-label={`${quantity} ${name}`} onPress={() => onPressItem(itemId)} style={styles.target}>
      {({ pressed }) => <View style={[styles.amount, styles.chip, pressed && styles.pressedChip]}>{content}</View>}
    </Pressable>
  );
});

interface ItemAmountListProps extends ItemAmountOptions {
  amounts: readonly ItemAmountValue[];
  /** Further elements on the same wrapping lines. */
  children?: ReactNode;
}

export function ItemAmountList({ amounts, children, ...options }: ItemAmountListProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.list, options.onPressItem && styles.chipList]}>
      {/* Keys by index let a recycled list row update its views in place of replacing them. */}
      {amounts.map(({ itemId, amount }, index) => (
        <ItemAmount key={index} itemId={itemId} amount={amount} {...options} />
      ))}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  amount: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  text: { flexShrink: 1 },
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.controlRaised,
  },
  pressedChip: { backgroundColor: colors.controlPressed },
  list: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12, rowGap: spacing.xs },
  chipList: { columnGap: 7, rowGap: 0 },
}));
