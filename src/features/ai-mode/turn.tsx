import type { ReactElement } from "react";
import { View } from "react-native";

import type { Message } from "@/stores/thread-model";

import { AnswerActions } from "./answer-actions";
import { AnswerBubble } from "./answer-bubble";
import { FailedAnswer } from "./failed-answer";
import { ImageAnswer } from "./image-answer";
import { PromptList } from "./prompt-list";
import { QuestionBubble } from "./question-bubble";

/** Splits messages into turns: a question with its answer and the continuations of that answer. */
export function groupTurns(messages: Message[]): Message[][] {
  const turns: Message[][] = [];
  for (const message of messages) {
    if (message.role === "user" || turns.length === 0) turns.push([]);
    turns.at(-1)?.push(message);
  }
  return turns;
}

interface MessageViewProps {
  threadId: string;
  message: Message;
  isLast: boolean;
  onSend: (text: string) => void;
}

function MessageView({ threadId, message, isLast, onSend }: MessageViewProps): ReactElement {
  if (message.role === "user") return <QuestionBubble message={message} />;
  if (message.status === "failed") {
    return <FailedAnswer threadId={threadId} failure={message.failure} />;
  }
  if (message.isImageCreation) return <ImageAnswer message={message} />;
  const isDone = message.status === "done";
  return (
    <View className="gap-1">
      <AnswerBubble message={message} />
      {isDone && <AnswerActions threadId={threadId} answer={message} isLast={isLast} />}
      {isDone && isLast && message.relatedQuestions && (
        <PromptList
          prompts={message.relatedQuestions}
          icon="subdirectory-arrow-right"
          onSend={onSend}
        />
      )}
    </View>
  );
}

interface TurnProps extends Omit<MessageViewProps, "message"> {
  messages: Message[];
}

export function Turn({ threadId, messages, isLast, onSend }: TurnProps): ReactElement {
  // A question has no answer when the device that asked it was cut off.
  const isUnanswered = isLast && messages.at(-1)?.role === "user";
  return (
    <View className="gap-3 px-5 pt-3">
      {messages.map((message, index) => (
        <MessageView
          key={message.id}
          threadId={threadId}
          message={message}
          isLast={isLast && index === messages.length - 1}
          onSend={onSend}
        />
      ))}
      {isUnanswered && <FailedAnswer threadId={threadId} failure="interrupted" />}
    </View>
  );
}
