import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { useGetDrawQuery } from '../../api/results';
import { IconButton, QueryState, Screen } from '../../components';
import { DrawResultList } from './components/DrawResultList';
import { DrawSkeleton } from './components/DrawSkeleton';

export function DrawDetailScreen({ navigation, route }) {
  const { t } = useTranslation('results');
  const { collectedOn } = route.params;
  const drawQuery = useGetDrawQuery(collectedOn);

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      headerRight={
        <IconButton
          icon={ArrowLeftRight}
          label={t('draw.compare')}
          onPress={() => navigation.navigate('CompareDraws', { collectedOn })}
        />
      }
    >
      <QueryState query={drawQuery} skeleton={<DrawSkeleton />}>
        {draw => <DrawResultList draw={draw} onRefresh={drawQuery.refetch} />}
      </QueryState>
    </Screen>
  );
}
