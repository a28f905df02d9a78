import { useEffect, type ReactElement, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { twMerge } from "tailwind-merge";

import { MOTION_DURATION_MS } from "@/constants/theme";

import { DialogHost } from "./dialog-host";
import { Overlay } from "./overlay";
import { Text } from "./text";

const CLOSE_DRAG_DISTANCE = 80;
const TOP_MARGIN = 60;

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Keeps `title` for screen readers only. */
  hideTitle?: boolean;
  /** Takes the full height and leaves scrolling to the children, such as a `FlatList`. */
  fullHeight?: boolean;
  children: ReactNode;
}

function SheetPanel({ onClose, title, hideTitle, fullHeight, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height / 2);
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  const layoutStyle = {
    flexShrink: 1,
    flexGrow: fullHeight ? 1 : 0,
    marginTop: insets.top + TOP_MARGIN,
  };
  return (
    <Animated.View style={[layoutStyle, animatedStyle]}>
      <View
        onAccessibilityEscape={onClose}
        className={twMerge(
          "-m-px shrink rounded-t-3xl border border-border bg-background",
          fullHeight && "flex-1",
        )}
        style={{ paddingBottom: insets.bottom }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="items-start gap-3 px-5 pb-3 pt-2.5">
            <View className="h-1 w-9 self-center rounded-full bg-border" />
            {!hideTitle && (
              <Text role="heading" variant="section">
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        {fullHeight ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 pb-5"
          >
            {children}
          </ScrollView>
        )}
      </View>
    </Animated.View>
  );
}

/** A bottom sheet that scrolls its content and closes when its handle is dragged down. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay
      visible={props.visible}
      onClose={props.onClose}
      label={props.title}
      position="flex-end"
    >
      <SheetPanel {...props} />
      <DialogHost />
    </Overlay>
  );
}
