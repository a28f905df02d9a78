import type { ComponentType, RefObject } from "react";

import { SolutionPanel } from "@/components/solution/solution-panel";
import type { LensMode } from "@/navigation/routes";
import type { CameraHandle } from "@/platform/camera";

import { LiveTranslation } from "./translate/live-translation";
import { TranslationPanel } from "./translate/translation-panel";

export interface ResultPanelProps {
  /** The capture, or the part of it that the user has cropped. */
  photoUri: string;
  addedWords: string;
}

export interface PreviewOverlayProps {
  /** Null while the camera is unmounted. */
  cameraRef: RefObject<CameraHandle | null>;
  /** The heights that the camera's controls cover. */
  insets: { top: number; bottom: number };
}

/**
 * The first result tab of a mode that reads the photo instead of matching it. It fills the space
 * below the tabs, scrolls itself and makes its own request.
 */
export const RESULT_PANELS: Partial<Record<LensMode, ComponentType<ResultPanelProps>>> = {
  translate: TranslationPanel,
  homework: SolutionPanel,
};

/** Drawn over the whole preview once the camera is ready, in place of the frame and the words field. */
export const PREVIEW_OVERLAYS: Partial<Record<LensMode, ComponentType<PreviewOverlayProps>>> = {
  translate: LiveTranslation,
};
