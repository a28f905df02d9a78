import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";

/** Opens Homework without a photo. */
export function TypeProblemChip({ variant }: { variant: "scrim" | "outline" }): ReactElement {
  const { t } = useTranslation("homework");
  const navigation = useNavigation();
  return (
    <View className="items-center px-5">
      <Chip
        variant={variant}
        icon="keyboard"
        label={t("type")}
        onPress={() => navigation.navigate("Homework")}
      />
    </View>
  );
}
