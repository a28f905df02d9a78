import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ResultItem } from "@/api/types";
import { useOpenLink } from "@/hooks/use-open-link";
import { useTextActions } from "@/hooks/use-text-actions";
import { isolateLeftToRight } from "@/lib/text";
import { useServices } from "@/platform/services";

import { SourceLine } from "./source-line";
import { Badge } from "./ui/badge";
import { Card } from "./ui/card";
import { Chip } from "./ui/chip";
import { Icon } from "./ui/icon";
import { Text } from "./ui/text";

/** A verified listing's number, or the "unverified contact" label in its place. */
export function BusinessContact({ item }: { item: ResultItem }): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useServices();
  const { copyText } = useTextActions();
  const { phone, isVerifiedBusiness, business } = item;

  if (!isVerifiedBusiness) {
    return phone || business?.hasPhone ? (
      <Badge color="warning" icon="phone-disabled" label={t("results.unverifiedContact")} />
    ) : null;
  }
  // A device that cannot place calls gets the number on its clipboard.
  const callNumber = (number: string): void => {
    links.openUrl(`tel:${number.replace(/[^\d+]/g, "")}`).catch(() => copyText(number));
  };
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {phone !== undefined && (
        <Chip
          icon="call"
          label={isolateLeftToRight(phone)}
          accessibilityLabel={t("results.call", { phone })}
          onPress={() => callNumber(phone)}
        />
      )}
      <Badge
        color="success"
        icon="verified"
        label={t("results.verified")}
        className="self-center"
      />
    </View>
  );
}

export function BusinessCard({ item }: { item: ResultItem }): ReactElement {
  const openLink = useOpenLink();
  const { business } = item;
  return (
    <Card className="gap-2">
      <Pressable role="link" onPress={() => openLink(item.url)} className="gap-2 active:opacity-70">
        <SourceLine
          source={business?.name ?? item.source}
          iconUrl={item.iconUrl}
          details={[business?.category]}
        />
        <Text variant="cardTitle" numberOfLines={3}>
          {item.title}
        </Text>
        {business?.address !== undefined && (
          <View className="flex-row gap-1">
            <Icon name="place" size={17} />
            <Text variant="meta" color="muted" className="shrink">
              {business.address}
            </Text>
          </View>
        )}
      </Pressable>
      <BusinessContact item={item} />
    </Card>
  );
}
