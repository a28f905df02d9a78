import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { CameraHandle } from "@/platform/camera";
import { useServices } from "@/platform/services";

import { createConversation, type Conversation } from "./conversation";

/** Ties a conversation to its screen: it pauses on blur or in the background, and ends on unmount. */
export function useConversation(
  onLevel: (level: number) => void,
  waitsForStart: boolean,
): { conversation: Conversation; setCamera: (camera: CameraHandle | null) => void } {
  const services = useServices();
  const navigation = useNavigation();
  const [live] = useState(() => {
    let camera: CameraHandle | null = null;
    const captureFrame = async (): Promise<string | undefined> => (await camera?.takeFrame())?.uri;
    return {
      conversation: createConversation(services, { onLevel, captureFrame }),
      setCamera: (handle: CameraHandle | null) => void (camera = handle),
    };
  });
  const { conversation } = live;

  useEffect(() => {
    if (!waitsForStart) conversation.listen();
  }, [conversation, waitsForStart]);

  useEffect(() => conversation.end, [conversation]);

  useEffect(() => navigation.addListener("blur", conversation.pause), [conversation, navigation]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") conversation.pause();
    });
    return () => subscription.remove();
  }, [conversation]);

  return live;
}
