import FileText from 'lucide-react-native/icons/file-text';
import Leaf from 'lucide-react-native/icons/leaf';
import Pill from 'lucide-react-native/icons/pill';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetProfileQuery } from '../../api/profile';
import {
  Button,
  Footnote,
  HeroCard,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useIsOnline } from '../../store/connection';
import { toFormValues } from '../Profile/formValues';
import { getOptionLabel } from '../Profile/questionOptions';
import { SummaryIllustration } from './components/SummaryIllustration';

const ANSWER_ROWS = [
  { name: 'medications', icon: Pill, tone: 'primary', section: 'medications' },
  { name: 'supplements', icon: Leaf, tone: 'success', section: 'medications' },
  {
    name: 'medicationAllergies',
    icon: ShieldAlert,
    tone: 'warning',
    section: 'medications',
  },
  { name: 'allergies', icon: ShieldAlert, tone: 'warning', section: 'food' },
];

function formatAnswer(profile, name, t) {
  const entries = toFormValues(profile)[name];
  if (entries === null) {
    return t('summary.unanswered');
  }
  const labels = entries.map(entry => getOptionLabel(name, entry));
  return labels.join(', ') || t('summary.none');
}

export function DoctorSummaryScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { tw } = useAppTheme();
  const isOnline = useIsOnline();
  const profileQuery = useGetProfileQuery();

  function openSummary() {
    navigation.navigate('PdfViewer', {
      path: '/export/doctor-summary',
      title: t('summary.title'),
    });
  }

  return (
    <Screen
      title={t('summary.title')}
      offlineMessage={t('summary.offline')}
      footer={
        <Button
          icon={FileText}
          label={t('summary.open')}
          disabled={!isOnline}
          onPress={openSummary}
        />
      }
    >
      <HeroCard style={tw`flex-row items-center gap-4`}>
        <View style={tw`flex-1 gap-1`}>
          <Text role="heading" variant="subtitle" color="white">
            {t('summary.heading')}
          </Text>
          <Text color="white">{t('summary.message')}</Text>
        </View>
        <SummaryIllustration />
      </HeroCard>
      <SectionHeader variant="overline" title={t('summary.check')} />
      <QueryState query={profileQuery} skeleton={<Skeleton height={324} />}>
        {profile => (
          <ListCard>
            {ANSWER_ROWS.map(({ name, icon, tone, section }) => (
              <ListRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`summary.answers.${name}`)}
                subtitle={formatAnswer(profile, name, t)}
                onPress={() =>
                  navigation.navigate('ProfileSection', { sectionId: section })
                }
              />
            ))}
            <ListRow
              icon={Ruler}
              tone="neutral"
              title={t('summary.units.title')}
              subtitle={t(`summary.units.${profile.labUnitSystem}`)}
              onPress={() => navigation.navigate('Units')}
            />
          </ListCard>
        )}
      </QueryState>
      <Footnote icon={ShieldCheck}>{t('summary.privacy')}</Footnote>
    </Screen>
  );
}
