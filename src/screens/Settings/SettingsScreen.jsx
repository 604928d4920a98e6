import Bell from 'lucide-react-native/icons/bell';
import Brain from 'lucide-react-native/icons/brain';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import QrCode from 'lucide-react-native/icons/qr-code';
import Ruler from 'lucide-react-native/icons/ruler';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import {
  Card,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  SignOutButton,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { LegalRows } from '../Membership/components/LegalRows';
import { MemberSummary } from './components/MemberSummary';

const ROWS_BY_GROUP = {
  you: [
    { name: 'Profile', icon: UserRound, tone: 'primary' },
    { name: 'Memory', icon: Brain, tone: 'clinician' },
    { name: 'KeychainCode', icon: QrCode, tone: 'success' },
  ],
  app: [
    { name: 'Units', icon: Ruler, tone: 'success' },
    { name: 'Appearance', icon: SunMoon, tone: 'clinician' },
    { name: 'NotificationSettings', icon: Bell, tone: 'warning' },
  ],
  data: [
    { name: 'ImportedReports', icon: FileUp, tone: 'clinician' },
    { name: 'DoctorSummary', icon: Stethoscope, tone: 'success' },
    { name: 'ExportData', icon: Download, tone: 'primary' },
  ],
  account: [
    { name: 'Disclaimer', icon: Info, tone: 'neutral' },
    {
      name: 'DeleteAccount',
      icon: Trash,
      tone: 'danger',
      titleColor: 'danger',
    },
  ],
};

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { tw } = useAppTheme();
  const { email } = useAccount();

  function renderRow({ name, ...appearance }) {
    return (
      <ListRow
        key={name}
        {...appearance}
        title={t(`rows.${name}.title`)}
        subtitle={t(`rows.${name}.subtitle`)}
        onPress={() => navigation.navigate(name)}
      />
    );
  }

  return (
    <Screen title={t('title')}>
      <Card>
        <MemberSummary />
      </Card>
      {Object.entries(ROWS_BY_GROUP).map(([group, rows]) => (
        <Fragment key={group}>
          <SectionHeader variant="overline" title={t(`groups.${group}`)} />
          <ListCard>{rows.map(renderRow)}</ListCard>
        </Fragment>
      ))}
      <LegalRows />
      <ListCard>
        <SignOutButton />
      </ListCard>
      <Text variant="caption" color="muted" style={tw`text-center`}>
        {t('signedInAs', { email })}
      </Text>
    </Screen>
  );
}
