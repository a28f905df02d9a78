import type { ReactElement } from "react";
import { View } from "react-native";

import type { Message } from "@/stores/thread-model";

import { AnswerActions } from "./answer-actions";
import { AnswerBubble } from "./answer-bubble";
import { ExamplePrompts } from "./example-prompts";
import { FailedAnswer } from "./failed-answer";
import { ImageAnswer } from "./image-answer";
import { PromptList } from "./prompt-list";
import { QuestionBubble } from "./question-bubble";
import { useMessage, useMessageIds } from "./thread-selectors";

interface RowProps {
  threadId: string;
  /** Whether it ends the thread. */
  isLast: boolean;
  onSend: (text: string) => void;
}

function NextQuestions({
  answer: { kind, relatedQuestions = [] },
  onSend,
}: Pick<RowProps, "onSend"> & { answer: Message }): ReactElement {
  if (kind === "none" && relatedQuestions.length === 0) return <ExamplePrompts onSend={onSend} />;
  return <PromptList prompts={relatedQuestions} icon="subdirectory-arrow-right" onSend={onSend} />;
}

function MessageRow({
  threadId,
  messageId,
  isLast,
  onSend,
}: RowProps & { messageId: string }): ReactElement | null {
  const message = useMessage(threadId, messageId);
  if (!message) return null;
  if (message.role === "user") {
    return (
      <>
        <QuestionBubble message={message} />
        {/* A question has no answer when the device that asked it lost its connection. */}
        {isLast && <FailedAnswer threadId={threadId} failure="interrupted" />}
      </>
    );
  }
  if (message.status === "failed") {
    return <FailedAnswer threadId={threadId} failure={message.failure} />;
  }
  if (message.isImageCreation) return <ImageAnswer message={message} />;
  const isDone = message.status === "done";
  return (
    <View className="gap-1">
      <AnswerBubble message={message} />
      {isDone && <AnswerActions threadId={threadId} answer={message} isLast={isLast} />}
      {isDone && isLast && <NextQuestions answer={message} onSend={onSend} />}
    </View>
  );
}

export function Turn({
  threadId,
  turnId,
  isLast,
  onSend,
}: RowProps & { turnId: string }): ReactElement {
  const messageIds = useMessageIds(threadId, turnId);
  return (
    <View className="gap-3 px-5 pt-3">
      {messageIds.map((messageId) => (
        <MessageRow
          key={messageId}
          threadId={threadId}
          messageId={messageId}
          isLast={isLast && messageId === messageIds.at(-1)}
          onSend={onSend}
        />
      ))}
    </View>
  );
}
