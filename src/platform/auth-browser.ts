import { AuthRequest, makeRedirectUri, type AuthSessionResult } from "expo-auth-session";
import { addEventListener } from "expo-linking";

const CLIENT_ID = "querent";
const LATE_REDIRECT_TIMEOUT_MS = 1000;

export interface Authorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface AuthBrowser {
  /** Runs the authorization code flow with PKCE. Resolves to null when the user cancels it. */
  authorize(endpoint: string, extraParams: Record<string, string>): Promise<Authorization | null>;
}

/** Android can report "dismiss" just before it delivers the redirect, so both are observed. */
async function promptForResult(request: AuthRequest, endpoint: string): Promise<AuthSessionResult> {
  let resolveRedirect: (url: string | null) => void;
  const redirect = new Promise<string | null>((resolve) => (resolveRedirect = resolve));
  const subscription = addEventListener("url", ({ url }) => {
    if (url.startsWith(request.redirectUri)) resolveRedirect(url);
  });
  try {
    const result = await request.promptAsync({ authorizationEndpoint: endpoint });
    if (result.type !== "dismiss") return result;
    setTimeout(() => resolveRedirect(null), LATE_REDIRECT_TIMEOUT_MS);
    const url = await redirect;
    return url === null ? result : request.parseReturnUrl(url);
  } finally {
    subscription.remove();
  }
}

export const deviceAuthBrowser: AuthBrowser = {
  async authorize(endpoint, extraParams) {
    const redirectUri = makeRedirectUri({ native: "querent://auth", path: "auth" });
    const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri, extraParams });
    const result = await promptForResult(request, endpoint);
    if (result.type === "error") throw new Error(`authorization failed: ${result.error?.code}`);
    if (result.type !== "success" || !result.params.code || !request.codeVerifier) return null;
    return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
  },
};
