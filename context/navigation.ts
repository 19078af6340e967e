export type TabName = "planner" | "map" | "progress" | "settings";

export type ProgressSegment = "milestones" | "research" | "alternates" | "elevator" | "crashSites";

export type MapFocus = { pointId: string } | { nearestResourceId: string };

/** `Map` and `Progress` push a tab's screen above the current one, so that Back returns to it. */
// eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- React Navigation needs the implicit index signature of a type alias.
export type RootStackParamList = {
  Tabs: undefined;
  PlanEditor: { planId: string };
  BuildView: { planId: string };
  FindSite: { planId: string };
  ItemLookup: { itemId?: string };
  Map: { focus?: MapFocus };
  ClaimedNodes: undefined;
  CollectingRun: undefined;
  Progress: { segment?: ProgressSegment; unlockableId?: string };
  HardDriveAdviser: undefined;
  ImportSave: undefined;
  Appearance: undefined;
  Worlds: undefined;
  WorldSettings: undefined;
  About: undefined;
};
