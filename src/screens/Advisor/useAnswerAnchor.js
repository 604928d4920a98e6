import { useRef } from 'react';

// The list's bottom padding, and room for the end of the question above the answer.
const CONTEXT_HEIGHT = 72;

/**
 * An inverted list follows the end of a growing answer. This keeps the answer's first line in
 * view instead, until the member touches the list.
 */
export function useAnswerAnchor(latestKey) {
  const listRef = useRef(null);
  const listHeight = useRef(0);
  const releasedKey = useRef(null);

  return {
    listRef,
    containerProps: {
      onLayout: ({ nativeEvent }) => {
        listHeight.current = nativeEvent.layout.height;
      },
      onStartShouldSetResponderCapture: () => {
        releasedKey.current = latestKey;
        return false;
      },
    },
    handleAnswerLayout: ({ nativeEvent }) => {
      if (releasedKey.current !== latestKey && listHeight.current > 0) {
        const overflow =
          nativeEvent.layout.height + CONTEXT_HEIGHT - listHeight.current;
        listRef.current?.scrollToOffset({
          offset: Math.max(0, overflow),
          animated: false,
        });
      }
    },
  };
}
