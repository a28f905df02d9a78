import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MicrophoneDenied } from "@/components/microphone-denied";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { usePermission } from "@/hooks/use-permission";
import type { ScreenProps } from "@/navigation/routes";

import { ConversationView } from "./conversation-view";

/** Settles both permissions first, because a system prompt would pause the conversation. */
export function LiveScreen({ route }: ScreenProps<"Live">): ReactElement {
  const { t } = useTranslation("voice");
  const { status: microphoneStatus, request: requestMicrophone } = usePermission("microphone");
  const { status: cameraStatus, request: requestCamera } = usePermission("camera");

  useEffect(() => {
    if (microphoneStatus === "undetermined") void requestMicrophone();
  }, [microphoneStatus, requestMicrophone]);

  useEffect(() => {
    if (microphoneStatus === "granted" && cameraStatus === "undetermined") void requestCamera();
  }, [microphoneStatus, cameraStatus, requestCamera]);

  if (microphoneStatus === "denied") {
    return (
      <Screen edges={["top", "bottom"]}>
        <ScreenHeader title={t("live.title")} />
        <MicrophoneDenied />
      </Screen>
    );
  }
  const isCameraSettled = cameraStatus === "granted" || cameraStatus === "denied";
  return (
    <Screen forceDark edges={[]}>
      {microphoneStatus === "granted" && isCameraSettled && (
        <ConversationView
          isCameraDenied={cameraStatus === "denied"}
          waitsForStart={route.params?.isFromLink ?? false}
        />
      )}
    </Screen>
  );
}
