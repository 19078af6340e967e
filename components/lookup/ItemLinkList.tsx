import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ItemLink } from "@/domain/lookup/itemLinks";
import { SectionLabel } from "@/ui/SectionLabel";
import { sizes, spacing } from "@/ui/theme";
import { BuildCostRow, UnlockCostRow } from "./CostRows";
import { ExtractionCard, GeneratorCard, RecipeCard, WorkshopCard } from "./ProcessCards";

interface LinkContentProps {
  link: ItemLink;
  onPressItem: (itemId: string) => void;
}

function LinkContent({ link, onPressItem }: LinkContentProps): ReactElement {
  switch (link.kind) {
    case "recipe":
      return <RecipeCard recipe={link.recipe} onPressItem={onPressItem} />;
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
}

interface ItemLinkListProps {
  /** Links of the same kind must be adjacent. */
  links: readonly ItemLink[];
  header: ReactNode;
  emptyState: ReactElement;
  /** The height of the safe area that the list scrolls under. */
  bottomInset: number;
  onPressItem: (itemId: string) => void;
}

export function ItemLinkList({ links, header, emptyState, bottomInset, onPressItem }: ItemLinkListProps): ReactElement {
  const { t } = useTranslation("lookup");
  const hasSections = links[0]?.kind !== links.at(-1)?.kind;
  return (
    <FlashList
      data={links}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.sm }]}
      renderItem={({ item: link, index }) => (
        <>
          {hasSections && link.kind !== links[index - 1]?.kind && (
            <View style={styles.sectionLabel}>
              <SectionLabel label={t(`section.${link.kind}`)} />
            </View>
          )}
          <LinkContent link={link} onPressItem={onPressItem} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter },
  header: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  sectionLabel: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
