import { z } from "zod";

import type { ResultItem } from "@/api/types";

const linkSchema = z.looseObject({
  id: z.string(),
  title: z.string(),
  url: z.string(),
  snippet: z.string(),
  source: z.string(),
  spamScore: z.number(),
  isVerifiedBusiness: z.boolean(),
}) as z.ZodType<ResultItem>;

const messageSchema = z.object({
  id: z.string(),
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  links: z.array(linkSchema),
  status: z.enum(["pending", "streaming", "done", "failed"]),
  /** Milliseconds on the device's clock. */
  createdAt: z.number(),
  /** An attached photo or a created image. It never leaves the device for storage. */
  imageUri: z.string().optional(),
  imageAspectRatio: z.number().optional(),
  /** Marks both messages of an image creation, which are neither context nor stored on the server. */
  isImageCreation: z.boolean().optional(),
  progress: z
    .object({ elapsedSeconds: z.number(), expectedSeconds: z.number().optional() })
    .optional(),
  /** Why a failed message failed. */
  failure: z.enum(["error", "timeout", "offline", "stopped", "interrupted", "busy"]).optional(),
  kind: z.enum(["quoted", "generated", "solution", "none"]).optional(),
  subject: z.string().optional(),
  relatedQuestions: z.array(z.string()).optional(),
  canContinue: z.boolean().optional(),
  /** The server has confirmed that it stores the message. */
  isStored: z.boolean().optional(),
  /** Written with save history off, so it exists only until the app closes. */
  isTemporary: z.boolean().optional(),
});

export const threadSchema = z.object({
  id: z.string(),
  /** The account that stores the thread. Without one it stays on the device. */
  userId: z.string().optional(),
  /** Empty when no question has text. */
  title: z.string(),
  updatedAt: z.number(),
  /** Empty for another device's thread until it is opened. */
  messages: z.array(messageSchema),
});

export type Message = z.infer<typeof messageSchema>;
export type Thread = z.infer<typeof threadSchema>;

export function isInProgress(message: Message | undefined): boolean {
  return message?.status === "pending" || message?.status === "streaming";
}

/** Returns `thread` with `messages` and the title and time that follow from them. */
export function withMessages(thread: Pick<Thread, "id" | "userId">, messages: Message[]): Thread {
  const firstQuestion = messages.find((message) => message.role === "user" && message.text);
  return {
    id: thread.id,
    userId: thread.userId,
    title: firstQuestion?.text ?? "",
    updatedAt: messages.at(-1)?.createdAt ?? 0,
    messages,
  };
}
