import GlassWater from 'lucide-react-native/icons/glass-water';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  BottomSheet,
  Notice,
  SectionHeader,
  Text,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

/** What a panel measures. */
export function PanelSheet({ panel, footer, onClose }) {
  const { t } = useTranslation('membership');
  const { tw } = useAppTheme();

  return (
    <BottomSheet isOpen title={panel.name} footer={footer} onClose={onClose}>
      <Text color="muted">{panel.summary}</Text>
      <SectionHeader
        variant="overline"
        title={t('markerCount', { count: panel.markerNames.length })}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {panel.markerNames.map(name => (
          <Badge key={name} label={name} style={tw`px-3 py-1.5`} />
        ))}
      </View>
      {panel.fastingHours > 0 && (
        <Notice
          icon={GlassWater}
          message={t('fasting', { hours: panel.fastingHours })}
        />
      )}
    </BottomSheet>
  );
}
