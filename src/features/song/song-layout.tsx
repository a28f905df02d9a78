import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

const COMPACT_HEIGHT = 700;

/** True on a phone that is too short for the full-size artwork. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}

interface SongLayoutProps {
  children: ReactNode;
  /** The buttons, which stay at the bottom while the content scrolls. */
  footer: ReactNode;
}

export function SongLayout({ children, footer }: SongLayoutProps): ReactElement {
  return (
    <>
      <ScrollView contentContainerClassName="grow px-5 pb-2 pt-1">{children}</ScrollView>
      <View className="gap-3 px-5 pb-4 pt-2">{footer}</View>
    </>
  );
}
