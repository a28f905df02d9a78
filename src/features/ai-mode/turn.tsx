import type { ReactElement } from "react";
import { View } from "react-native";

import { AnswerActions } from "./answer-actions";
import { AnswerBubble } from "./answer-bubble";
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
