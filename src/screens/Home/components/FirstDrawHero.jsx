import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/account';
import { Button, HeroCard, IconTile, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

export function FirstDrawHero() {
  const { t } = useTranslation('home');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const { hasAccess } = useAccount().membership;

  return (
    <HeroCard style={tw`gap-2`}>
      <IconTile icon={Droplet} tone="onHero" size={52} />
      <Text role="heading" variant="title" color="white" style={tw`mt-1`}>
        {t('firstDraw.title')}
      </Text>
      <Text color="onHeroMuted">
        {t(hasAccess ? 'firstDraw.included' : 'firstDraw.withMembership')}
      </Text>
      <Button
        variant="onHero"
        label={t('firstDraw.action')}
        onPress={() =>
          navigation.navigate(hasAccess ? 'BookDraw' : 'Membership')
        }
        style={tw`mt-2`}
      />
    </HeroCard>
  );
}
