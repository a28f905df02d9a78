import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Barcode } from "@/api/lens-api";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useOpenLink } from "@/hooks/use-open-link";
import { useTextActions } from "@/hooks/use-text-actions";
import { MAX_QUERY_LENGTH } from "@/lib/query";
import { isWebUrl } from "@/lib/urls";
import { useAppNavigation } from "@/navigation/use-app-navigation";

/** The content of a code. A link opens only when the user has read it and presses Open. */
export function BarcodeCard({ barcode: { kind, text } }: { barcode: Barcode }): ReactElement {
  const { t } = useTranslation(["lens", "common"]);
  const openLink = useOpenLink();
  const { copyText } = useTextActions();
  const { openResults } = useAppNavigation();
  return (
    <Card className="gap-1.5 pb-2">
      <View className="flex-row items-center gap-2">
        <Icon name={kind === "qr" ? "qr-code-2" : "view-week"} size={18} />
        <Text variant="overline" color="muted">
          {t(`barcode.${kind}`)}
        </Text>
      </View>
      <Text selectable variant="answer" numberOfLines={6} className="self-start font-medium">
        {text}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {isWebUrl(text) ? (
          <Chip
            variant="filled"
            icon="open-in-new"
            label={t("barcode.open")}
            onPress={() => openLink(text)}
          />
        ) : (
          <Chip
            icon="search"
            label={t("modes.search")}
            onPress={() =>
              openResults({ query: text.slice(0, MAX_QUERY_LENGTH), inputType: "image" })
            }
          />
        )}
        <Chip icon="content-copy" label={t("common:actions.copy")} onPress={() => copyText(text)} />
      </View>
    </Card>
  );
}
