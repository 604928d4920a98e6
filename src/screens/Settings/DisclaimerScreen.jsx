import { useTranslation } from 'react-i18next';
import { useGetProfileQuery } from '../../api/profile';
import { Screen, Text } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { formatLongDate } from '../../utils/dates';
import { DisclaimerPoints } from '../Profile/components/DisclaimerPoints';

export function DisclaimerScreen() {
  const { t } = useTranslation('settings');
  const { tw } = useAppTheme();
  const acceptedAt = useGetProfileQuery().data?.disclaimerAcceptedAt;

  return (
    <Screen title={t('rows.Disclaimer.title')}>
      <DisclaimerPoints />
      {acceptedAt && (
        <Text variant="caption" color="muted" style={tw`text-center`}>
          {t('disclaimerAccepted', { date: formatLongDate(acceptedAt) })}
        </Text>
      )}
    </Screen>
  );
}
