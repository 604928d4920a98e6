import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

export function HoldReasons({ reasons }) {
  const { t } = useTranslation('reviews');
  const { tw } = useAppTheme();
  return reasons.length > 0 ? (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {reasons.map(reason => (
        <Badge
          key={reason}
          tone="clinician"
          label={t([`reasons.${reason}`, 'reasons.other'])}
        />
      ))}
    </View>
  ) : null;
}
