import "../global.css";

import type { InitialState } from "@react-navigation/native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { BackgroundSync } from "@/components/background-sync";
import { AppDialogContext, DialogHost } from "@/components/ui/dialog-host";
import { ICON_FONT } from "@/components/ui/icon";
import { ThemeScope } from "@/components/ui/theme-scope";
import { ToastHost } from "@/components/ui/toast-host";
import { ToastTimer } from "@/components/ui/toast-timer";
import { SessionExpiredDialog } from "@/features/account/session-expired-dialog";
import { useAppliedSettings } from "@/hooks/use-applied-settings";
import { useConnectivityMonitor } from "@/hooks/use-connectivity-monitor";
import { FontScaleContext } from "@/hooks/use-font-scale";
import { RootNavigator } from "@/navigation/root-navigator";
import { ServicesContext, type Services } from "@/platform/services";
import { observeApi } from "@/stores/api-observer";
import { hydrateStores } from "@/stores/persisted-store";
import { applyDeviceLocale } from "@/stores/settings";

void preventAutoHideAsync();

interface AppProps {
  services: Services;
  initialNavigationState?: InitialState;
  /** Drawn over the screens, inside every provider. */
  children?: ReactNode;
}

function createQueryClient(): QueryClient {
  // The app tracks connectivity itself, and a failed request waits for the user's Retry.
  const options = { networkMode: "always", retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}

function AppContent({
  initialNavigationState,
  children,
}: Omit<AppProps, "services">): ReactElement {
  const scheme = useAppliedSettings();
  const { fontScale } = useWindowDimensions();

  return (
    <FontScaleContext value={fontScale}>
      <ThemeScope scheme={scheme}>
        <AppDialogContext value={<SessionExpiredDialog />}>
          <RootNavigator initialState={initialNavigationState} />
          <ToastHost />
          <DialogHost />
        </AppDialogContext>
        <ToastTimer />
        <BackgroundSync />
        {children}
      </ThemeScope>
    </FontScaleContext>
  );
}

export function App({ services, ...contentProps }: AppProps): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [observedServices] = useState(() => ({
    ...services,
    api: observeApi(services.api, queryClient),
  }));
  const [isHydrated, setIsHydrated] = useState(false);
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  useConnectivityMonitor(observedServices);

  useEffect(() => {
    void hydrateStores(services).then(() => {
      applyDeviceLocale(services.locale);
      setIsHydrated(true);
    });
  }, [services]);

  if (!isHydrated || !(isFontLoaded || fontError)) return null;
  return (
    <ServicesContext value={observedServices}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppContent {...contentProps} />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
