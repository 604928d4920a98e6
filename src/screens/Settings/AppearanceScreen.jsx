import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ChoiceField, Screen } from '../../components';
import { appearanceChanged, selectAppearance } from '../../store/preferences';

const ICONS_BY_APPEARANCE = { system: Smartphone, light: Sun, dark: Moon };

export function AppearanceScreen() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const options = Object.entries(ICONS_BY_APPEARANCE).map(([value, icon]) => ({
    value,
    icon,
    ...t(`appearance.${value}`, { returnObjects: true }),
  }));

  return (
    <Screen title={t('rows.Appearance.title')}>
      <ChoiceField
        options={options}
        value={appearance}
        onChange={value => dispatch(appearanceChanged(value))}
      />
    </Screen>
  );
}
