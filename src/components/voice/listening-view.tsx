import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { usePermission } from "@/hooks/use-permission";
import { useServices } from "@/platform/services";

import { ErrorView } from "../error-view";
import { MicrophoneDenied } from "../microphone-denied";
import { Button } from "../ui/button";
import { StateView } from "../ui/state-view";
import { Text } from "../ui/text";
import { useLevelHistory, Waveform } from "../waveform";
import { createDictation } from "./dictation";
import { MicrophoneDisc } from "./microphone-disc";

export type VoicePurpose = "search" | "dictation";

interface ListeningViewProps {
  purpose: VoicePurpose;
  /** False while the sheet fades out, when it must no longer listen. */
  isActive: boolean;
  onTranscript: (text: string) => void;
  onCancel: () => void;
}

/** The content of the listening sheet. */
export function ListeningView({
  purpose,
  isActive,
  onTranscript,
  onCancel,
}: ListeningViewProps): ReactElement {
  const { t } = useTranslation(["voice", "common"]);
  const services = useServices();
  const { status, request } = usePermission("microphone");
  const { levels, addLevel, clearLevels } = useLevelHistory();
  const [dictation] = useState(() => createDictation(services, addLevel));
  const state = useStore(dictation.store);
  const isListening = state.phase === "listening";

  useEffect(() => {
    if (status === "undetermined") void request();
    if (status !== "granted" || !isActive) return;
    dictation.start();
    return dictation.cancel;
  }, [dictation, isActive, status, request]);

  useEffect(() => {
    if (!isListening) clearLevels();
  }, [isListening, clearLevels]);

  useEffect(
    () =>
      dictation.store.subscribe((next) => {
        if (next.phase === "done") onTranscript(next.text);
      }),
    [dictation, onTranscript],
  );

  const cancelAction = { label: t("common:actions.cancel"), onPress: onCancel };
  if (status === "denied") return <MicrophoneDenied inline secondaryAction={cancelAction} />;
  if (state.phase === "requestFailed") {
    return <ErrorView inline error={state.error} onRetry={state.retry} />;
  }
  if (state.phase === "failed") {
    return (
      <StateView
        inline
        icon={state.failure === "silent" ? "hearing" : "mic-off"}
        title={t(`failure.${state.failure}.title`)}
        message={t(`failure.${state.failure}.message`)}
        action={{ label: t("tryAgain"), icon: "mic", onPress: dictation.start }}
        secondaryAction={cancelAction}
      />
    );
  }
  const step = state.phase === "opening" || isListening ? "listening" : "transcribing";
  return (
    <View className="items-center gap-3 pt-2">
      <View role="status" className="gap-1">
        <Text variant="headline" className="text-center">
          {t(state.phase === "opening" ? "opening" : step)}
        </Text>
        <Text color="muted" className="text-center">
          {t(step === "listening" ? `hint.${purpose}` : "hint.transcribing")}
        </Text>
      </View>
      <MicrophoneDisc
        levels={levels}
        label={t("finish")}
        isBusy={!isListening}
        onPress={dictation.finish}
      />
      <Waveform levels={levels} height={48} />
      <Button variant="outline" {...cancelAction} className="mt-3 self-stretch" />
    </View>
  );
}
