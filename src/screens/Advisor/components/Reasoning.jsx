import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Text, Touchable } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

export function Reasoning({ steps }) {
  const { t } = useTranslation('advisor');
  const { tw, colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <View style={!isExpanded && tw`-mb-3`}>
      <Divider />
      <Touchable
        aria-expanded={isExpanded}
        style={tw`min-h-11 flex-row items-center gap-2`}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Lightbulb size={16} color={colors.clinician} />
        <Text variant="label" style={tw`flex-1 text-[14px]`}>
          {t('answer.reasoning')}
        </Text>
        <Chevron size={18} color={colors.muted} />
      </Touchable>
      {isExpanded &&
        steps.map((step, index) => (
          <View key={index} style={tw`mb-0.5 flex-row gap-1`}>
            <Text variant="caption" color="muted" style={tw`min-w-3.5`}>
              {`${index + 1}.`}
            </Text>
            <Text variant="caption" color="muted" style={tw`flex-1`}>
              {step}
            </Text>
          </View>
        ))}
    </View>
  );
}
