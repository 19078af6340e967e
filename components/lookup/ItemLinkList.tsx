import { FlashList } from "@shopify/flash-list";
import { memo, useCallback, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOpenItemLookup } from "@/components/game/useOpenItemLookup";
import type { ItemLink } from "@/domain/lookup/itemLinks";
import { FLASH_LIST_DEFAULTS, useIncrementalItems } from "@/ui/IncrementalList";
import { SectionLabel } from "@/ui/SectionLabel";
import { sizes, spacing } from "@/ui/theme";
import { BuildCostRow, UnlockCostRow } from "./CostRows";
import { ExtractionCard, GeneratorCard, RecipeCard, WorkshopCard } from "./ProcessCards";

const CARDS_PER_BATCH = 2;

interface LinkContentProps {
  link: ItemLink;
  itemId: string;
  onPressItem: (itemId: string) => void;
}

const LinkContent = memo(function LinkContent({ link, itemId, onPressItem }: LinkContentProps) {
  switch (link.kind) {
    case "recipe":
      return <RecipeCard recipe={link.recipe} itemId={itemId} onPressItem={onPressItem} />;
    case "workshop":
      return <WorkshopCard recipe={link.recipe} onPressItem={onPressItem} />;
    case "generator":
      return <GeneratorCard fuel={link.fuel} onPressItem={onPressItem} />;
    case "extraction":
      return <ExtractionCard extractor={link.extractor} resourceId={link.resourceId} />;
    case "buildCost":
      return <BuildCostRow machine={link.machine} cost={link.cost} />;
    case "unlockCost":
      return <UnlockCostRow unlockable={link.unlockable} cost={link.cost} />;
  }
});

interface ItemLinkListProps {
  itemId: string;
  /** Links of the same kind must be adjacent. */
  links: readonly ItemLink[];
  header: ReactNode;
  emptyState: ReactElement;
  /** The height of the safe area that the list scrolls under. */
  bottomInset: number;
}

export function ItemLinkList({ itemId, links, header, emptyState, bottomInset }: ItemLinkListProps): ReactElement {
  const { t } = useTranslation("lookup");
  const openItemLookup = useOpenItemLookup();
  const openOtherItem = useCallback(
    (pressedItemId: string) => {
      if (pressedItemId !== itemId) openItemLookup(pressedItemId);
    },
    [itemId, openItemLookup],
  );
  const shownLinks = useIncrementalItems(links, CARDS_PER_BATCH);
  const hasSections = links[0]?.kind !== links.at(-1)?.kind;
  return (
    <FlashList
      data={shownLinks}
      {...FLASH_LIST_DEFAULTS}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.sm }]}
      renderItem={({ item: link, index }) => (
        <>
          {hasSections && link.kind !== links[index - 1]?.kind && (
            <View style={styles.sectionLabel}>
              <SectionLabel label={t(`section.${link.kind}`)} />
            </View>
          )}
          <LinkContent link={link} itemId={itemId} onPressItem={openOtherItem} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter },
  header: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  sectionLabel: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
