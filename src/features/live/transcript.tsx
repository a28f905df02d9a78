import { useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui/text";
import type { Message } from "@/stores/thread-model";

import { convertToCaption } from "./spoken-text";

/** The most of the window's height that the transcript covers, at the default font scale. */
const MAX_HEIGHT_FRACTION = 0.24;

interface TranscriptProps {
  messages: Message[];
  /** Follows the last message, across the panel's padding. */
  footer?: ReactNode;
}

/** Everything said so far. Each new question scrolls to the top, and earlier turns stay above it. */
export function Transcript({ messages, footer }: TranscriptProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const lastQuestionOffset = useRef(0);
  const lastQuestion = messages.findLast((message) => message.role === "user");

  function scrollToLastQuestion(): void {
    scrollRef.current?.scrollTo({ y: lastQuestionOffset.current });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      onContentSizeChange={scrollToLastQuestion}
      onLayout={scrollToLastQuestion}
      className="-mx-5 grow-0"
      contentContainerClassName="px-5"
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION * fontScale }}
    >
      {messages.map((message, index) =>
        message.role === "user" ? (
          <View
            key={message.id}
            className={index > 0 ? "mt-4" : undefined}
            onLayout={({ nativeEvent }) => {
              if (message.id !== lastQuestion?.id) return;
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
      <View className="-mx-5">{footer}</View>
    </ScrollView>
  );
}
