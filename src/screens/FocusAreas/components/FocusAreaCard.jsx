import Baby from 'lucide-react-native/icons/baby';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Orbit from 'lucide-react-native/icons/orbit';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, SwitchRow, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

const DEPTHS = ['light', 'standard', 'deep'];

const APPEARANCES = {
  longevity: { icon: Hourglass, tone: 'success' },
  energy: { icon: Zap, tone: 'warning' },
  sleep: { icon: Moon, tone: 'clinician' },
  heart: { icon: Heart, tone: 'danger' },
  metabolic: { icon: Flame, tone: 'warning' },
  fertility: { icon: Baby, tone: 'primary' },
  hormones: { icon: Orbit, tone: 'clinician' },
  fitness: { icon: Dumbbell, tone: 'success' },
};

export function FocusAreaCard({ setting, onChange }) {
  const { t } = useTranslation('focusAreas');
  const { tw } = useAppTheme();
  const title = t(`areas.${setting.area}.title`);

  return (
    <Card style={tw`py-0`}>
      <SwitchRow
        {...APPEARANCES[setting.area]}
        title={title}
        subtitle={t(`areas.${setting.area}.subtitle`)}
        value={setting.enabled}
        onChange={enabled => onChange({ ...setting, enabled })}
      />
      {setting.enabled && (
        <View style={tw`gap-2 pb-3`}>
          <View
            role="radiogroup"
            aria-label={t('depthLabel', { area: title })}
            style={tw`flex-row flex-wrap gap-2`}
          >
            {DEPTHS.map(depth => (
              <Chip
                key={depth}
                label={t(`depths.${depth}.label`)}
                isSelected={depth === setting.depth}
                onPress={() => onChange({ ...setting, depth })}
                style={tw`grow px-3`}
              />
            ))}
          </View>
          <Text variant="caption" color="muted">
            {t(`depths.${setting.depth}.description`)}
          </Text>
        </View>
      )}
    </Card>
  );
}
