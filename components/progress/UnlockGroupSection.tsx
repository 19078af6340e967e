import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Unlockable } from "@/domain/game/types";
import { CollapsibleSection } from "@/ui/Collapsible";
import { IncrementalList } from "@/ui/IncrementalList";
import { ProgressRing } from "@/ui/ProgressRing";
import type { ChecklistSection } from "./Checklist";
import { ChecklistCard } from "./ChecklistRow";
import { useUnlockedCount } from "./progressHooks";
import { TickAllChip } from "./TickAllChip";
import { UnlockRow } from "./UnlockRow";

const ROWS_PER_BATCH = 3;

/** A tier or a research tree. */
export interface UnlockGroup {
  id: string;
  name: string;
  unlockables: readonly Unlockable[];
  section: ChecklistSection;
}

interface UnlockGroupSectionProps {
  group: UnlockGroup;
  isExpanded: boolean;
  onToggle: (groupId: string) => void;
}

export const UnlockGroupSection = memo(function UnlockGroupSection({
  group,
  isExpanded,
  onToggle,
}: UnlockGroupSectionProps) {
  const { id, name, unlockables } = group;
  const unlockedCount = useUnlockedCount(unlockables);
  return (
    <CollapsibleSection
      title={name}
      leading={<ProgressRing fraction={unlockedCount / unlockables.length} />}
      summary={`${unlockedCount}/${unlockables.length}`}
      isExpanded={isExpanded}
      onToggle={() => onToggle(id)}
    >
      <ChecklistCard>
        <IncrementalList batchSize={ROWS_PER_BATCH}>
          {unlockables.map((unlockable) => (
            <UnlockRow key={unlockable.id} unlockable={unlockable} />
          ))}
          <View style={styles.footer}>
            <TickAllChip groupName={name} unlockables={unlockables} raised />
          </View>
        </IncrementalList>
      </ChecklistCard>
    </CollapsibleSection>
  );
});

const styles = StyleSheet.create({ footer: { paddingLeft: 52, paddingBottom: 8 } });
