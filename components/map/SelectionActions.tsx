import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/Button";
import { MarkerActions } from "./MarkerActions";
import type { MapSelectionState } from "./useMapSelection";

interface SelectionActionsProps {
  state: MapSelectionState;
  onUseMapCentre: () => void;
  onOpenSearch: () => void;
}

export function SelectionActions({ state, onUseMapCentre, onOpenSearch }: SelectionActionsProps): ReactNode {
  const { t } = useTranslation("map");
  const { selection, selectedPoint, findNearest } = state;

  if (selection.status === "needsPosition")
    return <Button label={t("needsPosition.action")} onPress={onUseMapCentre} />;
  if (selection.status === "noMatch") return <Button label={t("noMatch.action")} onPress={onOpenSearch} />;

  if (!selectedPoint) return null;
  if (selection.status !== "found") return <MarkerActions point={selectedPoint} />;
  const { filter, skippedIds } = selection.search;
  const skipResult = (): void => findNearest(filter, [...skippedIds, selectedPoint.id]);
  return <MarkerActions point={selectedPoint} search={{ filter, onSkip: skipResult }} />;
}
