import { CommonActions, StackActions, useNavigation, type NavigationAction } from "@react-navigation/native";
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
  /** Returns to the route if it is open, and otherwise replaces the current screen with it. */
  popTo: (...route: RouteArguments) => void;
  goBack: () => void;
  /** Closes every pushed screen and shows the tab. */
  openTab: (tab: TabName) => void;
}

/** Only the focused screen navigates, so that a double press opens or closes one screen. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const { preferenceStore } = useRuntime();
  return useMemo(() => {
    function dispatchIfFocused(action: NavigationAction): void {
      if (navigation.isFocused()) navigation.dispatch(action);
    }
    return {
      push: (...[name, params]) => dispatchIfFocused(StackActions.push(name, params)),
      popTo: (...[name, params]) => dispatchIfFocused(StackActions.popTo(name, params)),
      goBack: () => dispatchIfFocused(CommonActions.goBack()),
      openTab: (tab) => {
        preferenceStore.getState().setValue(TAB_PREFERENCE, tab);
        navigation.dispatch(StackActions.popTo("Tabs"));
      },
    };
  }, [navigation, preferenceStore]);
}
