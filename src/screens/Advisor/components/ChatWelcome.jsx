import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  useGetConversationsInfiniteQuery,
  useGetStartersQuery,
} from '../../../api/advisor';
import { getPageItems } from '../../../api/pagination';
import {
  Gradient,
  ListCard,
  ListRow,
  SectionHeader,
  Skeleton,
  Text,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { ConversationCard } from './ConversationCard';

function Starters({ questions, canSend, onAsk }) {
  const { t } = useTranslation('advisor');
  const { tw, colors } = useAppTheme();
  return (
    <>
      <SectionHeader variant="overline" title={t('welcome.starters')} />
      <ListCard>
        {questions.map(question => (
          <ListRow
            key={question}
            title={question}
            disabled={!canSend}
            trailing={<ArrowUpRight size={18} color={colors.primary} />}
            style={tw`min-h-12`}
            onPress={() => onAsk(question)}
          />
        ))}
      </ListCard>
    </>
  );
}

function RecentConversation() {
  const { t } = useTranslation('advisor');
  const navigation = useNavigation();
  const { currentData } = useGetConversationsInfiniteQuery();
  const [conversation] = currentData ? getPageItems(currentData) : [];
  return conversation ? (
    <>
      <SectionHeader variant="overline" title={t('welcome.recent')} />
      <ConversationCard
        conversation={conversation}
        onPress={() =>
          navigation.setParams({ conversationId: conversation.id })
        }
      />
    </>
  ) : null;
}

/** An empty conversation. Suggestions are optional, so their failure to load is not shown. */
export function ChatWelcome({ markerCode, canSend, onAsk }) {
  const { t } = useTranslation('advisor');
  const { tw, colors } = useAppTheme();
  const { currentData: starters, isFetching } = useGetStartersQuery(markerCode);
  const name = starters?.markerName;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={tw`gap-2 pb-4`}
    >
      <View style={tw`items-center gap-2 px-2 py-3`}>
        <Gradient
          name="advisor"
          style={tw`h-14 w-14 items-center justify-center rounded-full`}
        >
          <Sparkles size={26} color={colors.white} />
        </Gradient>
        <Text role="heading" variant="subtitle" style={tw`mt-1 text-center`}>
          {name ? t('welcome.markerTitle', { name }) : t('welcome.title')}
        </Text>
        <Text color="muted" style={tw`text-center`}>
          {t('welcome.message')}
        </Text>
      </View>
      {starters && (
        <Starters
          questions={starters.questions}
          canSend={canSend}
          onAsk={onAsk}
        />
      )}
      {!starters && isFetching && (
        <Skeleton height={200} radius={16} style={tw`mt-8`} />
      )}
      {!markerCode && <RecentConversation />}
    </ScrollView>
  );
}
