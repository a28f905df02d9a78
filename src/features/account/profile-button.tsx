import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Sheet } from "@/components/ui/sheet";

import { AccountSection } from "./account-section";
import { Avatar } from "./avatar";
import { PreferencesSection } from "./preferences-section";
import { PrivacySection } from "./privacy-section";
import { ProfileHeader } from "./profile-header";

/** The avatar on Home, and the profile menu that it opens. */
export function ProfileButton(): ReactElement {
  const { t } = useTranslation("account");
  const [isOpen, setIsOpen] = useState(false);
  // The menu hides while a picker is open, and returns with the new value.
  const isFocused = useIsFocused();
  const closeMenu = (): void => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("profile.title")}
        onPress={() => setIsOpen(true)}
        className="-me-0.5 p-0.5 active:opacity-70"
      >
        <Avatar />
      </Pressable>
      <Sheet visible={isOpen && isFocused} title={t("profile.title")} hideTitle onClose={closeMenu}>
        <ProfileHeader onClose={closeMenu} />
        <PrivacySection onLeave={closeMenu} />
        <PreferencesSection onLeave={closeMenu} />
        <AccountSection />
      </Sheet>
    </>
  );
}
