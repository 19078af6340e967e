import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useGame } from "@/context/world";
import type { MapData } from "@/domain/game/types";
import { getRegionAt } from "@/domain/map/terrain";
import { formatNumber, formatSignedNumber } from "@/domain/numbers/formatNumber";
import type { ImportSummary, MarkGroups } from "@/domain/save-import/importSummary";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/SectionLabel";
import { spacing } from "@/ui/theme";
import { ChangeIcon } from "./ChangeIcon";
import { ChangeRow } from "./ChangeRow";
import { describeDeliveries, describeMarks, describeMultipliers } from "./changeWording";

interface ChangeListProps {
  summary: ImportSummary;
  /** The map with the save's node overrides, so that claims are named after the resources they will have. */
  mapData: MapData;
}

function ChangeSection({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Section label={label}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

function MarkSection(props: { label: string; groups: MarkGroups; sign: 1 | -1; mapData: MapData }): ReactNode {
  const { label, groups, sign, mapData } = props;
  const { t } = useTranslation("saveImport");
  const game = useGame();
  if (groups.length === 0) return null;
  return (
    <ChangeSection label={label}>
      {groups.map(({ category, ids }) => (
        <ChangeRow
          key={category}
          title={t(`category.${category}`)}
          count={formatSignedNumber(sign * ids.length)}
          leading={<ChangeIcon kind={category} />}
          getLines={() => describeMarks(game, mapData, ids)}
        />
      ))}
    </ChangeSection>
  );
}

function OtherChanges({ summary, mapData }: ChangeListProps): ReactNode {
  const { t } = useTranslation("saveImport", { keyPrefix: "changes" });
  const game = useGame();
  const { addedClaimIds, updatedClaimIds, deliveries, multipliers, changedNodeCount, marker } = summary;
  const expandableRows = [
    {
      kind: "addedClaims" as const,
      entries: addedClaimIds,
      getLines: () => describeMarks(game, mapData, addedClaimIds),
    },
    {
      kind: "updatedClaims" as const,
      entries: updatedClaimIds,
      getLines: () => describeMarks(game, mapData, updatedClaimIds),
    },
    { kind: "deliveries" as const, entries: deliveries, getLines: () => describeDeliveries(game, deliveries) },
    { kind: "multipliers" as const, entries: multipliers, getLines: () => describeMultipliers(multipliers) },
  ].filter(({ entries }) => entries.length > 0);
  if (expandableRows.length === 0 && changedNodeCount === 0 && !marker) return null;

  return (
    <ChangeSection label={t("other")}>
      {expandableRows.map(({ kind, entries, getLines }) => (
        <ChangeRow
          key={kind}
          title={t(kind)}
          count={formatNumber(entries.length)}
          leading={<ChangeIcon kind={kind} />}
          getLines={getLines}
        />
      ))}
      {changedNodeCount > 0 && (
        <Row
          title={t("nodes")}
          detail={t("nodesDetail", { count: changedNodeCount })}
          leading={<ChangeIcon kind="nodes" />}
          style={styles.plainRow}
        />
      )}
      {marker && (
        <Row
          title={t("position")}
          detail={t("positionDetail", { region: getRegionAt(marker).name })}
          leading={<ChangeIcon kind="position" />}
          style={styles.plainRow}
        />
      )}
    </ChangeSection>
  );
}

/** These stay the same whatever the options are, so they can precede the switches without moving them. */
export const NewMarks = memo(function NewMarks({ summary, mapData }: ChangeListProps) {
  const { t } = useTranslation("saveImport", { keyPrefix: "changes" });
  if (summary.marked.length === 0) return <Notice title={t("nothingNew")} message={t("nothingNewMessage")} />;
  return <MarkSection label={t("marked")} groups={summary.marked} sign={1} mapData={mapData} />;
});

export const RemainingChanges = memo(function RemainingChanges({ summary, mapData }: ChangeListProps) {
  const { t } = useTranslation("saveImport", { keyPrefix: "changes" });
  return (
    <>
      <MarkSection label={t("unmarked")} groups={summary.unmarked} sign={-1} mapData={mapData} />
      <OtherChanges summary={summary} mapData={mapData} />
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  // Lines up with the expandable rows.
  plainRow: { gap: 12, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
