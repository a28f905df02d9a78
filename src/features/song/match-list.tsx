import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { SongMatch } from "@/api/song-api";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { SlideIn } from "@/components/ui/slide-in";
import { Text } from "@/components/ui/text";
import { useWindowClass } from "@/hooks/use-window-class";
import { formatConfidence } from "@/lib/format-confidence";
import { useAppNavigation } from "@/navigation/use-app-navigation";

import { SongCover } from "./song-cover";
import { SongLayout } from "./song-layout";

interface MatchProps {
  match: SongMatch;
  onPress: () => void;
}

function BestMatchCard({ match, onPress }: MatchProps): ReactElement {
  const { t, i18n } = useTranslation("song");
  const percent = formatConfidence(match.confidence, i18n.language);
  const coverSize = useWindowClass().isShort ? "h-24 w-24" : "h-40 w-40";
  return (
    <Card className="gap-4 rounded-2xl p-5">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        className="items-center gap-1 active:opacity-70"
      >
        <SongCover song={match} className={`mb-2 rounded-2xl ${coverSize}`} />
        <Badge label={t("percentMatch", { percent })} className="mb-1 self-center" />
        <Text
          role="heading"
          aria-live="polite"
          variant="headline"
          maxFontSizeMultiplier={1.5}
          className="self-stretch text-center"
        >
          {match.title}
        </Text>
        {match.artist !== "" && (
          <Text color="muted" className="text-center">
            {match.artist}
          </Text>
        )}
      </Pressable>
      <Button icon="search" label={t("searchSong")} onPress={onPress} />
    </Card>
  );
}

function MatchRow({ match, onPress }: MatchProps): ReactElement {
  const { t, i18n } = useTranslation("song");
  const percent = formatConfidence(match.confidence, i18n.language);
  const description = [match.title, match.artist, t("percentMatch", { percent })];
  return (
    <Pressable
      role="button"
      aria-label={description.filter(Boolean).join(", ")}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2 active:opacity-70"
    >
      <SongCover song={match} className="h-14 w-14 rounded-xl" />
      <View className="flex-1 items-start">
        <Text variant="cardTitle" numberOfLines={2}>
          {match.title}
        </Text>
        {match.artist !== "" && (
          <Text variant="meta" color="muted" numberOfLines={1}>
            {match.artist}
          </Text>
        )}
      </View>
      <Badge label={percent} className="self-center" />
    </Pressable>
  );
}

interface MatchListProps {
  best: SongMatch;
  others: SongMatch[];
  onTryAgain: () => void;
}

export function MatchList({ best, others, onTryAgain }: MatchListProps): ReactElement {
  const { t } = useTranslation("song");
  const { openResults } = useAppNavigation();
  return (
    <SongLayout
      footer={
        <Button variant="outline" icon="refresh" label={t("tryAgain")} onPress={onTryAgain} />
      }
    >
      <SlideIn>
        <BestMatchCard match={best} onPress={() => openResults({ query: best.title })} />
        {others.length > 0 && (
          <Text role="heading" variant="overline" color="muted" className="mb-2 mt-6 self-start">
            {t("otherMatches")}
          </Text>
        )}
        {others.map((match) => (
          <MatchRow
            key={match.id}
            match={match}
            onPress={() => openResults({ query: match.title })}
          />
        ))}
      </SlideIn>
    </SongLayout>
  );
}
