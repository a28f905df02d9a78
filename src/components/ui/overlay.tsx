import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { useColorSchemeName } from "@/hooks/use-colors";

import { ThemeScope } from "./theme-scope";
import { ToastHost } from "./toast-host";

interface OverlayProps {
  visible: boolean;
  onClose: () => void;
  /** The accessibility label of the dialog. */
  label: string;
  position: "center" | "flex-end";
  children: ReactNode;
}

/** The modal under `Sheet` and `ConfirmDialog`. The scrim and Android's back button close it. */
export function Overlay({
  visible,
  onClose,
  label,
  position,
  children,
}: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useColorSchemeName();
  return (
    <Modal
      visible={visible}
      onRequestClose={onClose}
      aria-label={label}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView>
        <ThemeScope scheme={scheme}>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: position }}>
            <Pressable
              role="button"
              aria-label={t("actions.close")}
              onPress={() => onClose()}
              className="absolute inset-0 bg-scrim/60 outline-none"
            />
            {children}
          </KeyboardAvoidingView>
          <ToastHost />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
