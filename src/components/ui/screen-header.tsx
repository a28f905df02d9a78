import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./icon-button";
import { Text } from "./text";

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t("actions.back")}
      color="foreground"
      onPress={() => navigation.goBack()}
    />
  );
}

interface ScreenHeaderProps {
  title: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** The actions at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = <BackButton />,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      {leading}
      <View className="flex-1 items-start">
        <Text role="heading" variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
