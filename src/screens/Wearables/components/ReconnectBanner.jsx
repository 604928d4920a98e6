import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { formatProviders } from '../metrics';

export function ReconnectBanner({ home }) {
  const { t } = useTranslation('wearables');
  const navigation = useNavigation();
  const failedLinks = home.wearables.links.filter(
    link => link.status === 'error',
  );
  if (failedLinks.length === 0) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      title={t('banner.title', {
        providers: formatProviders(failedLinks.map(link => link.provider)),
      })}
      message={t('banner.message')}
      action={{
        label: t('banner.action'),
        onPress: () => navigation.navigate('Connections'),
      }}
    />
  );
}
