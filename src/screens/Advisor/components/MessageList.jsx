import { FlatList, View } from 'react-native';
import { loadNextPage } from '../../../api/pagination';
import { useAppTheme } from '../../../context/AppThemeContext';
import { getMessageKey } from '../messages';
import { useAnswerAnchor } from '../useAnswerAnchor';
import { AnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';

/** `footer` follows the latest answer. */
export function MessageList({ conversation, socket, canSend, footer }) {
  const { tw } = useAppTheme();
  const { messages, messagesQuery, findQuestion, sendQuestion } = conversation;
  const { listRef, containerProps, handleAnswerLayout } = useAnswerAnchor(
    messages[0],
  );

  function renderMessage({ item, index }) {
    if (item.role === 'user') {
      return <QuestionBubble message={item} />;
    }
    return (
      <View onLayout={index === 0 ? handleAnswerLayout : undefined}>
        <AnswerBubble
          message={item}
          question={findQuestion(item)}
          socket={socket}
          isLatest={index === 0}
          onSend={canSend ? sendQuestion : undefined}
        />
        {index === 0 && footer && <View style={tw`mt-3`}>{footer}</View>}
      </View>
    );
  }

  // The list is inverted, so `justify-end` places a short conversation at the top.
  return (
    <View style={tw`flex-1`} {...containerProps}>
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        keyExtractor={getMessageKey}
        renderItem={renderMessage}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={tw`grow justify-end gap-3 pt-4`}
        onEndReached={() => loadNextPage(messagesQuery)}
      />
    </View>
  );
}
