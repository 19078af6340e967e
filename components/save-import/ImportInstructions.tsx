import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/ui/Card";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing } from "@/ui/theme";

const PLATFORMS = ["windows", "linux", "server"] as const;
const STEP_NUMBER_SIZE = 30;

/** A zero-width space after each separator lets a path wrap between its segments. */
function addBreakOpportunities(path: string): string {
  return path.replace(/[\\/]/g, "$&\u200b");
}

interface InstructionStepProps {
  number: number;
  title: string;
  children: ReactNode;
}

function InstructionStep({ number, title, children }: InstructionStepProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.stepHeader}>
        <View style={styles.stepNumber}>
          <Text variant="bodyStrong" color="accent">
            {number}
          </Text>
        </View>
        <Text role="heading" variant="label" style={styles.stepTitle}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function ImportInstructions(): ReactElement {
  const { t } = useTranslation("saveImport", { keyPrefix: "instructions" });
  const styles = useStyles();
  const [platform, setPlatform] = useState<(typeof PLATFORMS)[number]>("windows");
  return (
    <>
      <Text color="muted">{t("message")}</Text>
      <InstructionStep number={1} title={t("find")}>
        <SegmentedControl
          label={t("platform")}
          options={PLATFORMS.map((value) => ({ value, label: t(`${value}.label`) }))}
          value={platform}
          onChange={setPlatform}
        />
        <Text variant="detail" color="muted">
          {t(`${platform}.hint`)}
        </Text>
        <View style={styles.path}>
          <Text variant="detailStrong">{addBreakOpportunities(t(`${platform}.path`))}</Text>
        </View>
      </InstructionStep>
      <InstructionStep number={2} title={t("transfer")}>
        <Text variant="detail" color="muted">
          {t("transferHint")}
        </Text>
      </InstructionStep>
      <InstructionStep number={3} title={t("pick")}>
        <Text variant="detail" color="muted">
          {t("pickHint")}
        </Text>
      </InstructionStep>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, getTone }) => ({
  stepHeader: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stepNumber: {
    minWidth: STEP_NUMBER_SIZE,
    minHeight: STEP_NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: getTone("accent").surface,
  },
  stepTitle: { flex: 1 },
  path: { padding: spacing.sm, borderRadius: radii.chip, backgroundColor: colors.control },
}));
