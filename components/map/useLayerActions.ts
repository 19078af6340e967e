import { useMemo } from "react";
import { useStoredPreference } from "@/context/preferences";
import { hideAllLayers, isolateLayers, showAllLayers, toggleLayer, type PointLayer } from "@/domain/map/layers";
import { MAP_LAYERS_PREFERENCE } from "./mapPreferences";

export interface LayerActions {
  toggleLayer: (layerId: string) => void;
  isolateLayers: (layerIds: readonly string[]) => void;
  showAllLayers: () => void;
  hideAllLayers: () => void;
}

/** The actions keep their identity when the settings change, so that a toggle renders only its own row. */
export function useLayerActions(layers: readonly PointLayer[]): LayerActions {
  const { read, write } = useStoredPreference(MAP_LAYERS_PREFERENCE);
  return useMemo(
    () => ({
      toggleLayer: (layerId) => write(toggleLayer(read(), layerId)),
      isolateLayers: (layerIds) => write(isolateLayers(read(), layers, layerIds)),
      showAllLayers: () => write(showAllLayers(read())),
      hideAllLayers: () => write(hideAllLayers(read(), layers)),
    }),
    [layers, read, write],
  );
}
