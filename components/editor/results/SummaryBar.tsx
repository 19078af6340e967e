import expandIcon from "@iconify-icons/material-symbols/expand-less-rounded";
import { useIsFocused } from "@react-navigation/native";
import { memo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatItemAmount } from "@/components/game/gameWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { useGame } from "@/context/world";
import { WATER_ID } from "@/domain/game/constants";
import type { ItemAmount } from "@/domain/game/types";
import { formatCompactNumber } from "@/domain/numbers/formatNumber";
import { sumBy } from "@/domain/planner/amounts";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { Icon } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { useToastClearance } from "@/ui/Toast";
import { createThemedStyles, radii, sizes, spacing } from "@/ui/theme";

const MAX_RAW_COUNT = 3;
const MAX_RAW_TEXT_LENGTH = 13;
const MAX_FONT_SCALE = 1.2;

function Figure({ value, unit }: { value: string; unit: string }): ReactElement {
  return (
    <Text variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {value}
      <Text variant="detail" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {` ${unit}`}
      </Text>
    </Text>
  );
}

/** The largest resources that fit on one line. Water is unlimited in the game, so it comes last. */
function selectShownRaw(raw: readonly ItemAmount[]): ItemAmount[] {
  const shown = [...raw]
    .sort((first, second) => Number(first.itemId === WATER_ID) - Number(second.itemId === WATER_ID))
    .slice(0, MAX_RAW_COUNT);
  const textLength = sumBy(shown, ({ amount }) => formatCompactNumber(amount).length);
  return textLength > MAX_RAW_TEXT_LENGTH ? shown.slice(0, -1) : shown;
}

const SummaryTotals = memo(function SummaryTotals({ plan, onExpand }: { plan: SolvedPlan; onExpand: () => void }) {
  const { t } = useTranslation("editor");
  const game = useGame();
  const styles = useStyles();
  const { totals, power, batch } = plan;
  const powerFigure = power
    ? { value: formatCompactNumber(power.netMW), unit: t("unit.megawattsNet") }
    : { value: formatCompactNumber(totals.powerMW), unit: t("unit.megawatts") };
  const machineFigure = {
    value: formatCompactNumber(totals.wholeMachineCount),
    unit: t("unit.machines", { count: totals.wholeMachineCount }),
  };
  const resources = [...totals.raw, ...totals.manual];
  const shownRaw = selectShownRaw(resources);
  const hiddenRawCount = resources.length - shownRaw.length;
  const rawSuffix = hiddenRawCount > 0 ? `+${hiddenRawCount}` : batch ? t("summary.rawTotal") : t("unit.perMinute");
  const spokenTotals = [
    ...[powerFigure, machineFigure].map(({ value, unit }) => `${value} ${unit}`),
    ...resources.map((raw) => formatItemAmount(game, raw, !batch)),
  ];

  return (
    <Pressable
      role="button"
      label={t("summary.label", { totals: spokenTotals.join(", ") })}
      onPress={onExpand}
      pressedScale={0.98}
      style={styles.totals}
    >
      <View style={styles.figures}>
        <Figure {...powerFigure} />
        <Figure {...machineFigure} />
      </View>
      <View style={styles.rawList}>
        {shownRaw.map(({ itemId, amount }) => (
          <View key={itemId} style={styles.raw}>
            <ItemGlyph itemId={itemId} variant="bare" size={16} />
            <Text variant="detailStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatCompactNumber(amount)}
            </Text>
          </View>
        ))}
        <View style={styles.raw}>
          <Text variant="detail" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {resources.length > 0 ? rawSuffix : t("summary.noRaw")}
          </Text>
          <Icon icon={expandIcon} size={20} />
        </View>
      </View>
    </Pressable>
  );
});

interface SummaryBarProps {
  /** Null while the plan has no result. */
  plan: SolvedPlan | null;
  /** "docked" extends under the home indicator. */
  variant: "docked" | "card";
  onExpand: () => void;
  action: ReactNode;
}

export function SummaryBar({ plan, variant, onExpand, action }: SummaryBarProps): ReactElement {
  const { t } = useTranslation("editor");
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const isDocked = variant === "docked";
  const inset = bottom + spacing.sm;
  useToastClearance(useIsFocused() ? height + (isDocked ? 0 : inset) : 0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.bar, isDocked ? { paddingBottom: inset } : [styles.card, { marginBottom: inset }]]}
    >
      {plan ? (
        <SummaryTotals plan={plan} onExpand={onExpand} />
      ) : (
        <Text color="muted" style={styles.placeholder}>
          {t("summary.noResult")}
        </Text>
      )}
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.control,
  },
  card: { marginTop: 8, marginHorizontal: sizes.gutter, paddingRight: spacing.md, borderRadius: radii.sheet },
  totals: { flex: 1, gap: spacing.xxs },
  placeholder: { flex: 1 },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 12 },
  rawList: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  raw: { flexDirection: "row", alignItems: "center", gap: 3 },
}));
