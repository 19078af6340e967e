import boltIcon from "@iconify-icons/material-symbols/bolt-rounded";
import keyIcon from "@iconify-icons/material-symbols/key-rounded";
import lockOpenIcon from "@iconify-icons/material-symbols/lock-open-outline-rounded";
import warningIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatItemAmount } from "@/components/game/gameWording";
import { useGame } from "@/context/world";
import type { Hazard, MapPoint } from "@/domain/game/types";
import { Badge } from "@/ui/Badge";
import { spacing } from "@/ui/theme";
import { formatPower } from "./pointWording";

function RequirementBadge({ requirement }: Pick<MapPoint, "requirement">): ReactElement {
  const { t } = useTranslation("points");
  const game = useGame();
  if (!requirement) return <Badge icon={lockOpenIcon} label={t("requirement.none")} />;
  const isPower = "powerMW" in requirement;
  const text = isPower ? formatPower(requirement.powerMW) : formatItemAmount(game, requirement);
  return <Badge icon={isPower ? boltIcon : keyIcon} label={t("requirement.needs", { requirement: text })} />;
}

function HazardBadge({ hazard }: { hazard: Hazard }): ReactElement {
  const { t } = useTranslation("points");
  return <Badge tone="warning" icon={warningIcon} label={t(`hazard.${hazard}`)} />;
}

export function BadgeGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

/** `children` (further badges), then a crash site's requirement and the point's hazards, on wrapping lines. */
export function PointBadges({ point, children }: { point: MapPoint; children?: ReactNode }): ReactElement {
  return (
    <BadgeGroup>
      {children}
      {point.type === "crashSite" && <RequirementBadge requirement={point.requirement} />}
      {point.hazards?.map((hazard) => (
        <HazardBadge key={hazard} hazard={hazard} />
      ))}
    </BadgeGroup>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs } });
