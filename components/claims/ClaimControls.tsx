import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ClockControl } from "@/components/fields/ClockControl";
import { useClaimContext } from "@/context/useClaims";
import { useCommit, useWorldData } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getClaimOutput, getClaimWrites, getDefaultClaimSettings, type ClaimSettings } from "@/domain/map/claims";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { spacing, useIsShort } from "@/ui/theme";
import { ClaimOutputTiles, ClaimWarning } from "./ClaimOutputSummary";

const MINER_TIERS = [1, 2, 3];

/** Shows and edits the claim on `point`, a result of `getClaimablePoint`. Each change is saved at once. */
export function ClaimControls({ point }: { point: MapPoint }): ReactElement {
  const { t } = useTranslation("claims");
  const context = useClaimContext();
  const commit = useCommit();
  const isShort = useIsShort();
  const claim = useWorldData((data) => data.claims.get(point.id));
  // Holds the value during a drag, and until its transaction commits.
  const [pendingSettings, setPendingSettings] = useState<ClaimSettings | null>(null);
  const settings = pendingSettings ?? claim ?? getDefaultClaimSettings(context, point);
  const output = getClaimOutput(context, point, settings);
  const { minerTier, canOverclock } = output.machine;

  async function saveSettings(nextSettings: ClaimSettings): Promise<void> {
    setPendingSettings(nextSettings);
    await commit((data) =>
      data.claims.has(point.id) ? getClaimWrites(data, point.id, nextSettings, new Date().toISOString()) : [],
    );
    setPendingSettings((current) => (current === nextSettings ? null : current));
  }

  // The warning comes first: a sheet grows upwards, so the slider stays under the finger when it appears.
  // On a short window the sheet cannot grow, so the warning shares a row with the tiles.
  return (
    <View style={styles.container}>
      <View style={[styles.container, isShort && styles.row]}>
        <ClaimWarning point={point} output={output} style={isShort && styles.column} />
        <View style={isShort && styles.column}>
          <ClaimOutputTiles point={point} output={output} clockPct={settings.clockPct} />
        </View>
      </View>
      {minerTier !== undefined && (
        <SegmentedControl
          label={t("controls.miner")}
          options={MINER_TIERS.map((tier) => ({ value: tier, label: t("controls.minerTier", { tier }) }))}
          value={minerTier}
          onChange={(tier) => void saveSettings({ ...settings, minerTier: tier })}
        />
      )}
      {canOverclock && (
        <ClockControl
          value={settings.clockPct}
          onChange={(clockPct) => setPendingSettings({ ...settings, clockPct })}
          onChangeEnd={(clockPct) => void saveSettings({ ...settings, clockPct })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: "row-reverse" },
  column: { flex: 1 },
});
