import type { AxiosInstance } from "axios";

import type { Schemas } from "./types";

export type User = Schemas["User"];

export interface AccountApi {
  listFlags(): Promise<Schemas["FlagsResponse"]>;
  createSession(request: Schemas["SessionRequest"]): Promise<Schemas["Session"]>;
  /** Revokes `token`, and also succeeds when it is already invalid. */
  deleteSession(token: string): Promise<void>;
  getUser(): Promise<User>;
  updateUser(update: Schemas["UserUpdate"]): Promise<User>;
  deleteUser(): Promise<void>;
  exportUserData(): Promise<Schemas["UserExport"]>;
}

export function createAccountApi(http: AxiosInstance): AccountApi {
  return {
    listFlags: async () => (await http.get<Schemas["FlagsResponse"]>("/flags")).data,
    createSession: async (request) =>
      (await http.post<Schemas["Session"]>("/auth/token", request)).data,
    async deleteSession(token) {
      await http.delete("/auth/session", {
        headers: { Authorization: `Bearer ${token}` },
        validateStatus: (status) => status === 204 || status === 401,
      });
    },
    getUser: async () => (await http.get<User>("/me")).data,
    updateUser: async (update) => (await http.patch<User>("/me", update)).data,
    async deleteUser() {
      await http.delete("/me");
    },
    exportUserData: async () => (await http.get<Schemas["UserExport"]>("/me/export")).data,
  };
}
