import Brain from 'lucide-react-native/icons/brain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteMemoryFactMutation,
  useGetMemoryFactsQuery,
} from '../../api/advisor';
import {
  Card,
  ConfirmSheet,
  EmptyView,
  IconButton,
  ListRow,
  QueryState,
  Screen,
  ScreenList,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { formatShortDate } from '../../utils/dates';

function FactCard({ fact, onDelete }) {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  return (
    <Card style={tw`py-0.5 pr-1`}>
      <ListRow
        icon={Brain}
        tone="clinician"
        title={fact.fact}
        subtitle={t('memory.saved', { date: formatShortDate(fact.createdAt) })}
        trailing={
          <IconButton
            icon={Trash}
            variant="plain"
            label={t('memory.delete', { fact: fact.fact })}
            onPress={onDelete}
          />
        }
      />
    </Card>
  );
}

export function MemoryScreen({ navigation }) {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  const { showError, showMessage } = useFlashMessage();
  const factsQuery = useGetMemoryFactsQuery();
  const [deleteFact, { isLoading: isDeleting }] = useDeleteMemoryFactMutation();
  const [selectedFact, setSelectedFact] = useState(null);

  async function deleteSelectedFact() {
    const { error } = await deleteFact(selectedFact.id);
    setSelectedFact(null);
    if (error) {
      showError(error);
    } else {
      showMessage(t('memory.deleted'));
    }
  }

  return (
    <Screen title={t('memory.title')} scrolls={false}>
      <QueryState
        query={factsQuery}
        isEmpty={facts => facts.items.length === 0}
        empty={
          <EmptyView
            icon={Brain}
            tone="clinician"
            title={t('memory.emptyTitle')}
            message={t('memory.emptyMessage')}
            action={{
              label: t('memory.emptyAction'),
              onPress: () => navigation.navigate('Advisor'),
            }}
          />
        }
      >
        {facts => (
          <ScreenList
            data={facts.items}
            onRefresh={factsQuery.refetch}
            contentContainerStyle={tw`gap-2`}
            ListHeaderComponent={
              <Text color="muted" style={tw`mb-1`}>
                {t('memory.intro')}
              </Text>
            }
            renderItem={({ item }) => (
              <FactCard fact={item} onDelete={() => setSelectedFact(item)} />
            )}
          />
        )}
      </QueryState>
      <ConfirmSheet
        isOpen={selectedFact !== null}
        title={t('memory.confirmTitle')}
        message={
          selectedFact &&
          t('memory.confirmMessage', { fact: selectedFact.fact })
        }
        confirmLabel={t('actions.delete')}
        isDestructive
        isLoading={isDeleting}
        onConfirm={deleteSelectedFact}
        onClose={() => setSelectedFact(null)}
      />
    </Screen>
  );
}
