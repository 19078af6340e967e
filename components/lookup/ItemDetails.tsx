import planIcon from "@iconify-icons/material-symbols/account-tree-outline-rounded";
import gatherIcon from "@iconify-icons/material-symbols/back-hand-outline-rounded";
import endProductIcon from "@iconify-icons/material-symbols/flag-outline-rounded";
import nearestIcon from "@iconify-icons/material-symbols/near-me-outline-rounded";
import searchIcon from "@iconify-icons/material-symbols/search-rounded";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useOpenNewPlan } from "@/context/useOpenNewPlan";
import { useAvailability, useGame } from "@/context/world";
import type { Item } from "@/domain/game/types";
import { listItemSources, listItemUses } from "@/domain/lookup/itemLinks";
import { createItemDefinition } from "@/domain/lookup/itemPlan";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";
import { Tabs } from "@/ui/Tabs";
import { Text } from "@/ui/Text";
import { sizes, spacing, useIsShort, useIsWide } from "@/ui/theme";
import { ItemLinkList } from "./ItemLinkList";
import { ItemSummary } from "./ItemSummary";

type Pane = "sources" | "uses";

const PANES: readonly Pane[] = ["sources", "uses"];
const EMPTY_ICONS = { sources: gatherIcon, uses: endProductIcon };

function ItemActions({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation("lookup");
  const game = useGame();
  const navigation = useAppNavigation();
  const openNewPlan = useOpenNewPlan();
  return (
    <View style={styles.actions}>
      <Button
        label={t("planIt")}
        icon={planIcon}
        variant={item.isRaw ? "tonal" : "primary"}
        size="large"
        onPress={() => void openNewPlan({ definition: createItemDefinition(game, item.id), suggestedName: item.name })}
        style={styles.action}
      />
      {item.isRaw && (
        <Button
          label={t("nearestNode")}
          icon={nearestIcon}
          variant="primary"
          size="large"
          onPress={() => navigation.push("Map", { focus: { nearestResourceId: item.id } })}
          style={styles.action}
        />
      )}
    </View>
  );
}

export function ItemDetails({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation("lookup");
  const game = useGame();
  const availability = useAvailability();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const [selectedPane, setSelectedPane] = useState<Pane>(item.isHandGathered ? "uses" : "sources");
  const shownPane = useDeferredValue(selectedPane);
  const hasActions = !item.isHandGathered && !item.isHandCrafted;
  const hasBottomFooter = hasActions && !isShort;
  const linksByPane = useMemo(
    () => ({ sources: listItemSources(game, availability, item.id), uses: listItemUses(game, availability, item.id) }),
    [game, availability, item.id],
  );

  const getPaneLabel = (pane: Pane): string =>
    linksByPane[pane].length > 0 ? `${t(`${pane}.label`)} · ${linksByPane[pane].length}` : t(`${pane}.label`);

  const renderPane = (pane: Pane, header: ReactElement): ReactElement => (
    // The key gives each pane its own list, since FlashList does not support a deferred change of its data.
    <View key={pane} style={styles.pane}>
      <ItemLinkList
        itemId={item.id}
        links={linksByPane[pane]}
        header={header}
        bottomInset={hasBottomFooter ? 0 : insets.bottom}
        emptyState={
          <EmptyState icon={EMPTY_ICONS[pane]} title={t(`${pane}.emptyTitle`)} message={t(`${pane}.emptyMessage`)} />
        }
      />
    </View>
  );

  const renderHeading = (pane: Pane): ReactElement => (
    <Text role="heading" variant="heading" style={styles.heading}>
      {getPaneLabel(pane)}
    </Text>
  );

  const paneSelector = isWide ? (
    renderHeading("sources")
  ) : (
    <Tabs
      label={item.name}
      options={PANES.map((pane) => ({ value: pane, label: getPaneLabel(pane) }))}
      value={selectedPane}
      onChange={setSelectedPane}
    />
  );

  return (
    <Screen
      title={t("title")}
      onBack={navigation.goBack}
      fullWidth={isWide}
      actions={<IconButton icon={searchIcon} label={t("search")} onPress={() => navigation.push("ItemLookup", {})} />}
      extendsToBottom={!hasBottomFooter}
      canInlineFooter
      footer={hasActions && <ItemActions item={item} />}
    >
      <View style={styles.panes}>
        {renderPane(
          isWide ? "sources" : shownPane,
          <>
            <ItemSummary item={item} />
            {paneSelector}
          </>,
        )}
        {isWide && renderPane("uses", renderHeading("uses"))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  heading: { paddingTop: spacing.sm },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: sizes.maxSheetWidth,
  },
  action: { flexGrow: 1 },
});
