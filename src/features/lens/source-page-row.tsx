import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ResultItem } from "@/api/types";
import { SourceLine } from "@/components/source-line";
import { Badge } from "@/components/ui/badge";
import { Monogram } from "@/components/ui/monogram";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { useOpenLink } from "@/hooks/use-open-link";

interface SourcePageRowProps {
  page: ResultItem;
  isOldest: boolean;
}

/** A page that has the same image as the photo. */
export function SourcePageRow({ page, isOldest }: SourcePageRowProps): ReactElement {
  const { t, i18n } = useTranslation("lens");
  const openLink = useOpenLink();
  const date =
    page.publishedAt &&
    new Date(page.publishedAt).toLocaleDateString(i18n.language, { dateStyle: "medium" });
  const badge = isOldest && date !== undefined ? t("oldest") : undefined;
  return (
    <Pressable
      role="link"
      accessibilityLabel={[page.title, page.source, date, badge].filter(Boolean).join(", ")}
      onPress={() => openLink(page.url)}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <RemoteImage
        path={page.imageUrl}
        className="h-24 w-24 rounded-xl"
        fallback={<Monogram name={page.source} fontSize={28} />}
      />
      <View className="flex-1 items-start gap-1">
        <SourceLine source={page.source} iconUrl={page.iconUrl} />
        <Text variant="button" color="primary" numberOfLines={2}>
          {page.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="meta" color="muted">
            {date ?? t("undated")}
          </Text>
          {badge !== undefined && <Badge label={badge} />}
        </View>
      </View>
    </Pressable>
  );
}
