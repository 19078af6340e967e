import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

const IMPACT_BY_EVENT = {
  navigation: "Soft",
  selection: "Light",
  dragStart: "Medium",
  completion: "Heavy",
} as const satisfies Record<string, keyof typeof ImpactFeedbackStyle>;

export type HapticEvent = keyof typeof IMPACT_BY_EVENT;

export function playHaptic(event: HapticEvent): void {
  // Devices without a vibration motor reject the call, and the feedback is optional.
  impactAsync(ImpactFeedbackStyle[IMPACT_BY_EVENT[event]]).catch(() => undefined);
}
