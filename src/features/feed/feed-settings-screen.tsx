import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import type { Interest } from "@/api/feed-api";
import { ErrorView } from "@/components/error-view";
import { FilterField, NoMatches } from "@/components/ui/filter-field";
import { Monogram } from "@/components/ui/monogram";
import { RemoteImage } from "@/components/ui/remote-image";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { StateView } from "@/components/ui/state-view";
import { Switch } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { useSignIn } from "@/hooks/use-sign-in";
import { foldText } from "@/lib/text";
import { setInterestFollowed } from "@/stores/interests";
import { useUser } from "@/stores/session";

import { useInterests } from "./use-interests";

const SKELETON_ROW_COUNT = 6;

function InterestRow({ interest }: { interest: Interest }): ReactElement {
  const { t } = useTranslation("feed");
  const status = interest.weight < 1 ? "settings.reduced" : "settings.following";
  return (
    <View className="flex-row items-center gap-3 py-2 pe-3 ps-5">
      <RemoteImage
        path={interest.imageUrl}
        className="h-14 w-14 rounded-xl"
        fallback={<Monogram name={interest.name} fontSize={22} />}
      />
      <View className="flex-1 items-start">
        <Text variant="answer" numberOfLines={2} className="font-semibold">
          {interest.name}
        </Text>
        {interest.followed && (
          <Text variant="meta" color="muted">
            {t(status, { level: t("percent", { weight: interest.weight }) })}
          </Text>
        )}
      </View>
      <Switch
        label={t("settings.follow", { interest: interest.name })}
        value={interest.followed}
        onChange={(followed) => setInterestFollowed(interest.id, followed)}
      />
    </View>
  );
}

function InterestsSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4 px-5">
      <Skeleton className="h-12" />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-14 w-14 rounded-xl" />
          <Skeleton className="h-4 w-1/3" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

function InterestList(): ReactElement {
  const { t } = useTranslation("feed");
  const { interests, error, retry } = useInterests();
  const [filter, setFilter] = useState("");
  if (!interests) {
    return error ? <ErrorView error={error} onRetry={retry} /> : <InterestsSkeleton />;
  }
  if (interests.length === 0) {
    return (
      <StateView
        icon="newspaper"
        title={t("empty.title")}
        message={t("empty.message")}
        action={{ label: t("empty.action"), icon: "refresh", variant: "tonal", onPress: retry }}
      />
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="px-5 pb-2">
        <FilterField label={t("settings.filter")} value={filter} onChange={setFilter} />
      </View>
      <FlatList
        data={interests.filter(({ name }) => foldText(name).includes(foldText(filter)))}
        keyExtractor={(interest) => interest.id}
        renderItem={({ item }) => <InterestRow interest={item} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <Text variant="meta" color="muted" className="self-start px-5 py-2">
            {t("settings.message")}
          </Text>
        }
        ListEmptyComponent={<NoMatches />}
      />
    </KeyboardAvoidingView>
  );
}

function SignInPrompt(): ReactElement {
  const { t } = useTranslation(["feed", "common"]);
  const { isConfigured, isPending, startSignIn } = useSignIn();
  const action = { label: t("common:actions.signIn"), loading: isPending, onPress: startSignIn };
  return (
    <StateView
      icon="interests"
      title={t("invitation.title")}
      message={isConfigured ? t("invitation.message") : t("common:signIn.unavailable")}
      action={isConfigured ? action : undefined}
    />
  );
}

export function FeedSettingsScreen(): ReactElement {
  const { t } = useTranslation("feed");
  const isSignedIn = useUser() !== undefined;
  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={t("settings.title")} />
      {isSignedIn ? <InterestList /> : <SignInPrompt />}
    </Screen>
  );
}
