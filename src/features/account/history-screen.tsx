import { useNavigation } from "@react-navigation/native";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SectionTitle } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { StateView } from "@/components/ui/state-view";
import { useAccountSync } from "@/hooks/use-account-sync";
import { foldText } from "@/lib/text";
import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import { MAX_ENTRY_COUNT, useHistoryStore } from "@/stores/history";
import { useSettingsStore } from "@/stores/settings";

import { groupByDay } from "./group-by-day";
import { HistoryRow } from "./history-row";
import { HistoryToolbar } from "./history-toolbar";

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 20, paddingBottom: 24 };

function DayTitle({ dayStart }: { dayStart: number }): ReactElement {
  const { t, i18n } = useTranslation("account");

  function formatDay(): string {
    if (isToday(dayStart)) return t("history.today");
    if (isYesterday(dayStart)) return t("history.yesterday");
    const year = isThisYear(dayStart) ? undefined : "numeric";
    const options = { weekday: "long", day: "numeric", month: "long", year } as const;
    return new Date(dayStart).toLocaleDateString(i18n.language, options);
  }

  return (
    <View className="pb-2 pt-6">
      <SectionTitle title={formatDay()} />
    </View>
  );
}

function EmptyHistory({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  if (isLoading) {
    return (
      <SkeletonGroup className="gap-3 pt-2">
        <Skeleton className="mb-3 h-12" />
        <Skeleton className="h-3 w-16" />
        <Skeleton className="h-44 rounded-xl" />
      </SkeletonGroup>
    );
  }
  return (
    <View className="flex-1 justify-center px-3 pb-14">
      <StateView
        inline
        icon="history"
        title={t("history.empty")}
        message={t("history.emptyMessage")}
        action={{ label: t("history.startSearch"), onPress: () => navigation.navigate("Search") }}
      />
    </View>
  );
}

export function HistoryScreen(): ReactElement {
  const { t, i18n } = useTranslation(["account", "common"]);
  const { locale } = useServices();
  const isOnline = useIsOnline();
  const sync = useAccountSync(MAX_ENTRY_COUNT);
  const entries = useHistoryStore((state) => state.entries);
  const saveHistory = useSettingsStore((settings) => settings.saveHistory);
  const [filter, setFilter] = useState("");

  const foldedFilter = foldText(filter);
  const sections = groupByDay(
    entries.filter(({ query }) => foldText(query).includes(foldedFilter)),
  );
  const timeFormat = new Intl.DateTimeFormat(i18n.language, {
    hour: "numeric",
    minute: "2-digit",
    hourCycle: locale.uses24HourClock() ? "h23" : "h12",
  });

  const header = (
    <View className="gap-3">
      {!isOnline && <Banner icon="cloud-off" message={t("history.offline")} />}
      {!saveHistory && <Banner icon="history-toggle-off" message={t("history.paused")} />}
      {isOnline && sync.isError && (
        <Button
          variant="tonal"
          icon="refresh"
          label={t("history.syncFailed")}
          onPress={sync.refetch}
        />
      )}
      {entries.length > 0 && <HistoryToolbar filter={filter} onChangeFilter={setFilter} />}
    </View>
  );

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={t("history.title")} />
      <SectionList
        sections={sections}
        keyExtractor={(entry) => entry.id}
        renderSectionHeader={({ section }) => <DayTitle dayStart={section.dayStart} />}
        renderItem={({ item, index, section }) => (
          <HistoryRow
            entry={item}
            time={timeFormat.format(item.createdAt)}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={header}
        ListEmptyComponent={
          entries.length > 0 ? (
            <StateView inline icon="search-off" title={t("common:noMatches")} />
          ) : (
            <EmptyHistory isLoading={sync.isLoading} />
          )
        }
      />
    </Screen>
  );
}
