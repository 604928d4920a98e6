import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatNumber } from '../../../utils/numbers';

const FIELDS = ['calories', 'protein', 'carbohydrate', 'fat', 'fiber'];

export function NutritionRow({ nutrition }) {
  const { t } = useTranslation('mealPlan');
  const { tw } = useAppTheme();
  return (
    <Card style={tw`flex-row flex-wrap justify-between gap-2 py-3`}>
      {FIELDS.map(field => (
        <View key={field} accessible style={tw`items-center`}>
          <Text variant="label">
            {field === 'calories'
              ? formatNumber(nutrition.calories, 0)
              : t('nutrition.grams', { amount: nutrition[field] })}
          </Text>
          <Text variant="caption" color="muted">
            {t(`nutrition.${field}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
