import type { AnswerRequest } from "@/api/ai-mode-api";
import type { ResultItem } from "@/api/types";
import { filterAnswer } from "@/lib/answer-text";
import type { Services } from "@/platform/services";

import { getRequestLocale } from "./settings";
import type { Message } from "./thread-model";
import { convertServerMessage } from "./thread-sync";
import { getThread } from "./threads";

const MAX_CONTEXT_MESSAGES = 20;

export type AnswerServices = Pick<Services, "api" | "photos">;

/** One attempt to fill the assistant message `answer`. */
export interface Attempt {
  threadId: string;
  answer: Message;
  /** The messages that precede `answer`. To regenerate, they end with its earlier version. */
  history: Message[];
  action: NonNullable<AnswerRequest["action"]>;
  isBrief?: boolean;
  signal: AbortSignal;
  onUpdate: (fields: Partial<Message>) => void;
}

export function selectContext(history: Message[]): Message[] {
  return history
    .filter((message) => message.status === "done" && !message.isImageCreation)
    .slice(-MAX_CONTEXT_MESSAGES);
}

/** Only the newest photo is sent. The system may have cleared an earlier turn's from its cache. */
async function readNewestPhoto(
  { photos }: AnswerServices,
  context: Message[],
): Promise<Record<string, string>> {
  const owner = context.findLast((message) => message.imageUri);
  if (!owner?.imageUri) return {};
  try {
    return { [owner.id]: await photos.readBase64(owner.imageUri) };
  } catch (error) {
    if (owner === context.at(-1)) throw error;
    return {};
  }
}

export async function requestAnswer(
  services: AnswerServices,
  { threadId, answer, history, action, isBrief, signal, onUpdate }: Attempt,
): Promise<Partial<Message>> {
  const context = selectContext(history);
  const photoByMessageId = await readNewestPhoto(services, context);
  const deviceOnly = answer.isTemporary || !getThread(threadId)?.userId;
  const messages = context.map(({ id, role, text, subject, links, ...message }) => {
    const isContextOnly = deviceOnly || message.isStored || message.isTemporary;
    const storageFields = isContextOnly ? { isStored: true } : { links };
    return { id, role, text, subject, imageBase64: photoByMessageId[id], ...storageFields };
  });

  const received = { text: "", links: [] as ResultItem[] };
  const final = await services.api.streamAnswer(
    threadId,
    { ...getRequestLocale(), messages, action, answerId: answer.id, isBrief, deviceOnly },
    {
      onLinks(links) {
        received.links = links;
        onUpdate(filterAnswer(received));
      },
      onText(text) {
        received.text += text;
        onUpdate({ ...filterAnswer(received), status: "streaming" });
      },
    },
    signal,
  );
  return { ...convertServerMessage(final), id: answer.id, createdAt: answer.createdAt };
}

export async function requestImage(
  { api, photos }: AnswerServices,
  { history, signal, onUpdate }: Attempt,
): Promise<Partial<Message>> {
  const { text: prompt = "", imageUri } = history.at(-1) ?? {};
  const { imageBase64, mediaType } = await api.generateImage(
    { ...getRequestLocale(), prompt, imageBase64: imageUri && (await photos.readBase64(imageUri)) },
    (progress) => onUpdate({ progress, status: "streaming" }),
    signal,
  );
  const image = await photos.preparePhoto(`data:${mediaType};base64,${imageBase64}`);
  return { imageUri: image.uri, imageAspectRatio: image.width / image.height };
}
