import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui/text";
import type { Message } from "@/stores/thread-model";

import { convertToCaption } from "./spoken-text";

/** The most of the window's height that the transcript covers. */
const MAX_HEIGHT_FRACTION = 0.24;

interface TranscriptProps {
  messages: Message[];
  hasCamera: boolean;
}

/** Everything said so far. Each new question scrolls to the top, and earlier turns stay above it. */
export function Transcript({ messages, hasCamera }: TranscriptProps): ReactElement {
  const { t } = useTranslation("voice");
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const lastQuestionOffset = useRef(0);
  const lastQuestion = messages.findLast((message) => message.role === "user");

  if (!lastQuestion) {
    return (
      <Text className="text-center text-[18px] leading-[27px]">
        {t(hasCamera ? "live.promptWithCamera" : "live.prompt")}
      </Text>
    );
  }

  function scrollToLastQuestion(): void {
    scrollRef.current?.scrollTo({ y: lastQuestionOffset.current });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      onContentSizeChange={scrollToLastQuestion}
      className="grow-0"
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
    >
      {messages.map((message, index) =>
        message.role === "user" ? (
          <View
            key={message.id}
            className={index > 0 ? "mt-4" : undefined}
            onLayout={({ nativeEvent }) => {
              if (message.id !== lastQuestion.id) return;
              lastQuestionOffset.current = nativeEvent.layout.y;
              scrollToLastQuestion();
            }}
          >
            <Text color="muted">{message.text}</Text>
          </View>
        ) : (
          message.text !== "" && (
            <Text key={message.id} className="mt-1 text-[18px] leading-[27px]">
              {convertToCaption(message.text)}
            </Text>
          )
        ),
      )}
    </ScrollView>
  );
}
