import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ColorName } from "@/constants/theme";
import { useFeature } from "@/stores/flags";

import { FeatureUnavailable } from "./feature-gate";
import { IconButton } from "./ui/icon-button";
import { useState } from "react";
import { Sheet } from "./ui/sheet";

interface VoiceButtonProps {
  onTranscript: (text: string) => void;
  color?: ColorName;
}

/** The microphone button of every text input. */
export function VoiceButton({ color = "primary" }: VoiceButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isListening, setIsListening] = useState(false);
  if (!useFeature("voice")) return null;
  return (
    <>
      <IconButton
        icon="mic"
        label={t("actions.voiceSearch")}
        color={color}
        onPress={() => setIsListening(true)}
      />
      <Sheet
        visible={isListening}
        title={t("actions.voiceSearch")}
        onClose={() => setIsListening(false)}
      >
        <FeatureUnavailable cause="server" />
      </Sheet>
    </>
  );
}
