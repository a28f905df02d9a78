import * as ExpoHaptics from "expo-haptics";

export interface Haptics {
  /** For a change of tab or mode. */
  playSelection(): void;
  /** For the shutter, the start of a recording and a deletion. */
  playImpact(): void;
}

// A device without a vibration motor rejects the call, which needs no handling.
function ignoreError(): void {}

export const deviceHaptics: Haptics = {
  playSelection() {
    ExpoHaptics.selectionAsync().catch(ignoreError);
  },
  playImpact() {
    ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium).catch(ignoreError);
  },
};
