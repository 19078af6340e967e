import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import appIcon from "@/assets/app/icon.png";
import { LicenseRows } from "@/components/settings/LicenseRows";
import { useAppNavigation } from "@/context/useAppNavigation";
import { GAME_DATA_VERSION } from "@/domain/game/constants";
import appPackage from "@/package.json";
import { Notice } from "@/ui/Notice";
import { Row, RowGroup } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { StatTile, StatTileGroup } from "@/ui/StatTile";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";

const CREDITS = ["gameData", "terrain", "regions", "glyphs", "interface"] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(["settings", "shell"]);
  const navigation = useAppNavigation();
  return (
    <Screen title={t("about.title")} onBack={navigation.goBack} scroll>
      <View style={styles.brand}>
        <Image source={appIcon} style={styles.appIcon} />
        <Text variant="display">{t("shell:appName")}</Text>
        <Text color="muted">{t("about.subtitle")}</Text>
      </View>
      <StatTileGroup>
        <StatTile value={appPackage.version} label={t("about.appVersion")} />
        <StatTile value={GAME_DATA_VERSION} label={t("about.gameVersion")} />
      </StatTileGroup>
      <Notice title={t("about.noticeTitle")} message={t("about.notice")} />
      <RowGroup label={t("about.creditsTitle")}>
        {CREDITS.map((credit) => (
          <Row key={credit} title={t(`about.credits.${credit}.title`)} detail={t(`about.credits.${credit}.detail`)} />
        ))}
      </RowGroup>
      <LicenseRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", paddingVertical: spacing.sm },
  appIcon: { width: 96, height: 96, marginBottom: spacing.sm, borderRadius: radii.sheet },
});
