import { t } from "i18next";
import type { ZodType } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { persist, type PersistStorage } from "zustand/middleware";

import type { Services } from "@/platform/services";

import { showToast } from "./toast";

type Storages = Pick<Services, "storage" | "secureStorage">;

interface PersistedStoreOptions<State> {
  name: string;
  /** A stored value of another version is replaced by `initialState`. */
  version: number;
  /** Validates the stored value, and can transform it. */
  schema: ZodType<State>;
  initialState: State;
  storageName?: keyof Storages;
}

let storages: Storages | undefined;
const hydrators: (() => Promise<void> | void)[] = [];

/** For a store that needs more than one key. A failed write shows a toast. */
export function createJsonStorage<State>(storageName: keyof Storages): PersistStorage<State> {
  return {
    async getItem(key) {
      try {
        return JSON.parse((await storages?.[storageName].getItem(key)) ?? "null");
      } catch {
        return null;
      }
    },
    async setItem(key, value) {
      try {
        await storages?.[storageName].setItem(key, JSON.stringify(value));
      } catch {
        showToast({ message: t("errors.storage"), icon: "error-outline" });
      }
    },
    removeItem: (key) => storages?.[storageName].removeItem(key),
  };
}

/**
 * Creates a store of plain data that is saved under its own key after every change. A corrupt
 * value resets this store to `initialState` and affects no other.
 */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
  storageName = "storage",
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `querent.${name}`,
      version,
      storage: createJsonStorage<State>(storageName),
      skipHydration: true,
      migrate: () => initialState,
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );
  hydrators.push(store.persist.rehydrate);
  return store;
}

/** Runs `hydrate` at launch, before the first screen renders. */
export function registerHydrator(hydrate: () => Promise<void>): void {
  hydrators.push(hydrate);
}

/** Replaces the state of every persisted store with its stored value. */
export async function hydrateStores(deviceStorages: Storages): Promise<void> {
  storages = deviceStorages;
  await Promise.all(hydrators.map((hydrate) => hydrate()));
}
