import zoomInIcon from "@iconify-icons/material-symbols/add-rounded";
import fitIcon from "@iconify-icons/material-symbols/fit-screen-outline-rounded";
import zoomOutIcon from "@iconify-icons/material-symbols/remove-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { createThemedStyles, floatingShadow, radii, sizes, spacing, useTheme } from "@/ui/theme";
import { createLinePaints } from "./FlowLines";
import type { SceneFlow } from "./networkScene";

export const CONTROLS_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

const ZOOM_STEP = 1.6;

function Legend({ flows }: { flows: readonly SceneFlow[] }): ReactElement {
  const { t } = useTranslation("network");
  const styles = useStyles();
  const paints = createLinePaints(useTheme(), "normal");
  const entries = [
    { kind: "belt", layers: [paints.belt], isUsed: flows.some(({ isPipe }) => !isPipe) },
    { kind: "pipe", layers: [paints.pipe, paints.pipeBore], isUsed: flows.some(({ isPipe }) => isPipe) },
    {
      kind: "loop",
      layers: [{ ...paints.belt, strokeDasharray: [6, 4] }],
      isUsed: flows.some(({ flow }) => flow.edge?.isLoopBack),
    },
  ] as const;
  return (
    <View aria-hidden style={styles.legend}>
      {entries
        .filter(({ isUsed }) => isUsed)
        .map(({ kind, layers }) => (
          <View key={kind} style={styles.legendEntry}>
            <Svg width={16} height={8}>
              {layers.map((paint, index) => (
                <Path key={index} d="M0 4h16" {...paint} />
              ))}
            </Svg>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
              {t(`legend.${kind}`)}
            </Text>
          </View>
        ))}
    </View>
  );
}

interface NetworkControlsProps {
  flows: readonly SceneFlow[];
  onZoom: (factor: number) => void;
  onFit: () => void;
}

export function NetworkControls({ flows, onZoom, onFit }: NetworkControlsProps): ReactElement {
  const { t } = useTranslation("network");
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Legend flows={flows} />
      <View style={styles.buttons}>
        <IconButton icon={zoomOutIcon} label={t("zoomOut")} onPress={() => onZoom(1 / ZOOM_STEP)} />
        <IconButton icon={zoomInIcon} label={t("zoomIn")} onPress={() => onZoom(ZOOM_STEP)} />
        <IconButton icon={fitIcon} label={t("fit")} onPress={onFit} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: "absolute",
    bottom: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  legend: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  buttons: { flexDirection: "row", borderRadius: radii.pill, backgroundColor: colors.control, ...floatingShadow },
}));
