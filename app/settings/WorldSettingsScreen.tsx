import resetIcon from "@iconify-icons/material-symbols/restart-alt-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NumberField } from "@/components/fields/NumberField";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useCommit, useMapData, useWorldData } from "@/context/world";
import { PURITIES } from "@/domain/game/constants";
import { putRow } from "@/domain/world/rowChanges";
import { MULTIPLIER_RANGE } from "@/domain/world/worlds";
import { getResetNodeWrites, getUniformPurityWrites, getWorldSettings } from "@/domain/world/worldSettings";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Chip, ChipGroup } from "@/ui/Chip";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";

const MULTIPLIERS = ["recipeCostMultiplier", "powerConsumptionMultiplier", "elevatorCostMultiplier"] as const;

function MultiplierField({ multiplier }: { multiplier: (typeof MULTIPLIERS)[number] }): ReactElement {
  const { t } = useTranslation("settings");
  const commit = useCommit();
  const value = useWorldData((data) => getWorldSettings(data)[multiplier]);
  const title = t(`worldSettings.${multiplier}.title`);
  return (
    <NumberField
      {...MULTIPLIER_RANGE}
      variant="compact"
      label={title}
      suffix="×"
      value={value}
      onChange={(nextValue) =>
        void commit((data) => [putRow("worldSettings", { ...getWorldSettings(data), [multiplier]: nextValue })])
      }
      leading={
        <View style={styles.fieldLabel}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="muted">
            {t(`worldSettings.${multiplier}.detail`)}
          </Text>
        </View>
      }
    />
  );
}

export function WorldSettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useAppNavigation();
  const commitWithUndo = useUndoableCommit();
  const mapData = useMapData();
  const overrideCount = useWorldData((data) => data.nodeOverrides.size);

  return (
    <Screen title={t("worldSettings.title")} onBack={navigation.goBack} scroll>
      <Text color="muted">{t("worldSettings.intro")}</Text>
      <Section label={t("worldSettings.multipliers")}>
        <Card variant="filled">
          {MULTIPLIERS.map((multiplier) => (
            <MultiplierField key={multiplier} multiplier={multiplier} />
          ))}
        </Card>
      </Section>
      <Section label={t("worldSettings.nodes")}>
        <Card variant="filled">
          <View>
            <Text variant="bodyStrong">
              {overrideCount > 0
                ? t("worldSettings.changedNodes", { count: overrideCount })
                : t("worldSettings.defaultNodes")}
            </Text>
            <Text variant="detail" color="muted">
              {t("worldSettings.nodesHint")}
            </Text>
          </View>
          <ChipGroup>
            {PURITIES.map((purity) => (
              <Chip
                key={purity}
                raised
                label={t(`worldSettings.setPurity.${purity}`)}
                onPress={() =>
                  void commitWithUndo(t(`worldSettings.puritySet.${purity}`), (data) =>
                    getUniformPurityWrites(data, mapData, purity),
                  )
                }
              />
            ))}
          </ChipGroup>
          {overrideCount > 0 && (
            <Button
              variant="raised"
              icon={resetIcon}
              label={t("worldSettings.resetNodes")}
              onPress={() => void commitWithUndo(t("worldSettings.nodesReset"), getResetNodeWrites)}
            />
          )}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ fieldLabel: { flex: 1 } });
