import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";

interface AttachmentPreviewProps {
  photoUri: string;
  onRemove: () => void;
}

export function AttachmentPreview({ photoUri, onRemove }: AttachmentPreviewProps): ReactElement {
  const { t } = useTranslation("lens");
  return (
    <Pressable
      role="button"
      aria-label={t("attach.remove")}
      onPress={onRemove}
      className="my-1 ms-4 self-start active:opacity-70"
    >
      <Image
        source={photoUri}
        accessibilityLabel=""
        style={{ width: 72, height: 72, borderRadius: 16 }}
      />
      <View className="absolute -end-1.5 -top-1.5 rounded-full border-2 border-surface bg-foreground p-0.5">
        <Icon name="close" size={16} color="background" />
      </View>
    </Pressable>
  );
}
