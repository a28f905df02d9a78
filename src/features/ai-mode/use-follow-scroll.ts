import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { FlatList, FlatListProps, LayoutChangeEvent } from "react-native";

/** How far above the end the user must be for the jump button to appear. */
const JUMP_BUTTON_DISTANCE = 240;
const END_TOLERANCE = 24;

interface FollowScroll {
  listRef: RefObject<FlatList<string> | null>;
  listProps: Pick<FlatListProps<string>, "onScroll" | "onLayout" | "onContentSizeChange">;
  onLastTurnLayout: (event: LayoutChangeEvent) => void;
  isJumpVisible: boolean;
  jumpToLatest: () => void;
}

/**
 * Follows a growing answer until its question reaches the top of the list, so that a long answer
 * is read from its start. It stops following when the user scrolls up, until `lastTurnId` changes.
 * `onReturn` is called when the list returns to its end from there.
 */
export function useFollowScroll(
  lastTurnId: string | undefined,
  onReturn: () => void,
): FollowScroll {
  const listRef = useRef<FlatList<string>>(null);
  const layout = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0, turnHeight: 0 });
  const isFollowing = useRef(true);
  const [initialTurnId] = useState(lastTurnId);
  const [isJumpVisible, setIsJumpVisible] = useState(false);

  function returnToEnd(): void {
    isFollowing.current = true;
    onReturn();
    listRef.current?.scrollToEnd();
  }

  const onNewTurn = useEffectEvent(() => {
    if (!isFollowing.current) returnToEnd();
  });
  useLayoutEffect(() => onNewTurn(), [lastTurnId]);

  function updateLayout(changes: Partial<typeof layout.current>): void {
    layout.current = { ...layout.current, ...changes };
    const { offset, viewportHeight, contentHeight, turnHeight } = layout.current;
    const endOffset = contentHeight - viewportHeight;
    const targetOffset = Math.min(endOffset, contentHeight - turnHeight);
    const isResize = changes.offset === undefined;
    setIsJumpVisible(!isFollowing.current && endOffset - offset > JUMP_BUTTON_DISTANCE);
    if (isFollowing.current && isResize && turnHeight > 0 && targetOffset > offset) {
      const animated = lastTurnId !== initialTurnId;
      listRef.current?.scrollToOffset({ offset: targetOffset, animated });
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
        if (isAtEnd || contentOffset.y < layout.current.offset) isFollowing.current = isAtEnd;
        updateLayout({ offset: contentOffset.y, contentHeight: contentSize.height });
      },
    },
    onLastTurnLayout: ({ nativeEvent }) => updateLayout({ turnHeight: nativeEvent.layout.height }),
    jumpToLatest: returnToEnd,
  };
}
