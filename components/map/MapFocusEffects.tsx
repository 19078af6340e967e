import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler } from "react-native";
import { TAB_PREFERENCE, usePreference } from "@/context/preferences";
import { useToastClearance } from "@/ui/Toast";

interface MapFocusEffectsProps {
  isTab: boolean;
  toastClearance: { bottom: number; left: number };
  /** Replaces the action of Android Back. */
  onBack?: () => void;
}

/** Applies only while the map is in front. As a component of its own, it is all that navigation re-renders. */
export function MapFocusEffects({ isTab, toastClearance, onBack }: MapFocusEffectsProps): null {
  const [selectedTab] = usePreference(TAB_PREFERENCE);
  const isVisible = useIsFocused() && (!isTab || selectedTab === "map");
  useToastClearance(isVisible ? toastClearance.bottom : 0, isVisible ? toastClearance.left : 0);

  useEffect(() => {
    if (!isVisible || !onBack) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onBack]);

  return null;
}
