import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FeedCard } from "@/api/feed-api";
import { SourceLine } from "@/components/source-line";
import { Button } from "@/components/ui/button";
import { ListRow, ListSection } from "@/components/ui/list";
import { Monogram } from "@/components/ui/monogram";
import { RemoteImage } from "@/components/ui/remote-image";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTextActions } from "@/hooks/use-text-actions";
import { useServices } from "@/platform/services";
import { useUser } from "@/stores/session";
import { showToast } from "@/stores/toast";

import { dismissCard, restoreCard } from "./feed-store";
import { formatAge } from "./format-age";
import { useInterests } from "./use-interests";

interface CardMenuProps {
  card: FeedCard;
  onClose: () => void;
}

function Explanation({ card, onClose }: CardMenuProps): ReactElement {
  const { t, i18n } = useTranslation("feed");
  const navigation = useNavigation();
  const isSignedIn = useUser() !== undefined;
  const interest = useInterests().interests?.find(({ id }) => id === card.interestId);
  function openSettings(): void {
    onClose();
    navigation.navigate("FeedSettings");
  }
  return (
    <>
      <Text variant="answer">
        {t(isSignedIn ? "why.followed" : "why.latest", { interest: card.interestName })}
      </Text>
      <ListSection>
        <ListRow icon="rss-feed" title={t("why.source")} value={card.source} />
        <ListRow
          icon="schedule"
          title={t("why.age")}
          value={formatAge(card.publishedAt, t, i18n.language)}
        />
        {interest?.followed && (
          <ListRow
            icon="tune"
            title={t("why.level")}
            value={t("percent", { weight: interest.weight })}
          />
        )}
      </ListSection>
      <Button variant="tonal" label={t("manageInterests")} onPress={openSettings} />
    </>
  );
}

export function CardMenu({ card, onClose }: CardMenuProps): ReactElement {
  const { t } = useTranslation(["feed", "common"]);
  const { haptics } = useServices();
  const { shareText, copyText } = useTextActions();
  const isSignedIn = useUser() !== undefined;
  const [isExplaining, setIsExplaining] = useState(false);

  function dismissWithUndo(): void {
    onClose();
    haptics.playImpact();
    dismissCard(card);
    showToast({
      message: isSignedIn ? t("dismissed", { interest: card.interestName }) : t("hidden"),
      action: { label: t("common:actions.undo"), onPress: () => restoreCard(card) },
    });
  }

  if (isExplaining) {
    return (
      <Sheet visible onClose={onClose} title={t("menu.why")}>
        <Explanation card={card} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet visible hideTitle onClose={onClose} title={card.title}>
      <View className="flex-row items-center gap-3">
        {card.imageUrl !== undefined && (
          <RemoteImage
            path={card.imageUrl}
            className="h-16 w-16 rounded-lg"
            fallback={<Monogram name={card.source} fontSize={24} />}
          />
        )}
        <View className="flex-1 items-start gap-1">
          <Text variant="button" numberOfLines={2}>
            {card.title}
          </Text>
          <SourceLine source={card.source} iconUrl={card.iconUrl} />
        </View>
      </View>
      <ListSection>
        <ListRow
          icon="ios-share"
          title={t("common:actions.share")}
          onPress={() => shareText(`${card.title}\n${card.url}`)}
        />
        <ListRow icon="link" title={t("menu.copyLink")} onPress={() => copyText(card.url)} />
        <ListRow icon="visibility-off" title={t("menu.dismiss")} onPress={dismissWithUndo} />
        <ListRow
          icon="info-outline"
          title={t("menu.why")}
          trailingIcon="chevron-right"
          onPress={() => setIsExplaining(true)}
        />
      </ListSection>
    </Sheet>
  );
}
