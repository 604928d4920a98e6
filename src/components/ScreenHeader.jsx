import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { useLayoutSize } from '../theme/useLayoutSize';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackButton({ onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('actions.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

function MenuButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Menu}
      label={t('actions.openMenu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

/** `variant` is `back` (centered title), `menu` (a tab's large title) or `plain` (large title, no button). */
export function ScreenHeader({ variant, title, eyebrow, right, onBack }) {
  const { tw } = useAppTheme();
  const isCentered = variant === 'back';
  const { isNarrow } = useLayoutSize();
  const eyebrowVariant = isNarrow ? 'heading' : 'subtitle';
  const largeVariant = eyebrow ? eyebrowVariant : 'title';

  return (
    <View style={tw`min-h-15 flex-row items-center gap-3 px-4 py-2`}>
      {variant === 'back' && <BackButton onPress={onBack} />}
      {variant === 'menu' && <MenuButton />}
      <View style={tw.style('flex-1', isCentered && 'items-center')}>
        {eyebrow ? (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {eyebrow}
          </Text>
        ) : null}
        {title ? (
          <Text
            role="heading"
            variant={isCentered ? 'heading' : largeVariant}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={isCentered && tw`text-center`}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={tw`min-w-11 flex-row justify-end gap-2`}>{right}</View>
    </View>
  );
}
