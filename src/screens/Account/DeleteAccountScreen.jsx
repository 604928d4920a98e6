import CalendarX from 'lucide-react-native/icons/calendar-x';
import Download from 'lucide-react-native/icons/download';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Footnote,
  ListCard,
  ListRow,
  PageTitle,
  Screen,
  SectionHeader,
} from '../../components';
import { useIsOnline } from '../../store/connection';
import { DeletionSheet } from './components/DeletionSheet';
import { RenewalNotice } from './components/RenewalNotice';

const ICONS_BY_CONSEQUENCE = {
  results: FlaskConical,
  history: NotebookPen,
  membership: CalendarX,
  wearables: Watch,
};

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t('deletion.title')}
      offlineMessage={t('deletion.offline')}
      footer={
        <Button
          variant="dangerOutline"
          label={t('deletion.start')}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <PageTitle
        title={t('deletion.heading')}
        message={t('deletion.message')}
      />
      <RenewalNotice />
      <ListCard>
        <ListRow
          icon={Download}
          title={t('deletion.exportFirst.title')}
          subtitle={t('deletion.exportFirst.message')}
          onPress={() => navigation.navigate('ExportData')}
        />
      </ListCard>
      <SectionHeader variant="overline" title={t('deletion.consequences')} />
      <ListCard>
        {Object.entries(ICONS_BY_CONSEQUENCE).map(([id, icon]) => (
          <ListRow
            key={id}
            icon={icon}
            tone="danger"
            title={t(`deletion.${id}.title`)}
            subtitle={t(`deletion.${id}.message`)}
          />
        ))}
      </ListCard>
      <Footnote icon={Info}>{t('deletion.retained')}</Footnote>
      <DeletionSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
