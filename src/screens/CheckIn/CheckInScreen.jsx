import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, UrgentCard } from '../../components';
import { CheckInForm } from './components/CheckInForm';
import { CheckInHistory } from './components/CheckInHistory';
import { CheckInSummary } from './components/CheckInSummary';
import { UrgentCareNotice } from './components/UrgentCareNotice';
import { useCheckIns } from './useCheckIns';

/** `urgentCheckIn` is a check-in that the server has just flagged; it may be from an earlier day. */
export function CheckInScreen({ navigation, route }) {
  const { t } = useTranslation('checkIn');
  const urgentCheckIn = route.params?.urgentCheckIn;
  const { query, todaysCheckIn, earlierCheckIns } = useCheckIns(urgentCheckIn);
  const [isEditing, setIsEditing] = useState(false);
  const urgentMessage =
    todaysCheckIn?.urgentMessage ?? urgentCheckIn?.urgentMessage;
  const urgentNotice = urgentMessage && <UrgentCard message={urgentMessage} />;
  const history = <CheckInHistory query={query} checkIns={earlierCheckIns} />;

  function finishEditing() {
    navigation.setParams({ urgentCheckIn: undefined });
    setIsEditing(false);
  }

  if (isEditing || !todaysCheckIn) {
    return (
      <CheckInForm
        checkIn={todaysCheckIn}
        header={urgentNotice}
        // Keeps the form open if a refetch finds a check-in while the member is answering.
        onDirty={() => setIsEditing(true)}
        onSaved={finishEditing}
      >
        {history}
      </CheckInForm>
    );
  }
  const hasUnscreenedSymptoms =
    todaysCheckIn.outboxItem && todaysCheckIn.symptoms.length > 0;
  return (
    <Screen
      title={t('title')}
      offlineMessage={t('offline')}
      onRefresh={query.refetch}
    >
      {urgentNotice}
      {hasUnscreenedSymptoms && <UrgentCareNotice />}
      <CheckInSummary checkIn={todaysCheckIn} />
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('edit')}
        onPress={() => setIsEditing(true)}
      />
      {history}
    </Screen>
  );
}
