import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Screen } from "@/components/ui/screen";
import { createId } from "@/lib/create-id";
import type { ScreenProps, TabParamList } from "@/navigation/routes";
import { useServices } from "@/platform/services";
import { sendQuestion, stopAnswer, type Question } from "@/stores/answers";
import { useIsOnline } from "@/stores/connectivity";
import { useSettingsStore } from "@/stores/settings";
import { seedThread } from "@/stores/threads";

import { EmptyThread } from "./empty-thread";
import { MessageInput } from "./message-input";
import { ThreadHeader } from "./thread-header";
import { useThreadSummary } from "./thread-selectors";
import { ThreadView } from "./thread-view";

/** The route's params hold the open thread and the attached photo. */
export function AiModeScreen({ route }: ScreenProps<"AiMode">): ReactElement {
  const { t } = useTranslation("aiMode");
  const navigation = useNavigation<NavigationProp<TabParamList, "AiMode">>();
  const services = useServices();
  const { threadId, photoUri, seed, prompt } = route.params ?? {};
  const thread = useThreadSummary(threadId);
  const isOnline = useIsOnline();
  const savesHistory = useSettingsStore((settings) => settings.saveHistory);
  const isTemporary = !savesHistory || thread?.isTemporary;

  // A seed or a prompt starts one thread, whose id then replaces it.
  useEffect(() => {
    if (seed) {
      navigation.replaceParams({ threadId: seedThread(seed.query, seed.overview) });
    } else if (prompt) {
      const newThreadId = createId();
      void sendQuestion(services, newThreadId, { text: prompt, imageUri: photoUri });
      navigation.replaceParams({ threadId: newThreadId });
    }
  }, [navigation, services, seed, prompt, photoUri]);

  function submitQuestion(question: Question): void {
    const targetId = thread?.id ?? createId();
    Keyboard.dismiss();
    void sendQuestion(services, targetId, question);
    navigation.replaceParams({
      threadId: targetId,
      photoUri: question.imageUri ? undefined : photoUri,
    });
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <ThreadHeader
          thread={thread}
          onOpenThread={(id) => navigation.setParams({ threadId: id })}
        />
        {!isOnline && <Banner icon="cloud-off" message={t("offline")} className="mx-5 mb-1" />}
        {isTemporary && (
          <Badge
            color="secondary"
            icon="history-toggle-off"
            label={t("temporary")}
            className="mx-5 mb-1 self-center"
          />
        )}
        <View className="flex-1">
          {thread ? (
            <ThreadView
              key={thread.id}
              thread={thread}
              onSend={(text) => submitQuestion({ text })}
            />
          ) : (
            !seed &&
            !prompt && (
              <EmptyThread
                hasPhoto={photoUri !== undefined}
                onSend={(text) => submitQuestion({ text })}
              />
            )
          )}
        </View>
        {(!thread || thread.isLoaded) && (
          <MessageInput
            isFollowUp={thread !== undefined}
            isAnswering={thread?.isAnswering ?? false}
            photoUri={photoUri}
            onChangePhoto={(uri) => navigation.setParams({ photoUri: uri })}
            onSend={submitQuestion}
            onStop={() => thread && stopAnswer(thread.id)}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
