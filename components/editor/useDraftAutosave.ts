import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import type { EditorStore } from "@/context/useEditorStore";
import { useWorldStore, type CommitResult } from "@/context/world";
import { getDraftWrites } from "@/domain/world/drafts";
import { showToast } from "@/ui/Toast";

const DRAFT_DEBOUNCE_MS = 400;
const DRAFT_MAX_WAIT_MS = 2000;

/** Writes each edit to the drafts table: after a pause, and at once when the screen or the app loses focus. */
export function useDraftAutosave(store: EditorStore, planId: string, suggestedName: string): void {
  const { t } = useTranslation("editor");
  const navigation = useNavigation();
  const worldStore = useWorldStore();

  function writeDraft(): Promise<CommitResult> {
    const { commit } = worldStore.getState();
    return commit((data) => getDraftWrites(data, { planId, suggestedName, definition: store.getState().definition }));
  }
  const scheduleWrite = useDebouncedCallback(writeDraft, DRAFT_DEBOUNCE_MS, { maxWait: DRAFT_MAX_WAIT_MS });

  const writeBeforeLeaving = useEffectEvent(async () => {
    scheduleWrite.cancel();
    const { status } = await writeDraft();
    if (status === "committed" && worldStore.getState().data.drafts.has(planId)) showToast(t("draftKept"));
  });

  useEffect(() => {
    const flushWrite = (): void => void scheduleWrite.flush();
    const appStateSubscription = AppState.addEventListener("change", flushWrite);
    const unsubscribers = [
      store.subscribe((state, previous) => {
        if (state.definition !== previous.definition) void scheduleWrite();
      }),
      navigation.addListener("blur", flushWrite),
      navigation.addListener("beforeRemove", () => {
        // A change of world removes the editor from under another screen, and its plan must not enter the new world.
        if (navigation.isFocused()) void writeBeforeLeaving();
      }),
    ];
    return () => {
      flushWrite();
      appStateSubscription.remove();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [navigation, scheduleWrite, store]);
}
