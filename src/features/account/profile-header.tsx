import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useSignIn } from "@/hooks/use-sign-in";
import { useUser } from "@/stores/session";

import { Avatar } from "./avatar";

export function ProfileHeader({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const user = useUser();
  const isTextLarge = useIsTextLarge();
  const { isConfigured, isPending, startSignIn } = useSignIn();
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        {!isTextLarge && <Avatar isLarge />}
        <View className="flex-1 items-start">
          <Text role="heading" variant="section" numberOfLines={2} className="max-w-full">
            {user?.displayName ?? t("profile.anonymous")}
          </Text>
          <Text variant="meta" color="muted" numberOfLines={2} className="max-w-full">
            {user?.email ?? t("profile.anonymousDetail")}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={t("common:actions.done")}
          onPress={onClose}
          className="-me-2"
        />
      </View>
      {!user && isConfigured && (
        <Button label={t("common:actions.signIn")} loading={isPending} onPress={startSignIn} />
      )}
    </View>
  );
}
