import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import {
  EmptyView,
  ListCard,
  ListRow,
  QueryState,
  Text,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { openRoute } from '../../../navigation/openRoute';
import { FollowUpCard } from '../../Notifications/components/FollowUpCard';
import { StepCard } from './StepCard';
import { StepSkeleton } from './StepSkeleton';

const STATUS_APPEARANCES = {
  ready: { icon: CircleCheck, tone: 'success', route: 'Advisor' },
  no_results: { icon: ListChecks, tone: 'primary', route: 'BookDraw' },
  preparing: { icon: Hourglass, tone: 'primary', route: 'Results' },
  blocked: { icon: Stethoscope, tone: 'clinician', route: 'Results' },
};

function NoSteps({ status }) {
  const { t } = useTranslation('nextSteps');
  const { icon, tone, route } = STATUS_APPEARANCES[status];
  return (
    <EmptyView
      icon={icon}
      tone={tone}
      title={t(`statuses.${status}.title`)}
      message={t(`statuses.${status}.message`)}
      action={{
        label: t(`statuses.${status}.action`),
        onPress: () => openRoute(route),
      }}
    />
  );
}

function StepList({ items, heldCount, status, followUps }) {
  const { t } = useTranslation('nextSteps');
  const { tw } = useAppTheme();
  return (
    <>
      {(status === 'preparing' || status === 'blocked') && (
        <ListCard>
          <ListRow
            icon={STATUS_APPEARANCES[status].icon}
            tone={STATUS_APPEARANCES[status].tone}
            title={t(`statuses.${status}.title`)}
            subtitle={t(`statuses.${status}.message`)}
          />
        </ListCard>
      )}
      {heldCount > 0 && (
        <ListCard>
          <ListRow
            icon={Stethoscope}
            tone="clinician"
            title={t('held.title', { count: heldCount })}
            subtitle={t('held.subtitle')}
          />
        </ListCard>
      )}
      {followUps.map(note => (
        <FollowUpCard key={note.id} note={note} />
      ))}
      {items.map(step => (
        <StepCard key={step.id} step={step} />
      ))}
      <Text variant="caption" color="muted" style={tw`pb-4 text-center`}>
        {t('disclaimer')}
      </Text>
    </>
  );
}

export function OpenSteps({ query }) {
  return (
    <QueryState query={query} skeleton={<StepSkeleton />}>
      {list =>
        list.items.length + list.heldCount + list.followUps.length > 0 ? (
          <StepList {...list} />
        ) : (
          <NoSteps status={list.status} />
        )
      }
    </QueryState>
  );
}
