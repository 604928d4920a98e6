import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAccount } from '../../api/account';
import { useIsDisconnected, useSocket } from '../../api/socket';
import {
  DiscardGuard,
  IconButton,
  LapsedState,
  QueryState,
  Screen,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useIsOnline } from '../../store/connection';
import { ChatSkeleton } from './components/ChatSkeleton';
import { ChatWelcome } from './components/ChatWelcome';
import { Composer } from './components/Composer';
import { LapsedNotice } from './components/LapsedNotice';
import { MessageList } from './components/MessageList';
import { NewTopicNote } from './components/NewTopicNote';
import { UrgentHelpLink } from './components/UrgentHelpLink';
import { isTooLongError, isUndelivered } from './messages';
import { useConversation } from './useConversation';

function Chat({
  navigation,
  conversationId,
  initialMarkerCode,
  draft,
  setDraft,
}) {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  const { hasAccess } = useAccount().membership;
  const socket = useSocket();
  const isOnline = useIsOnline();
  const isDisconnected = useIsDisconnected(socket);
  const [markerCode, setMarkerCode] = useState(initialMarkerCode);
  const conversation = useConversation(socket, conversationId);
  const { messages, messagesQuery, sendQuestion } = conversation;
  const isConnected = Boolean(socket) && isOnline && !isDisconnected;

  function askQuestion(text) {
    setMarkerCode(undefined);
    return sendQuestion({ text, markerCode });
  }

  async function sendDraft() {
    setDraft('');
    const error = await askQuestion(draft.trim());
    if (isTooLongError(error)) {
      setDraft(currentDraft => currentDraft || draft);
      setMarkerCode(markerCode);
    }
  }

  function renderListFooter() {
    if (messages[0].status === 'urgent') {
      return hasAccess && <NewTopicNote />;
    }
    return !hasAccess && <LapsedNotice />;
  }

  function renderBody() {
    if (messages.length > 0) {
      return (
        <MessageList
          conversation={conversation}
          socket={socket}
          canSend={isConnected && hasAccess}
          footer={renderListFooter()}
        />
      );
    }
    if (conversationId) {
      return (
        <QueryState query={messagesQuery} skeleton={<ChatSkeleton />}>
          {() => null}
        </QueryState>
      );
    }
    if (!hasAccess) {
      return (
        <ScrollView contentContainerStyle={tw`grow`}>
          <LapsedState message={t('composer.lapsed')} />
        </ScrollView>
      );
    }
    return (
      <ChatWelcome
        markerCode={markerCode}
        canSend={isConnected}
        onAsk={askQuestion}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      isDisconnected={isDisconnected}
      offlineMessage={t(isOnline ? 'disconnected' : 'offline')}
      headerRight={
        <IconButton
          icon={History}
          label={t('conversations.title')}
          onPress={() => navigation.navigate('Conversations')}
        />
      }
      footer={
        <>
          <Composer
            text={draft}
            isEnabled={isConnected}
            placeholder={t(
              hasAccess ? 'composer.label' : 'composer.urgentOnly',
            )}
            markerCode={markerCode}
            onDetachMarker={() => setMarkerCode(undefined)}
            onChangeText={setDraft}
            onSend={sendDraft}
          />
          <UrgentHelpLink />
        </>
      }
    >
      {renderBody()}
      <DiscardGuard
        isActive={draft.trim() !== '' || messages.some(isUndelivered)}
      />
    </Screen>
  );
}

/** Params: `conversationId` or `markerCode`. A new `resetKey` starts an empty conversation. */
export function AdvisorScreen({ navigation, route }) {
  const { conversationId, markerCode, resetKey } = route.params ?? {};
  // Opening another conversation remounts the chat, and typed text must outlast that.
  const [draft, setDraft] = useState('');
  return (
    <Chat
      key={conversationId ?? markerCode ?? resetKey}
      navigation={navigation}
      conversationId={conversationId}
      initialMarkerCode={markerCode}
      draft={draft}
      setDraft={setDraft}
    />
  );
}
