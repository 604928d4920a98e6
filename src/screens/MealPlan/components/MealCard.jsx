import { useNavigation } from '@react-navigation/native';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Divider,
  IconButton,
  Text,
  Touchable,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatNumber } from '../../../utils/numbers';
import { useMealSwap } from '../useMealSwap';
import { DishIllustration } from './DishIllustration';

export function MealCard({ planId, dayIndex, meal }) {
  const { t } = useTranslation('mealPlan');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const { mealType, name, minutes, nutrition, reasons } = meal;
  const { swapMeal, isSwapping, canSwap } = useMealSwap({
    planId,
    dayIndex,
    mealType,
  });

  return (
    <Card style={tw`p-0`}>
      <Touchable
        style={tw`flex-row items-center gap-3 p-3`}
        onPress={() => navigation.navigate('Recipe', { dayIndex, mealType })}
      >
        <DishIllustration meal={meal} size={80} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="overline" color="muted">
            {t(`mealTypes.${mealType}`)}
          </Text>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="muted">
            {t('meal.facts', {
              minutes,
              calories: formatNumber(nutrition.calories, 0),
            })}
          </Text>
        </View>
      </Touchable>
      <Divider />
      <View style={tw`min-h-12 flex-row items-center gap-1 pl-4 pr-2`}>
        <Text variant="caption" color="success" style={tw`flex-1 py-2`}>
          {reasons[0]}
        </Text>
        {canSwap && (
          <IconButton
            icon={Shuffle}
            variant="plain"
            label={t('meal.swapNamed', { name })}
            disabled={isSwapping}
            onPress={swapMeal}
          />
        )}
      </View>
    </Card>
  );
}
