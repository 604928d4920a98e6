import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

/** A chart's values as a list behind a toggle. Each row is `{ label, detail, value }`. */
export function ValueTable({ rows }) {
  const { t } = useTranslation('wearables');
  const { tw } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <Button
        variant="link"
        size="small"
        label={t(isExpanded ? 'table.hide' : 'table.show')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={tw`-mx-1 self-start`}
      />
      {isExpanded &&
        rows.map(({ label, detail, value }) => (
          <View
            key={label}
            accessible
            style={tw`flex-row items-center gap-3 border-t border-border py-2.5`}
          >
            <Text>{label}</Text>
            <Text variant="caption" color="muted" style={tw`flex-1`}>
              {detail}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
    </View>
  );
}
