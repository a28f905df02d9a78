import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

interface SongLayoutProps {
  children: ReactNode;
  /** The buttons, which stay at the bottom while the content scrolls. */
  footer: ReactNode;
}

export function SongLayout({ children, footer }: SongLayoutProps): ReactElement {
  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="grow px-5 pb-2 pt-1">
        {children}
      </ScrollView>
      <View className="gap-3 px-5 pb-4 pt-2">{footer}</View>
    </>
  );
}
