import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { twMerge } from "tailwind-merge";

import type { InputType } from "@/api/types";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import type { HistoryEntry } from "@/stores/history";
import { useUser } from "@/stores/session";

import { useHistoryDeletion } from "./use-history-deletion";

const DELETE_SWIPE_DISTANCE = 80;

const INPUT_ICONS: Record<InputType, IconName> = {
  text: "search",
  voice: "mic",
  image: "photo-camera",
  video: "videocam",
  hum: "music-note",
};

function renderDeleteAction(): ReactElement {
  return (
    <View className="flex-1 items-end justify-center bg-error px-7">
      <Icon name="delete" color="on-primary" />
    </View>
  );
}

interface HistoryRowProps {
  entry: HistoryEntry;
  time: string;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a day's card. A swipe towards the start deletes it, as does its button. */
export function HistoryRow({ entry, time, isFirst, isLast }: HistoryRowProps): ReactElement {
  const { t, i18n } = useTranslation("account");
  const { openResults } = useAppNavigation();
  const { deleteEntry } = useHistoryDeletion();
  const user = useUser();
  // The release of a swipe must not count as a tap on the row.
  const [isSwiping, setIsSwiping] = useState(false);
  const isRtl = i18n.dir() === "rtl";

  return (
    <View
      className={twMerge(
        "overflow-hidden border-x border-border bg-surface",
        isFirst && "rounded-t-xl border-t",
        isLast && "rounded-b-xl border-b",
      )}
    >
      {!isFirst && <View className="mx-4 h-px bg-border" />}
      <Swipeable
        renderLeftActions={isRtl ? renderDeleteAction : undefined}
        renderRightActions={isRtl ? undefined : renderDeleteAction}
        leftThreshold={DELETE_SWIPE_DISTANCE}
        rightThreshold={DELETE_SWIPE_DISTANCE}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableOpen={() => deleteEntry(entry)}
      >
        <ListRow
          className="bg-surface"
          icon={INPUT_ICONS[entry.inputType]}
          title={entry.query}
          subtitle={user && !entry.userId ? `${time} · ${t("history.deviceOnly")}` : time}
          onPress={() => !isSwiping && openResults({ query: entry.query })}
          trailing={
            <IconButton
              icon="close"
              iconSize={18}
              label={t("history.deleteEntry", { query: entry.query })}
              onPress={() => deleteEntry(entry)}
            />
          }
        />
      </Swipeable>
    </View>
  );
}
