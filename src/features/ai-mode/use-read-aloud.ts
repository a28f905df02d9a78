import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { showErrorToast } from "@/lib/error-message";
import { useServices } from "@/platform/services";
import { getRequestLocale } from "@/stores/settings";

interface ReadAloud {
  isReading: boolean;
  toggleReading: (text: string) => void;
}

/** Speaks a text until it ends, the component unmounts or its screen loses focus. */
export function useReadAloud(): ReadAloud {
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

  async function readText(text: string): Promise<void> {
    activeCount.current += 1;
    setIsReading(true);
    await speech.speakText(text, getRequestLocale().language).catch(showErrorToast);
    activeCount.current -= 1;
    setIsReading(activeCount.current > 0);
  }

  return {
    isReading,
    toggleReading: (text) => (isReading ? speech.stopSpeaking() : void readText(text)),
  };
}
