import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useServices } from "@/platform/services";
import { useFeature } from "@/stores/flags";

import { IconButton } from "./ui/icon-button";
import { Sheet } from "./ui/sheet";
import { ListeningView, type VoicePurpose } from "./voice/listening-view";

interface VoiceButtonProps {
  onTranscript: (text: string) => void;
  purpose?: VoicePurpose;
  color?: ColorName;
}

/** The microphone button of every text input, with its listening sheet. */
export function VoiceButton({
  onTranscript,
  purpose = "search",
  color = "primary",
}: VoiceButtonProps): ReactElement | null {
  const { t } = useTranslation(["voice", "common"]);
  const { speech } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(purpose === "search" ? "common:actions.voiceSearch" : "dictate");

  function openSheet(): void {
    // An answer that is being read aloud would be transcribed too.
    speech.stopSpeaking();
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function acceptTranscript(text: string): void {
    setIsOpen(false);
    onTranscript(text);
  }

  if (!useFeature("voice")) return null;
  return (
    <>
      <IconButton icon="mic" label={label} color={color} onPress={openSheet} />
      <Sheet visible={isOpen} title={label} hideTitle onClose={() => setIsOpen(false)}>
        <ListeningView
          purpose={purpose}
          isActive={isOpen}
          onTranscript={acceptTranscript}
          onCancel={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}
