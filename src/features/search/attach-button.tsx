import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow, ListSection } from "@/components/ui/list";
import { Sheet } from "@/components/ui/sheet";
import { usePickPhoto } from "@/hooks/use-pick-photo";
import type { Attachment } from "@/navigation/routes";
import { useServices } from "@/platform/services";
import type { Video } from "@/platform/videos";
import { useFeature } from "@/stores/flags";
import { showToast } from "@/stores/toast";

import { FramePicker } from "./frame-picker";

/** Picks a photo, or a video and then one of its frames. */
export function AttachButton({
  onAttach,
}: {
  onAttach: (attachment: Attachment) => void;
}): ReactElement | null {
  const { t } = useTranslation("lens");
  const { photos, videos } = useServices();
  const pickPhoto = usePickPhoto();
  const [isOpen, setIsOpen] = useState(false);
  const [video, setVideo] = useState<Video | null>(null);
  if (!useFeature("lens")) return null;

  function openSheet(): void {
    Keyboard.dismiss();
    setVideo(null);
    setIsOpen(true);
  }

  function submitAttachment(attachment: Attachment): void {
    setIsOpen(false);
    onAttach(attachment);
  }

  const reportVideoFailure = (): void =>
    showToast({ message: t("errors.video"), icon: "error-outline" });
  const chooseVideo = (): void => void videos.pickVideo().then(setVideo, reportVideoFailure);
  const choosePhoto = (): void =>
    void pickPhoto().then(
      (photo) => photo && submitAttachment({ photoUri: photo.uri, inputType: "image" }),
    );
  const chooseFrame = (frameUri: string): void =>
    void photos
      .preparePhoto(frameUri)
      .then(
        (photo) => submitAttachment({ photoUri: photo.uri, inputType: "video" }),
        reportVideoFailure,
      );

  return (
    <>
      <IconButton icon="attach-file" label={t("attach.title")} onPress={openSheet} />
      <Sheet
        visible={isOpen}
        title={t(video ? "attach.pickFrame" : "attach.title")}
        onClose={() => setIsOpen(false)}
      >
        {video ? (
          <FramePicker video={video} onPick={chooseFrame} onChooseAnother={chooseVideo} />
        ) : (
          <ListSection>
            <ListRow
              icon="photo-library"
              iconColor="primary"
              title={t("choosePhoto")}
              onPress={choosePhoto}
            />
            <ListRow
              icon="video-library"
              iconColor="primary"
              title={t("attach.video")}
              onPress={chooseVideo}
            />
          </ListSection>
        )}
      </Sheet>
    </>
  );
}
