import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Text } from './Text';

const STATUSES = {
  low: { tone: 'warning', icon: ArrowDown },
  normal: { tone: 'success', icon: Check },
  high: { tone: 'warning', icon: ArrowUp },
  critical: { tone: 'danger', icon: TriangleAlert },
};

/** The tone of a cited value; `primary` for one without a flag. */
export function getFlagTone(flag) {
  return STATUSES[flag]?.tone ?? 'primary';
}

export function Badge({ label, icon: Icon, tone = 'neutral', style }) {
  const { tw, colors } = useAppTheme();
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1 bg-${tone}Tint`,
        style,
      ]}
    >
      {Icon && <Icon size={12} strokeWidth={2.5} color={colors[tone]} />}
      <Text variant="small" color={tone} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}

/** A result's flag as a word and an icon. Renders nothing for a result without a flag. */
export function StatusBadge({ flag, isCritical = false, style }) {
  const { t } = useTranslation();
  const status = isCritical ? 'critical' : flag;
  if (!status) {
    return null;
  }
  return (
    <Badge label={t(`status.${status}`)} style={style} {...STATUSES[status]} />
  );
}
