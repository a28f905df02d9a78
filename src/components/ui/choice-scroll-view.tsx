import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

interface ChoiceScrollViewProps {
  selectedIndex: number;
  choiceCount: number;
  contentContainerClassName: string;
  children: ReactNode;
}

/** A row of choices that scrolls in proportion to `selectedIndex`, which keeps that one in view. */
export function ChoiceScrollView({
  selectedIndex,
  choiceCount,
  ...props
}: ChoiceScrollViewProps): ReactElement {
  const { i18n } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const fraction = selectedIndex / Math.max(1, choiceCount - 1);
  // Both platforms measure the offset from the left edge in either layout direction.
  const fractionFromLeft = i18n.dir() === "rtl" ? 1 - fraction : fraction;
  const offset = fractionFromLeft * Math.max(0, contentWidth - viewportWidth);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: false });
  }, [offset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      className="grow-0"
      {...props}
    />
  );
}
