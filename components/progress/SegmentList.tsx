import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import type { ProgressSegment } from "@/context/navigation";
import { useGame, useWorldData } from "@/context/world";
import { countOpened } from "@/domain/progress/crashSites";
import { countUnlocked, listUnlockables } from "@/domain/progress/unlocks";
import { ProgressRing } from "@/ui/ProgressRing";
import { Row } from "@/ui/Row";
import { createThemedStyles, sizes, spacing, useIsShort } from "@/ui/theme";
import { useCrashSites } from "./progressHooks";
import { KIND_BY_SEGMENT, SEGMENTS } from "./segments";

interface SegmentListProps {
  value: ProgressSegment;
  onChange: (segment: ProgressSegment) => void;
}

/** The segments with their counts, as the side pane of a wide screen. */
export function SegmentList({ value, onChange }: SegmentListProps): ReactElement {
  const { t } = useTranslation("progress");
  const styles = useStyles();
  const isShort = useIsShort();
  const game = useGame();
  const sites = useCrashSites();
  const unlocks = useWorldData((data) => data.unlocks);
  const collected = useWorldData((data) => data.collected);

  function countSegment(segment: ProgressSegment): { count: number; total: number } {
    if (segment === "crashSites") return { count: countOpened(collected, sites), total: sites.length };
    const unlockables = listUnlockables(game, KIND_BY_SEGMENT[segment]);
    return { count: countUnlocked(unlocks, unlockables), total: unlockables.length };
  }

  return (
    <ScrollView
      role="tablist"
      aria-label={t("segments.label")}
      style={styles.pane}
      contentContainerStyle={styles.content}
    >
      {SEGMENTS.map((segment) => {
        const { count, total } = countSegment(segment);
        return (
          <Row
            key={segment}
            role="tab"
            aria-selected={segment === value}
            title={t(`segments.${segment}`)}
            leading={<ProgressRing fraction={count / total} />}
            detail={`${count}/${total}`}
            haptic="navigation"
            onPress={() => onChange(segment)}
            style={[isShort && styles.shortRow, segment === value && styles.selected]}
          />
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flexGrow: 0, width: 250 },
  content: { gap: spacing.xs, paddingLeft: sizes.gutter, paddingVertical: spacing.sm },
  shortRow: { minHeight: sizes.touchTarget, paddingVertical: spacing.xxs },
  selected: { backgroundColor: colors.controlRaised },
}));
