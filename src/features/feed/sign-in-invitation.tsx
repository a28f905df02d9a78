import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useSignIn } from "@/hooks/use-sign-in";

export function SignInInvitation(): ReactElement | null {
  const { t } = useTranslation("feed");
  const { isConfigured, isPending, startSignIn } = useSignIn();
  if (!isConfigured) return null;
  return (
    <View className="mx-5 mb-3 gap-3 rounded-xl bg-primary-tint p-4">
      <View className="flex-row gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-background">
          <Icon name="interests" size={24} color="primary" />
        </View>
        <View className="flex-1 items-start gap-0.5">
          <Text variant="cardTitle">{t("invitation.title")}</Text>
          <Text variant="meta" color="muted">
            {t("invitation.message")}
          </Text>
        </View>
      </View>
      <Button label={t("invitation.action")} loading={isPending} onPress={startSignIn} />
    </View>
  );
}
