import { useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { CameraPreview } from "@/components/camera-preview";
import { SourceCards } from "@/components/source-cards";
import { SlideIn } from "@/components/ui/slide-in";
import { Text } from "@/components/ui/text";
import { useLevelHistory } from "@/components/waveform";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import type { CameraFacing } from "@/platform/camera";
import { showToast } from "@/stores/toast";
import { getThread, useThread } from "@/stores/threads";

import { CameraNotice } from "./camera-notice";
import { LiveControls } from "./live-controls";
import { LiveTopBar } from "./live-top-bar";
import { Transcript } from "./transcript";
import { TurnStatus } from "./turn-status";
import { useConversation } from "./use-conversation";

interface ConversationViewProps {
  isCameraDenied: boolean;
  /** Keeps the microphone and the camera closed until the user starts. */
  waitsForStart: boolean;
}

export function ConversationView({
  isCameraDenied,
  waitsForStart,
}: ConversationViewProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation("voice");
  const navigation = useNavigation();
  const { openAiMode } = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const insets = useSafeAreaInsets();
  const levelHistory = useLevelHistory();
  const { conversation, setCamera } = useConversation(levelHistory.addLevel, waitsForStart);
  const { threadId } = conversation;
  const { turn, isMuted } = useStore(conversation.store);
  const messages = useThread(threadId)?.messages ?? [];
  const answerWithLinks = messages.at(-1)?.links.length ? messages.at(-1) : undefined;
  const [facing, setFacing] = useState<CameraFacing>("back");
  const [cameraState, setCameraState] = useState<"on" | "off" | "failed">("on");
  const cameraStatus = isCameraDenied ? "denied" : cameraState;
  const isCameraOn = cameraStatus === "on";
  const showsCamera = isCameraOn && turn.phase !== "ready" && turn.phase !== "ended";
  const notice = isCameraOn ? turn.phase === "ready" && "waiting" : cameraStatus;
  // Large text gives the whole screen to the transcript, with which the links then scroll.
  const hasRoomAbovePanel = !isTextLarge || messages.length === 0;
  const linkCards = answerWithLinks && (
    <SlideIn key={answerWithLinks.id} distance={48} style={{ paddingVertical: 12 }}>
      <SourceCards sources={answerWithLinks.links} />
    </SlideIn>
  );

  // The back button leaves without showing the thread, so a toast says where it is.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        const isEnded = conversation.store.getState().turn.phase === "ended";
        conversation.end();
        if (!isEnded && getThread(threadId)) showToast({ message: t("live.saved"), icon: "forum" });
      }),
    [conversation, navigation, t, threadId],
  );

  function endConversation(): void {
    conversation.end();
    if (messages.length > 0) openAiMode({ threadId });
    else navigation.goBack();
  }

  return (
    <View className="flex-1 overflow-hidden" style={{ paddingTop: insets.top }}>
      {showsCamera && (
        <CameraPreview ref={setCamera} facing={facing} onError={() => setCameraState("failed")} />
      )}
      <LiveTopBar
        isActive={["listening", "thinking", "speaking"].includes(turn.phase)}
        isStarted={turn.phase !== "ready"}
        onFlip={showsCamera ? () => setFacing(facing === "back" ? "front" : "back") : undefined}
      />
      {notice && hasRoomAbovePanel ? (
        <CameraNotice problem={notice} isCompact={messages.length > 0} />
      ) : (
        <Pressable
          accessible={false}
          focusable={false}
          onPress={conversation.interrupt}
          className="min-h-4 flex-1"
        />
      )}
      {hasRoomAbovePanel && linkCards}
      <View
        className="shrink gap-2 rounded-t-3xl border-t border-border bg-background/95 px-5 pt-5"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        {messages.length > 0 && (
          <Transcript messages={messages} footer={!hasRoomAbovePanel && linkCards} />
        )}
        {messages.length === 0 && ["listening", "thinking", "muted"].includes(turn.phase) && (
          <Text maxFontSizeMultiplier={1.5} className="text-center text-[18px] leading-[27px]">
            {t(isCameraOn ? "live.promptWithCamera" : "live.prompt")}
          </Text>
        )}
        <TurnStatus turn={turn} conversation={conversation} levelHistory={levelHistory} />
        <LiveControls
          isCameraOn={isCameraOn}
          isCameraDenied={isCameraDenied}
          isMuted={isMuted}
          onToggleCamera={() => setCameraState(cameraState === "on" ? "off" : "on")}
          onToggleMute={conversation.toggleMute}
          onEnd={endConversation}
        />
      </View>
    </View>
  );
}
