import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ResultItem } from "@/api/types";
import { SiteIcon } from "@/components/ui/monogram";
import { Text } from "@/components/ui/text";
import { useOpenLink } from "@/hooks/use-open-link";

interface LinkChipsProps {
  links: ResultItem[];
  /** The 1-based numbers that the answer cites. Other links have no number. */
  citedNumbers: Set<number>;
}

export function LinkChips({ links, citedNumbers }: LinkChipsProps): ReactElement {
  const { t } = useTranslation("aiMode");
  const openLink = useOpenLink();
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {links.map((link, index) => {
        const isCited = citedNumbers.has(index + 1);
        const isSiteRepeated = links.some(
          (other) => other !== link && other.source === link.source,
        );
        return (
          <Pressable
            key={index}
            role="link"
            aria-label={t("answer.openLink", { title: link.title, source: link.source })}
            onPress={() => openLink(link.url)}
            className="max-w-full py-1 active:opacity-70"
          >
            <View className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-border bg-background py-1 pe-3 ps-2.5">
              <SiteIcon name={link.source} iconUrl={link.iconUrl} />
              {isCited && (
                <Text variant="label" color="primary">
                  {index + 1}
                </Text>
              )}
              <Text variant="label" numberOfLines={1} className="shrink">
                {isSiteRepeated || citedNumbers.size === 0 ? link.title : link.source}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
