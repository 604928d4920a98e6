import { useTranslation } from 'react-i18next';
import { useGetClinicianNoteQuery } from '../../api/reviews';
import { QueryState, Screen, Skeleton } from '../../components';
import { UrgentHelpLink } from '../Advisor/components/UrgentHelpLink';
import { FollowUpCard } from './components/FollowUpCard';

export function ClinicianNoteScreen({ route }) {
  const { t } = useTranslation('notifications');
  const noteQuery = useGetClinicianNoteQuery(route.params.reviewId);
  return (
    <Screen title={t('followUp.screenTitle')} onRefresh={noteQuery.refetch}>
      <QueryState
        query={noteQuery}
        skeleton={<Skeleton height={160} radius={16} />}
      >
        {note => <FollowUpCard note={note} />}
      </QueryState>
      <UrgentHelpLink />
    </Screen>
  );
}
