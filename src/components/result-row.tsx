import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ResultItem } from "@/api/types";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useOpenLink } from "@/hooks/use-open-link";
import { useTextActions } from "@/hooks/use-text-actions";
import { getDisplayHost } from "@/lib/urls";

import { BusinessCard } from "./business-card";
import { HighlightedText } from "./highlighted-text";
import { SourceLine } from "./source-line";
import { IconButton } from "./ui/icon-button";
import { Monogram } from "./ui/monogram";
import { RemoteImage } from "./ui/remote-image";
import { Text } from "./ui/text";

/** A web link, or a business card for a listing. `item` has passed `filterResults`. */
export function ResultRow({ item }: { item: ResultItem }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { shareText } = useTextActions();
  const isTextLarge = useIsTextLarge();

  if (item.business || item.phone) return <BusinessCard item={item} />;
  return (
    <View>
      <Pressable role="link" onPress={() => openLink(item.url)} className="gap-2 active:opacity-70">
        <View className="pe-9">
          <SourceLine
            source={item.source}
            iconUrl={item.iconUrl}
            details={[getDisplayHost(item.url)]}
          />
        </View>
        <View className="flex-row gap-3">
          <View className="flex-1 gap-1">
            <Text variant="cardTitle" color="primary" numberOfLines={3}>
              {item.title}
            </Text>
            <Text color="muted" numberOfLines={3} className="text-[14px] leading-[20px]">
              <HighlightedText text={item.snippet} ranges={item.snippetMatches} />
            </Text>
          </View>
          {item.imageUrl !== undefined && !isTextLarge && (
            <RemoteImage
              path={item.imageUrl}
              className="mt-1 h-20 w-20 rounded-xl"
              fallback={<Monogram name={item.source} fontSize={28} />}
            />
          )}
        </View>
      </Pressable>
      <IconButton
        icon="ios-share"
        iconSize={18}
        label={t("results.shareNamedLink", { title: item.title })}
        onPress={() => shareText(item.url)}
        className="absolute -end-3 -top-3"
      />
    </View>
  );
}
