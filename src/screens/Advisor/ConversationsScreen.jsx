import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { useGetConversationsInfiniteQuery } from '../../api/advisor';
import { EmptyView, IconButton, PagedList, Screen } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { ConversationCard } from './components/ConversationCard';

export function ConversationsScreen({ navigation }) {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  const conversationsQuery = useGetConversationsInfiniteQuery();
  const startConversation = () =>
    navigation.popTo('Advisor', { resetKey: createId() });

  return (
    <Screen
      title={t('conversations.title')}
      scrolls={false}
      headerRight={
        <IconButton
          icon={SquarePen}
          label={t('conversations.new')}
          onPress={startConversation}
        />
      }
    >
      <PagedList
        query={conversationsQuery}
        empty={
          <EmptyView
            icon={MessagesSquare}
            title={t('conversations.emptyTitle')}
            message={t('conversations.emptyMessage')}
            action={{
              label: t('conversations.emptyAction'),
              onPress: startConversation,
            }}
          />
        }
        contentContainerStyle={tw`gap-2`}
        renderItem={({ item }) => (
          <ConversationCard
            conversation={item}
            onPress={() =>
              navigation.popTo('Advisor', { conversationId: item.id })
            }
          />
        )}
      />
    </Screen>
  );
}
