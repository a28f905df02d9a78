import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { FeedCard } from "@/api/feed-api";
import { SourceLine } from "@/components/source-line";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Monogram } from "@/components/ui/monogram";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useOpenLink } from "@/hooks/use-open-link";

import { formatAge } from "./format-age";

function VideoBadge(): ReactElement {
  const { t } = useTranslation("feed");
  return (
    <View className="flex-row items-center gap-0.5 self-start rounded-full bg-background/90 py-1 pe-3 ps-1.5">
      <Icon name="play-arrow" size={20} color="primary" />
      <Text variant="label">{t("kind.video")}</Text>
    </View>
  );
}

function NewsLabel(): ReactElement {
  const { t } = useTranslation("feed");
  return (
    <Text variant="overline" color="muted">
      {t("kind.news")}
    </Text>
  );
}

function LargeContent({ card }: { card: FeedCard }): ReactElement {
  return (
    <>
      <View>
        <RemoteImage
          path={card.imageUrl}
          className="aspect-video w-full"
          fallback={<Monogram name={card.source} fontSize={56} />}
        />
        {card.kind === "video" && (
          <View className="absolute inset-x-3 bottom-3">
            <VideoBadge />
          </View>
        )}
      </View>
      <View className="items-start gap-1 px-4 pt-3.5">
        {card.kind === "news" && <NewsLabel />}
        <Text variant="cardTitle" numberOfLines={3}>
          {card.title}
        </Text>
      </View>
    </>
  );
}

function CompactContent({ card }: { card: FeedCard }): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View className="flex-row gap-3 px-4 pt-4">
      <View className="flex-1 items-start gap-1">
        {card.kind === "news" && <NewsLabel />}
        {card.kind === "video" && <VideoBadge />}
        <Text variant="answer" numberOfLines={3} className="font-semibold leading-[22px]">
          {card.title}
        </Text>
        {card.summary !== undefined && (
          <Text variant="meta" color="muted" numberOfLines={2}>
            {card.summary}
          </Text>
        )}
      </View>
      {card.imageUrl !== undefined && !isTextLarge && (
        <RemoteImage
          path={card.imageUrl}
          className="h-[88px] w-[88px] rounded-lg"
          fallback={<Monogram name={card.source} fontSize={32} />}
        />
      )}
    </View>
  );
}

interface StoryCardProps {
  card: FeedCard;
  size: "large" | "compact";
  onOpenMenu: (card: FeedCard) => void;
}

export function StoryCard({ card, size, onOpenMenu }: StoryCardProps): ReactElement {
  const { t, i18n } = useTranslation("feed");
  const openLink = useOpenLink();
  const details = [formatAge(card.publishedAt, t, i18n.language), card.interestName];
  return (
    <Card className="p-0">
      <Pressable
        role="link"
        aria-label={[card.title, t(`kind.${card.kind}`), card.source, ...details].join(", ")}
        onPress={() => openLink(card.url)}
        onLongPress={() => onOpenMenu(card)}
        className="active:opacity-70"
      >
        {size === "large" ? <LargeContent card={card} /> : <CompactContent card={card} />}
        <View className="min-h-12 flex-row items-center py-2 pe-12 ps-4">
          <SourceLine source={card.source} iconUrl={card.iconUrl} details={details} />
        </View>
      </Pressable>
      <IconButton
        icon="more-vert"
        label={t("menu.open", { title: card.title })}
        onPress={() => onOpenMenu(card)}
        className="absolute bottom-0.5 end-1"
      />
    </Card>
  );
}
