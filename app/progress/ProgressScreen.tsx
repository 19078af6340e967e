import importIcon from "@iconify-icons/material-symbols/upload-file-outline-rounded";
import { useDeferredValue, useState, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { ScreenProps } from "@/app/screenProps";
import { useGameSelection } from "@/components/game/useGameSelection";
import { AlternateChecklist } from "@/components/progress/AlternateChecklist";
import { CrashSiteChecklist } from "@/components/progress/CrashSiteChecklist";
import { ElevatorChecklist } from "@/components/progress/ElevatorChecklist";
import { MilestoneChecklist } from "@/components/progress/MilestoneChecklist";
import { ResearchChecklist } from "@/components/progress/ResearchChecklist";
import { SegmentList } from "@/components/progress/SegmentList";
import { SEGMENT_BY_KIND, SEGMENTS, type SegmentProps } from "@/components/progress/segments";
import type { ProgressSegment } from "@/context/navigation";
import { useAppNavigation } from "@/context/useAppNavigation";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";
import { ChipTabs } from "@/ui/Tabs";
import { useIsShort } from "@/ui/theme";

// The window width at which the app's sidebar, the segment list and a checklist fit side by side.
const TWO_PANE_MIN_WIDTH = 1000;
const SHORT_TWO_PANE_MIN_WIDTH = 780;
// At font scale 1, the window width that the title and the labelled import button need.
const MIN_HEADER_WIDTH = 350;

const CHECKLIST_BY_SEGMENT: Record<ProgressSegment, ComponentType<SegmentProps>> = {
  milestones: MilestoneChecklist,
  research: ResearchChecklist,
  alternates: AlternateChecklist,
  elevator: ElevatorChecklist,
  crashSites: CrashSiteChecklist,
};

export function ProgressScreen({ route }: Partial<ScreenProps<"Progress">>): ReactElement {
  const { t } = useTranslation("progress");
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoPanes = width >= (useIsShort() ? SHORT_TWO_PANE_MIN_WIDTH : TWO_PANE_MIN_WIDTH);
  const revealed = useGameSelection(({ unlockables }) => unlockables.get(route?.params.unlockableId ?? ""));
  const revealedSegment = revealed && SEGMENT_BY_KIND[revealed.kind];
  const [segment, setSegment] = useState(revealedSegment ?? route?.params.segment ?? "milestones");
  // The tapped tab is highlighted at once, and its list renders without blocking further taps.
  const shownSegment = useDeferredValue(segment);
  const SegmentChecklist = CHECKLIST_BY_SEGMENT[shownSegment];
  const ImportButton = route || width < MIN_HEADER_WIDTH * fontScale ? IconButton : Button;

  return (
    <Screen
      title={t("title")}
      onBack={route && navigation.goBack}
      actions={<ImportButton label={t("importSave")} icon={importIcon} onPress={() => navigation.push("ImportSave")} />}
      extendsToBottom
      fullWidth={hasTwoPanes}
    >
      <View style={[styles.fill, hasTwoPanes && styles.panes]}>
        {hasTwoPanes ? (
          <SegmentList value={segment} onChange={setSegment} />
        ) : (
          <ChipTabs
            label={t("segments.label")}
            options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        )}
        <SegmentChecklist revealed={shownSegment === revealedSegment ? revealed : undefined} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, panes: { flexDirection: "row" } });
