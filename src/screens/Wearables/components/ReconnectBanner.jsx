import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { describeFailedLinks } from '../metrics';

export function ReconnectBanner({ home }) {
  const { t } = useTranslation('wearables');
  const navigation = useNavigation();
  const title = describeFailedLinks(home.wearables.links);
  if (!title) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      title={title}
      message={t('banner.message')}
      action={{
        label: t('banner.action'),
        onPress: () => navigation.navigate('Connections'),
      }}
    />
  );
}
