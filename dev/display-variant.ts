import { useSettingsStore } from "@/stores/settings";

import { emulateFontScale } from "./browser-font-scale";

export interface DisplayVariant {
  fontScale: number;
  language: string;
}

declare global {
  /** Called by the screenshot harness once a scenario has reached its state. */
  var applyDisplayVariant: (variant: DisplayVariant) => void;
}

export function exposeDisplayVariants(): void {
  const setFontScale = emulateFontScale();
  globalThis.applyDisplayVariant = ({ fontScale, language }) => {
    setFontScale(fontScale);
    useSettingsStore.setState({ language });
  };
}
