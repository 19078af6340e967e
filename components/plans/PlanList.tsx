import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UpNextCard } from "@/components/progress/UpNextCard";
import { useIsWorldLoaded, useWorldData } from "@/context/world";
import { getPlanId, sortByLastEdit, type ListedPlan } from "@/domain/world/planList";
import { useIncrementalItems } from "@/ui/IncrementalList";
import { FLOATING_ACTION_CLEARANCE } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";
import { SearchField } from "@/ui/TextField/SearchField";
import { sizes, spacing } from "@/ui/theme";
import { PlanCard } from "./PlanCard";
import { PlanMenu } from "./PlanMenu";
import { getPlanName } from "./planWording";
import { usePlanActions } from "./usePlanActions";

/** A section label or a plan. */
type ListItem = string | ListedPlan;

const ROWS_PER_BATCH = 3;
const MIN_PLAN_COUNT_FOR_FILTER = 12;
// A duplicate appears at the top, where the list's scroll anchoring would keep it out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

function useListItems(query: string): ListItem[] {
  const { t } = useTranslation("plans");
  const isLoaded = useIsWorldLoaded();
  const plans = useWorldData((data) => data.plans);
  const drafts = useWorldData((data) => data.drafts);
  const savedPlans = useMemo(() => sortByLastEdit(plans.values()), [plans]);

  return useMemo(() => {
    const searchText = query.trim().toLowerCase();
    const isMatch = (plan: ListedPlan): boolean => getPlanName(plan).toLowerCase().includes(searchText);
    const unsaved = sortByLastEdit(drafts.values()).filter((draft) => !plans.has(draft.planId) && isMatch(draft));
    const saved = savedPlans.filter(isMatch);
    // Until the world is loaded, only the latest plans are known.
    const savedLabel = isLoaded ? t("section.saved", { count: saved.length }) : t("section.recent");
    return [
      ...(unsaved.length > 0 ? [t("section.drafts"), ...unsaved] : []),
      ...(saved.length > 0 ? [savedLabel, ...saved] : []),
    ];
  }, [drafts, isLoaded, plans, query, savedPlans, t]);
}

export function PlanList(): ReactElement {
  const { t } = useTranslation("plans");
  const actions = usePlanActions();
  const [query, setQuery] = useState("");
  const items = useIncrementalItems(useListItems(query), ROWS_PER_BATCH);
  const hasManyPlans = useWorldData(({ plans }) => plans.size >= MIN_PLAN_COUNT_FOR_FILTER);
  const [menu, setMenu] = useState<{ plan: ListedPlan; isOpen: boolean } | null>(null);
  const openMenu = useCallback((plan: ListedPlan) => setMenu({ plan, isOpen: true }), []);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => (
      <View style={styles.item}>
        {typeof item === "string" ? (
          <SectionLabel label={item} />
        ) : (
          <PlanCard plan={item} actions={actions} onOpenMenu={openMenu} />
        )}
      </View>
    ),
    [actions, openMenu],
  );

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === "string" ? item : getPlanId(item))}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <UpNextCard />
            {(hasManyPlans || query !== "") && (
              <SearchField label={t("filter.label")} value={query} onChangeText={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={
          <Text color="muted" align="center" style={styles.noMatch}>
            {t("filter.noMatch", { query: query.trim() })}
          </Text>
        }
      />
      {menu && <PlanMenu {...menu} actions={actions} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingBottom: FLOATING_ACTION_CLEARANCE },
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  item: { paddingTop: spacing.sm },
  noMatch: { paddingVertical: spacing.xl },
});
