import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/platform/services";
import { showToast } from "@/stores/toast";

interface ReadAloud {
  isReading: boolean;
  toggleReading: (text: string, language: string) => void;
}

/** Speaks a text until it ends, the component unmounts or its screen loses focus. */
export function useReadAloud(): ReadAloud {
  const { t } = useTranslation("voice");
  const { speech } = useServices();
  const [isReading, setIsReading] = useState(false);
  const activeCount = useRef(0);

  useFocusEffect(
    useCallback(
      () => () => {
        if (activeCount.current > 0) speech.stopSpeaking();
      },
      [speech],
    ),
  );

  async function readText(text: string, language: string): Promise<void> {
    activeCount.current += 1;
    setIsReading(true);
    await speech
      .speakText(text, language)
      .catch(() => showToast({ message: t("speechFailed"), icon: "volume-off" }));
    activeCount.current -= 1;
    setIsReading(activeCount.current > 0);
  }

  return {
    isReading,
    toggleReading: (text, language) =>
      isReading ? speech.stopSpeaking() : void readText(text, language),
  };
}
