import { t } from "i18next";
import { z, type ZodType } from "zod";

import { ApiError, getProblem } from "@/api/api-error";
import type { SearchApi } from "@/api/search-api";
import { createId } from "@/lib/create-id";
import type { Photos } from "@/platform/photos";

import { isOnline, useConnectivityStore } from "./connectivity";
import { createPersistedStore } from "./persisted-store";
import { getUserId, useSessionStore } from "./session";
import { showToast } from "./toast";

const RETRY_INTERVAL_MS = 15_000;

const operationSchema = z.object({
  id: z.string(),
  type: z.string(),
  payload: z.unknown(),
  /** When present, the operation waits until this user is signed in. */
  userId: z.string().optional(),
});

type Operation = z.infer<typeof operationSchema>;

export const useQueueStore = createPersistedStore({
  name: "queue",
  version: 1,
  schema: z.object({ operations: z.array(operationSchema) }),
  initialState: { operations: [] },
});

interface OperationDefinition<Payload> {
  type: string;
  /** Validates the stored payload. It holds ids and bounds, never query text. */
  schema: ZodType<Payload>;
  /** An "account" operation belongs to the signed-in user, and is skipped for anonymous use. */
  scope: "account" | "device";
  /** Must be idempotent: it runs again after a lost connection, a timeout, a 429 or a 5xx. */
  execute: (api: SearchApi, payload: Payload, photos: Photos) => Promise<unknown>;
}

const executors = new Map<string, OperationDefinition<unknown>["execute"]>();

/**
 * Defines a kind of operation, at module level, and returns the function that appends one to the
 * queue. Operations run in order, at once while online, and survive a restart.
 */
export function defineQueuedOperation<Payload>({
  type,
  schema,
  scope,
  execute,
}: OperationDefinition<Payload>): (payload: Payload) => void {
  executors.set(type, (api, payload, photos) => execute(api, schema.parse(payload), photos));
  return (payload) => {
    const userId = scope === "account" ? getUserId() : undefined;
    if (scope === "account" && !userId) return;
    const operation = { id: createId(), type, payload, userId };
    useQueueStore.setState(({ operations }) => ({ operations: [...operations, operation] }));
  };
}

export function removeOperations(shouldRemove: (operation: Operation) => boolean): void {
  useQueueStore.setState(({ operations }) => ({
    operations: operations.filter((operation) => !shouldRemove(operation)),
  }));
}

export function findNextOperation(): Operation | undefined {
  const { operations } = useQueueStore.getState();
  return operations.find(({ userId }) => userId === undefined || userId === getUserId());
}

function isTransient(error: unknown): boolean {
  const status = getProblem(error)?.status;
  if (status === undefined) return error instanceof ApiError;
  return status === 401 || status === 429 || status >= 500;
}

/** Replays the queue whenever it can, until the returned function is called. */
export function startQueueReplay(api: SearchApi, photos: Photos): () => void {
  let isReplaying = false;
  let isStopped = false;
  let delayedOperationId: string | undefined;

  /** Returns whether the replay can continue with the next operation. */
  async function runOperation({ id, type, payload }: Operation): Promise<boolean> {
    const userId = getUserId();
    try {
      await executors.get(type)?.(api, payload, photos);
    } catch (error) {
      if (userId !== getUserId()) return true;
      if (isTransient(error)) {
        if (isOnline() && id !== delayedOperationId) {
          delayedOperationId = id;
          showToast({ message: t("errors.syncDelayed"), icon: "sync-problem" });
        }
        return false;
      }
      showToast({ message: t("errors.syncRejected"), icon: "sync-problem" });
    }
    removeOperations((operation) => operation.id === id);
    return true;
  }

  async function replayOperations(): Promise<void> {
    if (isReplaying) return;
    isReplaying = true;
    let operation = findNextOperation();
    while (operation && !isStopped && isOnline() && (await runOperation(operation))) {
      operation = findNextOperation();
    }
    isReplaying = false;
  }

  const timer = setInterval(replayOperations, RETRY_INTERVAL_MS);
  const unsubscribers = [useQueueStore, useConnectivityStore, useSessionStore].map((store) =>
    store.subscribe(replayOperations),
  );
  void replayOperations();

  return () => {
    isStopped = true;
    clearInterval(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
