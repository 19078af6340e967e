import systemIcon from "@iconify-icons/material-symbols/contrast";
import darkIcon from "@iconify-icons/material-symbols/dark-mode-outline-rounded";
import lightIcon from "@iconify-icons/material-symbols/light-mode-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLOR_SCHEME_PREFERENCE, HUE_PREFERENCE } from "@/components/layout/appearance";
import { ThemeTile } from "@/components/settings/ThemeTile";
import { usePreference } from "@/context/preferences";
import { useAppNavigation } from "@/context/useAppNavigation";
import { IncrementalList } from "@/ui/IncrementalList";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/SectionLabel";
import { HUES, spacing, useTheme } from "@/ui/theme";

const TILES_PER_BATCH = 15;

const SCHEME_OPTIONS = [
  { setting: "system", icon: systemIcon },
  { setting: "dark", icon: darkIcon },
  { setting: "light", icon: lightIcon },
] as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useAppNavigation();
  const { colorScheme } = useTheme();
  const [selectedSetting, selectSetting] = usePreference(COLOR_SCHEME_PREFERENCE);
  const [selectedHue, selectHue] = usePreference(HUE_PREFERENCE);
  return (
    <Screen title={t("appearance.title")} onBack={navigation.goBack} scroll>
      <Section label={t("appearance.scheme")}>
        <View role="radiogroup" aria-label={t("appearance.scheme")} style={styles.grid}>
          {SCHEME_OPTIONS.map(({ setting, icon }) => (
            <ThemeTile
              key={setting}
              label={t(`appearance.schemes.${setting}`)}
              icon={icon}
              hue={selectedHue}
              colorScheme={setting === "system" ? colorScheme : setting}
              isSelected={setting === selectedSetting}
              value={setting}
              onSelect={selectSetting}
            />
          ))}
        </View>
      </Section>
      <Section label={t("appearance.hue")}>
        <View role="radiogroup" aria-label={t("appearance.hue")} style={styles.grid}>
          <IncrementalList batchSize={TILES_PER_BATCH}>
            {HUES.map((hue) => (
              <ThemeTile
                key={hue}
                label={t(`appearance.hues.${hue}`)}
                hue={hue}
                colorScheme={colorScheme}
                isSelected={hue === selectedHue}
                value={hue}
                onSelect={selectHue}
              />
            ))}
          </IncrementalList>
        </View>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs } });
