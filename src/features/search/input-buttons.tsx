import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { VoiceButton } from "@/components/voice-button";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { useIsOnline } from "@/stores/connectivity";
import { useFeature } from "@/stores/flags";

/** Opens AI Mode, and sends `prompt` there when it is not empty. */
export function AiModeChip({
  prompt,
  photoUri,
}: {
  prompt?: string;
  photoUri?: string;
}): ReactElement | null {
  const { t } = useTranslation("search");
  const { openAiMode } = useAppNavigation();
  const isOnline = useIsOnline();
  if (!useFeature("ai_mode")) return null;
  return (
    <Chip
      variant="ai"
      icon="auto-awesome"
      label={t("aiMode")}
      disabled={!isOnline}
      onPress={() => openAiMode(prompt || photoUri ? { prompt, photoUri } : undefined)}
    />
  );
}

export function VoiceSearchButton(): ReactElement {
  const { openResults } = useAppNavigation();
  return <VoiceButton onTranscript={(query) => openResults({ query, inputType: "voice" })} />;
}

export function CameraButton(): ReactElement | null {
  const { t } = useTranslation("search");
  const { openLens } = useAppNavigation();
  if (!useFeature("lens")) return null;
  return (
    <IconButton
      icon="photo-camera"
      label={t("camera")}
      color="primary"
      onPress={() => openLens("search")}
    />
  );
}
