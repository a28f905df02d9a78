import { z } from "zod";

import { createPersistedStore } from "./persisted-store";
import { clearAccountData } from "./user-data";

const sessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), displayName: z.string(), email: z.string() }),
});

export type Session = z.infer<typeof sessionSchema>;

export const useSessionStore = createPersistedStore({
  name: "session",
  version: 1,
  schema: z.object({
    session: sessionSchema.nullable(),
    /** True from a 401 until the user answers the sign-in prompt. */
    hasExpired: z.boolean().default(false),
    /** The tokens of sign-outs that have not reached the server yet. */
    tokensToRevoke: z.array(z.string()).default([]),
  }),
  initialState: { session: null, hasExpired: false, tokensToRevoke: [] },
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

/** Forgets the session and the device's copy of its account's data. */
export function endSession(): void {
  const userId = getUserId();
  useSessionStore.setState({ session: null });
  if (userId) clearAccountData(userId);
}

export function expireSession(): void {
  endSession();
  useSessionStore.setState({ hasExpired: true });
}
