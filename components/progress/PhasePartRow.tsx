import editIcon from "@iconify-icons/material-symbols/edit-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { ItemGlyph } from "@/components/game/Glyph";
import { useGame, useWorldData } from "@/context/world";
import { getItem } from "@/domain/game/lookups";
import type { ItemAmount, Unlockable } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { getDeliveredAmount } from "@/domain/progress/deliveries";
import { Icon } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing } from "@/ui/theme";

/** Above this, every amount goes under its name, so that the rows of a phase stay alike. */
const MAX_INLINE_FONT_SCALE = 1.2;

export interface PhasePart {
  phase: Unlockable;
  cost: ItemAmount;
}

export function PhasePartRow({ phase, cost, onEdit }: PhasePart & { onEdit: (part: PhasePart) => void }): ReactElement {
  const { t } = useTranslation("progress");
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { name } = getItem(useGame(), cost.itemId);
  const deliveredAmount = useWorldData((data) => getDeliveredAmount(data, phase.id, cost));
  const delivered = formatNumber(deliveredAmount);
  const amount = formatNumber(cost.amount);
  return (
    <Pressable
      role="button"
      label={t("elevator.part", { name, delivered, amount })}
      pressedScale={0.98}
      onPress={() => onEdit({ phase, cost })}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <ItemGlyph itemId={cost.itemId} size={38} />
      <View style={styles.lines}>
        <View style={fontScale <= MAX_INLINE_FONT_SCALE && styles.titleLine}>
          <Text variant="chip">{name}</Text>
          <Text variant="detail" color="muted">
            <Text variant="detailStrong">{delivered}</Text>
            {`/${amount}`}
          </Text>
        </View>
        <ProgressBar
          fraction={deliveredAmount / cost.amount}
          tone={deliveredAmount < cost.amount ? "accent" : "success"}
        />
      </View>
      <Icon icon={editIcon} size={20} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  pressed: { backgroundColor: colors.controlPressed },
  lines: { flex: 1, gap: spacing.xs },
  titleLine: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.sm },
}));
