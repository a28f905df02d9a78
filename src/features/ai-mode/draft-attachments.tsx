import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";

import { LocalImage } from "./local-image";

interface DraftAttachmentsProps {
  photoUri: string | undefined;
  isImageCreation: boolean;
  onRemovePhoto: () => void;
  onLeaveImageCreation: () => void;
}

/** What will be sent with the typed text, each with a button that removes it. */
export function DraftAttachments({
  photoUri,
  isImageCreation,
  onRemovePhoto,
  onLeaveImageCreation,
}: DraftAttachmentsProps): ReactElement | null {
  const { t } = useTranslation("aiMode");
  if (!photoUri && !isImageCreation) return null;
  return (
    <View className="flex-row flex-wrap items-end gap-x-4 px-1">
      {photoUri !== undefined && (
        <View className="pt-1">
          <LocalImage uri={photoUri} label={t("input.attachedPhoto")} className="w-16 rounded-xl" />
          <Pressable
            role="button"
            aria-label={t("input.removePhoto")}
            onPress={onRemovePhoto}
            className="absolute -end-4 -top-3 h-11 w-11 items-center justify-center active:opacity-70"
          >
            <View className="rounded-full border-2 border-background bg-foreground p-0.5">
              <Icon name="close" size={14} color="background" />
            </View>
          </Pressable>
        </View>
      )}
      {isImageCreation && (
        <Chip
          variant="ai"
          icon="palette"
          trailingIcon="close"
          label={photoUri ? t("input.editPhoto") : t("input.createImage")}
          accessibilityLabel={t("input.leaveImageMode")}
          onPress={onLeaveImageCreation}
        />
      )}
    </View>
  );
}
