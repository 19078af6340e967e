import { useCallback, useRef, useState, type ReactElement } from "react";
import type { ScreenProps } from "@/app/screenProps";
import { CollectibleChooser } from "@/components/map/CollectibleChooser";
import { LayerSheet } from "@/components/map/LayerSheet";
import type { MapCanvasHandle } from "@/components/map/MapCanvas";
import { MapLayout } from "@/components/map/MapLayout";
import { MapTopBar, type MapSheet } from "@/components/map/MapTopBar";
import { SearchSheet } from "@/components/map/SearchSheet";
import { SelectionActions } from "@/components/map/SelectionActions";
import { SelectionCanvas } from "@/components/map/SelectionCanvas";
import { SelectionDetails } from "@/components/map/SelectionDetails";
import { useMapSelection } from "@/components/map/useMapSelection";
import { useSetPlayerMarker } from "@/components/map/useSetPlayerMarker";
import { useToggleCollected } from "@/components/map/useToggleCollected";
import { RunChip } from "@/components/run/RunChip";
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
  const closePanel = useCallback(() => selectPoint(null), [selectPoint]);

  const toggleOrOfferChoices = useCallback(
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
            onCollectiblesDoubleTap={toggleOrOfferChoices}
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
        panelContent={selection.status !== "none" ? <SelectionDetails state={selectionState} /> : null}
        panelActions={
          <SelectionActions
            state={selectionState}
            onUseMapCentre={movePlayerToCentre}
            onOpenSearch={() => setOpenSheet("search")}
          />
        }
        isTab={!route}
        onClosePanel={closePanel}
      />
      <SearchSheet isOpen={openSheet === "search"} onClose={() => setOpenSheet(null)} onSubmit={findNearest} />
      <LayerSheet isOpen={openSheet === "layers"} onClose={() => setOpenSheet(null)} />
      <CollectibleChooser
        points={choices}
        onChoose={(point) => toggleOrOfferChoices([point])}
        onClose={() => setChoices([])}
      />
    </>
  );
}
