import type { Preference } from "@/context/preferences";
import { DEFAULT_LAYER_SETTINGS, type LayerSettings } from "@/domain/map/layers";
import { DEFAULT_SEARCH_QUERY, type SearchQuery } from "@/domain/map/searchQuery";
import type { MapView } from "./mapCamera";

export const MAP_VIEW_PREFERENCE: Preference<MapView | null> = { key: "mapView", defaultValue: null };

export const MAP_LAYERS_PREFERENCE: Preference<LayerSettings> = {
  key: "mapLayers",
  defaultValue: DEFAULT_LAYER_SETTINGS,
};

export const MAP_SEARCH_PREFERENCE: Preference<SearchQuery> = { key: "mapSearch", defaultValue: DEFAULT_SEARCH_QUERY };
