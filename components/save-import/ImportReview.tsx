import { memo, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useRuntime } from "@/context/runtime";
import type { ImportDestinations } from "@/context/saveImport";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useGame } from "@/context/world";
import { applyNodeOverrides } from "@/domain/game/mapData";
import type { LoadedSave } from "@/domain/save-file/readSaveFile";
import { summarizeImport } from "@/domain/save-import/importSummary";
import { getDefaultOptions, listNodeOverrides } from "@/domain/save-import/importWrites";
import { Screen } from "@/ui/Screen";
import { sizes, spacing, useIsWide } from "@/ui/theme";
import { NewMarks, RemainingChanges } from "./ChangeList";
import { DestinationPicker } from "./DestinationPicker";
import { ImportActions } from "./ImportActions";
import { ImportOptionRows } from "./ImportOptionRows";
import { SaveOverview } from "./SaveOverview";

interface ImportReviewProps {
  loadedSave: LoadedSave;
  destinations: ImportDestinations;
}

export const ImportReview = memo(function ImportReview({ loadedSave, destinations }: ImportReviewProps) {
  const { t } = useTranslation("saveImport");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const game = useGame();
  const { getDefaultMap } = useRuntime().selectors;
  const { save } = loadedSave;
  const [destination, setDestination] = useState(destinations[0]);
  const [options, setOptions] = useState(() => getDefaultOptions(save));

  const mapData = useMemo(
    () => applyNodeOverrides(getDefaultMap(), listNodeOverrides(save, game)),
    [getDefaultMap, save, game],
  );
  // A tapped switch or choice shows at once, and the summary follows.
  const summarizedData = useDeferredValue(destination.data);
  const summarizedOptions = useDeferredValue(options);
  const summary = useMemo(
    () => summarizeImport(summarizedData, { save, options: summarizedOptions, game, mapData }),
    [summarizedData, save, summarizedOptions, game, mapData],
  );

  const overview = (
    <>
      <SaveOverview loadedSave={loadedSave} summary={summary} />
      <DestinationPicker
        loadedSave={loadedSave}
        destinations={destinations}
        value={destination}
        onChange={setDestination}
      />
    </>
  );
  const newMarks = <NewMarks summary={summary} mapData={mapData} />;
  const remainingChanges = <RemainingChanges summary={summary} mapData={mapData} />;
  const optionRows = <ImportOptionRows save={save} options={options} onChange={setOptions} />;
  const footer = <ImportActions destination={destination} input={{ ...loadedSave, options, game, mapData }} />;

  return (
    <Screen
      title={t("title")}
      onBack={navigation.goBack}
      scroll={!isWide}
      fullWidth={isWide}
      canInlineFooter
      footer={footer}
    >
      {isWide ? (
        <View style={styles.columns}>
          <ScrollView style={styles.column} contentContainerStyle={styles.columnContent}>
            {overview}
            {optionRows}
          </ScrollView>
          <ScrollView style={styles.column} contentContainerStyle={styles.columnContent}>
            {newMarks}
            {remainingChanges}
          </ScrollView>
        </View>
      ) : (
        <>
          {overview}
          {newMarks}
          {optionRows}
          {remainingChanges}
        </>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: spacing.lg, paddingHorizontal: sizes.gutter },
  column: { flex: 1 },
  columnContent: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
