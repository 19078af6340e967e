import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ItemAmountList } from "@/components/game/ItemAmount";
import { useGame } from "@/context/world";
import { getBuildCost, type BuildEntry } from "@/domain/build/buildSheet";
import { POWER_SHARD_ID, SOMERSLOOP_ID } from "@/domain/game/constants";
import { Card } from "@/ui/Card";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

function CostCard({ title, entries }: { title: string; entries: readonly BuildEntry[] }): ReactElement {
  const { t } = useTranslation("build");
  const { parts, shardCount, somersloopCount } = getBuildCost(useGame(), entries);
  const boosters = [
    { itemId: POWER_SHARD_ID, amount: shardCount },
    { itemId: SOMERSLOOP_ID, amount: somersloopCount },
  ];
  const amounts = [...parts, ...boosters.filter(({ amount }) => amount > 0)];
  return (
    <Card variant="filled">
      <Text role="heading" variant="eyebrow">
        {title}
      </Text>
      {amounts.length > 0 ? <ItemAmountList amounts={amounts} size="large" /> : <Text>{t("cost.none")}</Text>}
    </Card>
  );
}

interface BuildCostSheetProps {
  entries: readonly BuildEntry[];
  remainingEntries: readonly BuildEntry[];
  isOpen: boolean;
  onClose: () => void;
}

export function BuildCostSheet({ entries, remainingEntries, ...sheetProps }: BuildCostSheetProps): ReactElement {
  const { t } = useTranslation("build");
  const isInProgress = remainingEntries.length > 0 && remainingEntries.length < entries.length;
  return (
    <Sheet title={t("cost.title")} {...sheetProps}>
      {isInProgress && <CostCard title={t("cost.remaining")} entries={remainingEntries} />}
      <CostCard title={t("cost.total")} entries={entries} />
      <Text variant="detail" color="muted">
        {t("cost.note")}
      </Text>
    </Sheet>
  );
}
