import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard, IconTile, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatLongDate } from '../../../utils/dates';
import { hasAccess } from '../membershipStatus';

export function PlanHero({ membership, price }) {
  const { t } = useTranslation('membership');
  const { tw } = useAppTheme();
  const { status, periodEnd } = membership;
  const isMember = hasAccess(membership);

  return (
    <HeroCard style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={isMember ? BadgeCheck : Droplet} tone="onHero" />
        <Text variant="overline" color="onHeroMuted" style={tw`flex-1`}>
          {t('plan.name')}
        </Text>
      </View>
      <Text role="heading" variant="title" color="white" style={tw`mt-1`}>
        {t(`plan.${status}.title`)}
      </Text>
      <Text color="onHeroMuted">
        {t(`plan.${status}.message`, {
          date: periodEnd && formatLongDate(periodEnd),
        })}
      </Text>
      {!isMember && price ? (
        <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
          <Text variant="display" color="white">
            {price}
          </Text>
          <Text color="onHeroMuted">{t('plan.perYear')}</Text>
        </View>
      ) : null}
    </HeroCard>
  );
}
