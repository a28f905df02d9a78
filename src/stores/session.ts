import { z } from "zod";

import { createPersistedStore } from "./persisted-store";

const sessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), displayName: z.string(), email: z.string() }),
});

export type Session = z.infer<typeof sessionSchema>;

export const useSessionStore = createPersistedStore<{ session: Session | null }>({
  name: "session",
  version: 1,
  schema: z.object({ session: sessionSchema.nullable() }),
  initialState: { session: null },
  storageName: "secureStorage",
});

/** The signed-in user, or undefined for anonymous use. */
export function useUser(): Session["user"] | undefined {
  return useSessionStore((state) => state.session?.user);
}

export function getUserId(): string | undefined {
  return useSessionStore.getState().session?.user.id;
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}
