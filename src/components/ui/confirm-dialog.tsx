import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: "destructive" | "primary";
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** To open it over a `Sheet`, render it as a child of that sheet. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  confirmVariant = "destructive",
  loading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay visible={visible} onClose={onCancel} label={title} position="center">
      <View className="mx-6 my-12 shrink overflow-hidden rounded-3xl border border-border bg-background">
        <ScrollView contentContainerClassName="gap-2 px-6 pt-6">
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </ScrollView>
        <View className="gap-2 px-6 pb-6 pt-5">
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={t("actions.cancel")} variant="outline" onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}
