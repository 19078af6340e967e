import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import { BackHandler } from "react-native";
import type { ScreenProps } from "@/app/screenProps";
import { CollectibleChooser } from "@/components/map/CollectibleChooser";
import { LayerSheet } from "@/components/map/LayerSheet";
import type { MapCanvasHandle } from "@/components/map/MapCanvas";
import { MapLayout } from "@/components/map/MapLayout";
import { MapTopBar, type MapSheet } from "@/components/map/MapTopBar";
import { SearchSheet } from "@/components/map/SearchSheet";
import { SelectionCanvas } from "@/components/map/SelectionCanvas";
import { SelectionDetails } from "@/components/map/SelectionDetails";
import { useMapSelection } from "@/components/map/useMapSelection";
import { useSetPlayerMarker } from "@/components/map/useSetPlayerMarker";
import { useToggleCollected } from "@/components/map/useToggleCollected";
import { RunChip } from "@/components/run/RunChip";
import { TAB_PREFERENCE, usePreference } from "@/context/preferences";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useWorldData } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getPlayerMarker } from "@/domain/map/playerMarker";

export function MapScreen({ route }: Partial<ScreenProps<"Map">>): ReactElement {
  const navigation = useAppNavigation();
  const player = useWorldData(getPlayerMarker);
  const toggleCollected = useToggleCollected();
  const setPlayerMarker = useSetPlayerMarker();
  const selectionState = useMapSelection(route?.params.focus);
  const { selection, selectPoint, findNearest } = selectionState;
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [openSheet, setOpenSheet] = useState<MapSheet | null>(null);
  const [choices, setChoices] = useState<readonly MapPoint[]>([]);
  const isPanelOpen = selection.status !== "none";

  const [selectedTab] = usePreference(TAB_PREFERENCE);
  const isVisible = useIsFocused() && (route !== undefined || selectedTab === "map");

  // On the tab, Back closes the panel first. A pushed map goes straight back to the screen that linked to it.
  const isBackIntercepted = isVisible && isPanelOpen && !route;
  useEffect(() => {
    if (!isBackIntercepted) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      selectPoint(null);
      return true;
    });
    return () => subscription.remove();
  }, [isBackIntercepted, selectPoint]);

  const handleCollectibles = useCallback(
    (points: readonly MapPoint[]) => {
      const [onlyPoint] = points.length === 1 ? points : [];
      setChoices(onlyPoint ? [] : points);
      if (onlyPoint) void toggleCollected(onlyPoint);
    },
    [toggleCollected],
  );

  function movePlayerToCentre(): void {
    const centre = canvasRef.current?.getCentre();
    if (centre) setPlayerMarker(centre);
  }

  return (
    <>
      <MapLayout
        renderCanvas={(insets) => (
          <SelectionCanvas
            canvasRef={canvasRef}
            state={selectionState}
            insets={insets}
            onCollectiblesDoubleTap={handleCollectibles}
          />
        )}
        topBar={
          <MapTopBar onBack={route && navigation.goBack} onOpenSheet={setOpenSheet} onFindNearest={findNearest} />
        }
        cornerAction={<RunChip />}
        buttonActions={{
          onZoomIn: () => canvasRef.current?.zoomIn(),
          onZoomOut: () => canvasRef.current?.zoomOut(),
          onShowPlayer: player ? () => canvasRef.current?.centreOn(player) : undefined,
        }}
        panelContent={
          isPanelOpen ? (
            <SelectionDetails
              state={selectionState}
              onUseMapCentre={movePlayerToCentre}
              onOpenSearch={() => setOpenSheet("search")}
            />
          ) : null
        }
        isVisible={isVisible}
        onClosePanel={() => selectPoint(null)}
      />
      <SearchSheet isOpen={openSheet === "search"} onClose={() => setOpenSheet(null)} onSubmit={findNearest} />
      <LayerSheet isOpen={openSheet === "layers"} onClose={() => setOpenSheet(null)} />
      <CollectibleChooser
        points={choices}
        onChoose={(point) => handleCollectibles([point])}
        onClose={() => setChoices([])}
      />
    </>
  );
}
