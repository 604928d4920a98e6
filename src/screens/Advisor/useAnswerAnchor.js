import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { getMessageKey } from './messages';

const LIST_PADDING = 16;
const QUESTION_PREVIEW_HEIGHT = 56;

/**
 * An inverted list follows the end of a growing answer. This keeps the first line of `answer` in
 * view instead, until the member touches the list. An urgent answer gets all the space, so that
 * its call button fits on a small phone.
 */
export function useAnswerAnchor(answer) {
  const listRef = useRef(null);
  const listHeight = useRef(0);
  const answerHeight = useRef(0);
  const releasedKey = useRef(null);
  // A clinician's decision replaces a held answer, and is anchored like a new one.
  const answerKey = `${getMessageKey(answer)}:${answer.reviewStatus === 'held'}`;
  const isUrgent = answer.status === 'urgent';

  useEffect(() => {
    if (isUrgent) {
      Keyboard.dismiss();
    }
  }, [answerKey, isUrgent]);

  function scrollToAnswer() {
    if (releasedKey.current === answerKey || listHeight.current === 0) {
      return;
    }
    const contextHeight =
      LIST_PADDING + (isUrgent ? 0 : QUESTION_PREVIEW_HEIGHT);
    const overflow = answerHeight.current + contextHeight - listHeight.current;
    listRef.current?.scrollToOffset({
      offset: Math.max(0, overflow),
      animated: false,
    });
  }

  return {
    listRef,
    containerProps: {
      onLayout: ({ nativeEvent }) => {
        listHeight.current = nativeEvent.layout.height;
        scrollToAnswer();
      },
      onStartShouldSetResponderCapture: () => {
        releasedKey.current = answerKey;
        return false;
      },
    },
    handleAnswerLayout: ({ nativeEvent }) => {
      answerHeight.current = nativeEvent.layout.height;
      scrollToAnswer();
    },
  };
}
