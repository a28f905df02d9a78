import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/platform/services";
import { signIn } from "@/stores/account";
import { isOnline } from "@/stores/connectivity";
import { useFlagsStore } from "@/stores/flags";
import { showToast } from "@/stores/toast";

import { useColorSchemeName } from "./use-colors";

interface SignIn {
  /** False on a server without mail, where no sign-in button is shown. */
  isConfigured: boolean;
  isPending: boolean;
  /** Opens the server's sign-in page, and reports the outcome in a toast. */
  startSignIn: () => void;
}

export function useSignIn(): SignIn {
  const { t, i18n } = useTranslation();
  const { api, apiUrl, authBrowser } = useServices();
  const theme = useColorSchemeName();
  const isConfigured = useFlagsStore((state) => state.isSignInConfigured);

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const pageOptions = { ui_locales: i18n.language, theme };
      const authorization = await authBrowser.authorize(`${apiUrl}/auth/authorize`, pageOptions);
      if (!authorization) return;
      const email = await signIn(api, authorization);
      showToast({ message: t("signIn.succeeded", { email }), icon: "check" });
    },
    onError: () => showToast({ message: t("signIn.failed"), icon: "error-outline" }),
  });

  function startSignIn(): void {
    if (!isConfigured) showToast({ message: t("signIn.unavailable"), icon: "error-outline" });
    else if (!isOnline()) showToast({ message: t("offline.title"), icon: "cloud-off" });
    else mutate();
  }

  return { isConfigured, isPending, startSignIn };
}
