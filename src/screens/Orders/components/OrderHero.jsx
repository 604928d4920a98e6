import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard, IconTile, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { describeStatus } from '../orderText';
import { STATUS_APPEARANCES } from '../statusAppearance';

export function OrderHero({ order, eyebrow, children }) {
  const { t } = useTranslation('orders');
  const { tw } = useAppTheme();
  const { title, message } = describeStatus(order);

  return (
    <HeroCard style={tw`gap-1`}>
      <View style={tw`mb-2 flex-row items-center gap-3`}>
        <IconTile icon={STATUS_APPEARANCES[order.status].icon} tone="onHero" />
        <Text variant="overline" color="onHeroMuted" style={tw`flex-1`}>
          {eyebrow ?? t(`status.${order.status}.label`)}
        </Text>
      </View>
      <Text role="heading" variant="title" color="white">
        {title}
      </Text>
      <Text color="onHeroMuted">{message}</Text>
      {children}
    </HeroCard>
  );
}
