import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/lib/error-message";
import { useServices } from "@/platform/services";
import type { Message } from "@/stores/thread-model";
import { showToast } from "@/stores/toast";

import { AnswerCaption, AnswerFrame } from "./answer-parts";
import { LocalImage } from "./local-image";

/** The bar approaches this share of the expected time, since the estimate can be too short. */
const MAX_PROGRESS_PERCENT = 95;
const DEFAULT_EXPECTED_SECONDS = 90;

function CreationProgress({ progress }: Pick<Message, "progress">): ReactElement {
  const { t } = useTranslation("aiMode");
  const { elapsedSeconds = 0, expectedSeconds } = progress ?? {};
  const remainingSeconds = (expectedSeconds ?? 0) - elapsedSeconds;
  const percent = (100 * elapsedSeconds) / (expectedSeconds ?? DEFAULT_EXPECTED_SECONDS);
  return (
    <>
      <AnswerCaption text={t("image.creating")} />
      <SkeletonGroup>
        <Skeleton className="aspect-[4/3] rounded-xl" />
      </SkeletonGroup>
      <View className="h-1.5 flex-row overflow-hidden rounded-full bg-muted/20">
        <View
          className="rounded-full bg-secondary"
          style={{ width: `${Math.min(percent, MAX_PROGRESS_PERCENT)}%` }}
        />
      </View>
      <Text variant="meta" color="muted" className="self-start">
        {remainingSeconds > 0
          ? t("image.remaining", { seconds: remainingSeconds })
          : t("image.slow")}
      </Text>
    </>
  );
}

function CreatedImage({ uri, aspectRatio }: { uri: string; aspectRatio?: number }): ReactElement {
  const { t } = useTranslation(["aiMode", "common"]);
  const { photoLibrary, sharing, links } = useServices();

  async function saveImage(): Promise<void> {
    if ((await photoLibrary.saveImage(uri)) === "saved") {
      showToast({ message: t("image.saved"), icon: "check" });
    } else {
      const action = { label: t("common:actions.openSettings"), onPress: links.openSettings };
      showToast({ message: t("image.saveDenied"), action });
    }
  }

  return (
    <>
      <AnswerCaption text={t("image.created")} />
      <LocalImage
        uri={uri}
        label={t("image.created")}
        aspectRatio={aspectRatio}
        className="rounded-xl"
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tonal"
          icon="save-alt"
          label={t("image.save")}
          onPress={() => saveImage().catch(showErrorToast)}
          className="min-h-11 grow"
        />
        <Button
          variant="tonal"
          icon="ios-share"
          label={t("common:actions.share")}
          onPress={() => sharing.shareFile(uri, "image/jpeg").catch(showErrorToast)}
          className="min-h-11 grow"
        />
      </View>
    </>
  );
}

export function ImageAnswer({ message }: { message: Message }): ReactElement {
  return (
    <AnswerFrame>
      {message.imageUri ? (
        <CreatedImage uri={message.imageUri} aspectRatio={message.imageAspectRatio} />
      ) : (
        <CreationProgress progress={message.progress} />
      )}
    </AnswerFrame>
  );
}
