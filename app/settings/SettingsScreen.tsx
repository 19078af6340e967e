import infoIcon from "@iconify-icons/material-symbols/info-outline-rounded";
import keepAwakeIcon from "@iconify-icons/material-symbols/light-mode-outline-rounded";
import paletteIcon from "@iconify-icons/material-symbols/palette-outline";
import worldIcon from "@iconify-icons/material-symbols/public";
import tuneIcon from "@iconify-icons/material-symbols/tune-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { COLOR_SCHEME_PREFERENCE, HUE_PREFERENCE, KEEP_AWAKE_PREFERENCE } from "@/components/layout/appearance";
import { BackUpRow } from "@/components/settings/BackUpRow";
import { ClearDataRow } from "@/components/settings/ClearDataRow";
import { RestoreRow } from "@/components/settings/RestoreRow";
import { getWorldName } from "@/components/settings/worldName";
import { usePreference } from "@/context/preferences";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useWorldData, useWorldState } from "@/context/world";
import { GAME_DATA_VERSION } from "@/domain/game/constants";
import { getActiveWorld } from "@/domain/world/worlds";
import { hasCustomSettings } from "@/domain/world/worldSettings";
import { Row, RowGroup } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { SwitchRow } from "@/ui/Switch";
import { Text } from "@/ui/Text";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useAppNavigation();
  const worlds = useWorldState((state) => state.worlds);
  const isCustomWorld = useWorldData(hasCustomSettings);
  const [colorScheme] = usePreference(COLOR_SCHEME_PREFERENCE);
  const [hue] = usePreference(HUE_PREFERENCE);
  const [isKeptAwake, setIsKeptAwake] = usePreference(KEEP_AWAKE_PREFERENCE);

  return (
    <Screen title={t("title")} scroll>
      <RowGroup label={t("groups.data")}>
        <BackUpRow />
        <RestoreRow />
      </RowGroup>
      <RowGroup label={worlds.length > 1 ? getWorldName(getActiveWorld(worlds)) : t("groups.world")}>
        <Row
          chevron
          icon={tuneIcon}
          title={t("worldSettings.title")}
          detail={t(isCustomWorld ? "worldSettings.changed" : "worldSettings.default")}
          onPress={() => navigation.push("WorldSettings")}
        />
        <Row
          chevron
          icon={worldIcon}
          title={t("worlds.title")}
          detail={t("worlds.detail", { count: worlds.length })}
          onPress={() => navigation.push("Worlds")}
        />
      </RowGroup>
      <RowGroup label={t("groups.display")}>
        <Row
          chevron
          icon={paletteIcon}
          title={t("appearance.title")}
          detail={t("appearance.summary", {
            scheme: t(`appearance.schemes.${colorScheme}`),
            hue: t(`appearance.hues.${hue}`),
          })}
          onPress={() => navigation.push("Appearance")}
        />
        <SwitchRow
          icon={keepAwakeIcon}
          title={t("keepAwake.title")}
          detail={t("keepAwake.detail")}
          value={isKeptAwake}
          onChange={setIsKeptAwake}
        />
      </RowGroup>
      <RowGroup label={t("groups.app")}>
        <Row
          chevron
          icon={infoIcon}
          title={t("about.title")}
          detail={t("about.detail", { version: GAME_DATA_VERSION })}
          onPress={() => navigation.push("About")}
        />
        <ClearDataRow />
      </RowGroup>
      <Text variant="detail" color="muted" align="center">
        {t("privacy")}
      </Text>
    </Screen>
  );
}
