import noMatchIcon from "@iconify-icons/material-symbols/search-off-rounded";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { UpNextCard } from "@/components/progress/UpNextCard";
import { useIsWorldLoaded, useWorldData } from "@/context/world";
import { getPlanId, sortByLastEdit, type ListedPlan } from "@/domain/world/planList";
import { EmptyState } from "@/ui/EmptyState";
import { FLOATING_ACTION_CLEARANCE } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { SearchField } from "@/ui/TextField/SearchField";
import { sizes, spacing } from "@/ui/theme";
import { PlanCard } from "./PlanCard";
import { PlanMenu } from "./PlanMenu";
import { getPlanName } from "./planWording";
import { usePlanActions } from "./usePlanActions";

/** A section label or a plan. */
type ListItem = string | ListedPlan;

/** A section label and the cards that fill a phone. */
const INITIAL_ROW_COUNT = 5;
const ROWS_PER_BATCH = 2;
const RENDERED_VIEWPORT_COUNT = 3;
const MIN_PLAN_COUNT_FOR_FILTER = 12;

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
  const items = useListItems(query);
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
      {/* FlashList would delay the first cards by its measuring passes, and swipe rows cannot be recycled. */}
      <FlatList
        testID="plan-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === "string" ? item : getPlanId(item))}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={RENDERED_VIEWPORT_COUNT}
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
          <EmptyState
            icon={noMatchIcon}
            title={t("filter.noMatchTitle")}
            message={t("filter.noMatch", { query: query.trim() })}
          />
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
});
