import { StackActions, useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useRuntime } from "./runtime";
import type { RootStackParamList, TabName } from "./navigation";
import { TAB_PREFERENCE } from "./preferences";

type RouteArguments = {
  [Name in keyof RootStackParamList]: RootStackParamList[Name] extends undefined
    ? [name: Name]
    : [name: Name, params: RootStackParamList[Name]];
}[keyof RootStackParamList];

export interface AppNavigation {
  push: (...route: RouteArguments) => void;
  replace: (...route: RouteArguments) => void;
  goBack: () => void;
  /** Closes every pushed screen and shows the tab. */
  openTab: (tab: TabName) => void;
}

/** Dispatches actions, so that it also works inside a sheet, which renders outside its screen's context. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const { preferenceStore } = useRuntime();
  return useMemo(
    () => ({
      push: (...[name, params]) => navigation.dispatch(StackActions.push(name, params)),
      replace: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      goBack: () => navigation.goBack(),
      openTab: (tab) => {
        preferenceStore.getState().setValue(TAB_PREFERENCE, tab);
        navigation.dispatch(StackActions.popTo("Tabs"));
      },
    }),
    [navigation, preferenceStore],
  );
}
