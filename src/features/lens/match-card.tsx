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

import { formatPrice } from "./format-price";

const AVAILABILITY_COLORS = {
  in_stock: "success",
  preorder: "warning",
  out_of_stock: "muted",
} as const;

/** One cell of the grid of visual matches or products. */
export function MatchCard({ match }: { match: ResultItem }): ReactElement {
  const { t, i18n } = useTranslation("lens");
  const openLink = useOpenLink();
  const { offer, title, source } = match;
  const price = offer && formatPrice(offer, i18n.language);
  const availability = offer?.availability && t(`availability.${offer.availability}`);

  return (
    <Pressable
      role="link"
      aria-label={[title, price, source, availability].filter(Boolean).join(", ")}
      onPress={() => openLink(match.url)}
      className="flex-1 gap-1.5 active:opacity-70"
    >
      <View>
        <RemoteImage
          path={match.imageUrl}
          className="aspect-square rounded-2xl"
          fallback={<Monogram name={title} fontSize={40} />}
        />
        {price !== undefined && (
          <Badge color="foreground" label={price} className="absolute start-2 top-2" />
        )}
        {offer?.isBarcodeMatch && (
          <Badge
            icon="check"
            label={t("barcodeMatch")}
            className="absolute bottom-2 start-2 me-2"
          />
        )}
      </View>
      <Text numberOfLines={2} className="self-start text-[14px] font-semibold leading-[19px]">
        {title}
      </Text>
      <SourceLine source={source} iconUrl={match.iconUrl} />
      {offer?.availability && (
        <Text
          variant="caption"
          color={AVAILABILITY_COLORS[offer.availability]}
          className="-mt-0.5 self-start font-semibold"
        >
          {availability}
        </Text>
      )}
    </Pressable>
  );
}
