import { useRef, useState, type RefObject } from "react";
import type { FlatList, FlatListProps, LayoutChangeEvent } from "react-native";

/** How far above the end the user must be for the jump button to appear. */
const JUMP_BUTTON_DISTANCE = 240;
const END_TOLERANCE = 24;

interface FollowScroll<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  listProps: Pick<FlatListProps<Item>, "onScroll" | "onLayout" | "onContentSizeChange">;
  /** Returns the layout handler of the last turn. A new `turnId` resumes following. */
  measureLastTurn: (turnId: string) => (event: LayoutChangeEvent) => void;
  isJumpVisible: boolean;
  jumpToLatest: () => void;
}

/**
 * Follows a growing answer until its question reaches the top of the list, so that a long answer
 * is read from its start. It stops following when the user scrolls up.
 */
export function useFollowScroll<Item>(): FollowScroll<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const layout = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0, turnHeight: 0 });
  const following = useRef({ isActive: true, turnId: "", isAnimated: false });
  const [isJumpVisible, setIsJumpVisible] = useState(false);

  function updateLayout(changes: Partial<typeof layout.current>): void {
    const { offset, viewportHeight, contentHeight, turnHeight } = Object.assign(
      layout.current,
      changes,
    );
    const endOffset = contentHeight - viewportHeight;
    const targetOffset = Math.min(endOffset, contentHeight - turnHeight);
    const { isActive, isAnimated } = following.current;
    setIsJumpVisible(!isActive && endOffset - offset > JUMP_BUTTON_DISTANCE);
    if (isActive && changes.offset === undefined && turnHeight > 0 && targetOffset > offset) {
      listRef.current?.scrollToOffset({ offset: targetOffset, animated: isAnimated });
    }
  }

  return {
    listRef,
    isJumpVisible,
    listProps: {
      onLayout: ({ nativeEvent }) => updateLayout({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateLayout({ contentHeight }),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const isAtEnd =
          contentSize.height - layoutMeasurement.height - contentOffset.y < END_TOLERANCE;
        if (isAtEnd || contentOffset.y < layout.current.offset) {
          following.current.isActive = isAtEnd;
        }
        updateLayout({ offset: contentOffset.y, contentHeight: contentSize.height });
      },
    },
    measureLastTurn:
      (turnId) =>
      ({ nativeEvent }) => {
        const previousTurnId = following.current.turnId;
        if (turnId !== previousTurnId) {
          following.current = { isActive: true, turnId, isAnimated: previousTurnId !== "" };
        }
        updateLayout({ turnHeight: nativeEvent.layout.height });
      },
    jumpToLatest: () => listRef.current?.scrollToEnd(),
  };
}
