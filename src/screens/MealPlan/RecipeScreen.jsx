import Clock from 'lucide-react-native/icons/clock';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../api/account';
import { useGetMealPlanQuery } from '../../api/mealPlans';
import {
  Badge,
  Button,
  Card,
  HeroCard,
  ListCard,
  Notice,
  PageTitle,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { formatWeekday } from '../../utils/dates';
import { CurrentPlan } from './components/CurrentPlan';
import { DishIllustration } from './components/DishIllustration';
import { NutritionRow } from './components/NutritionRow';
import { getAmount } from './shoppingText';
import { findMeal, useMealSwap } from './useMealSwap';

function RecipeHeading({ meal, date }) {
  const { t } = useTranslation('mealPlan');
  const { tw } = useAppTheme();
  return (
    <>
      <HeroCard style={tw`items-center py-4`}>
        <DishIllustration meal={meal} size={150} />
      </HeroCard>
      <PageTitle
        overline={t('recipe.overline', {
          day: formatWeekday(date),
          mealType: t(`mealTypes.${meal.mealType}`),
        })}
        title={meal.name}
      />
      <View style={tw`flex-row flex-wrap gap-1.5`}>
        <Badge
          icon={Clock}
          tone="primary"
          label={t('recipe.minutes', { minutes: meal.minutes })}
        />
        {meal.allergens.map(allergen => (
          <Badge
            key={allergen}
            tone="warning"
            label={t('recipe.contains', {
              allergen: t(
                `profile:questions.allergies.options.${allergen}`,
              ).toLowerCase(),
            })}
          />
        ))}
      </View>
    </>
  );
}

function IngredientList({ ingredients }) {
  const { tw } = useAppTheme();
  const { unitSystem } = useAccount();
  return (
    <ListCard>
      {ingredients.map(ingredient => (
        <View
          key={ingredient.id}
          accessible
          style={tw`flex-row justify-between gap-3 py-3`}
        >
          <Text style={tw`shrink`}>{ingredient.name}</Text>
          <Text weight="semibold">{getAmount(ingredient, unitSystem)}</Text>
        </View>
      ))}
    </ListCard>
  );
}

function StepList({ steps }) {
  const { tw } = useAppTheme();
  return (
    <Card style={tw`gap-4`}>
      {steps.map((step, index) => (
        <View key={step} accessible style={tw`flex-row items-start gap-3`}>
          <Badge tone="primary" label={String(index + 1)} />
          <Text style={tw`flex-1`}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

function RecipeDetails({ meal, date }) {
  const { t } = useTranslation('mealPlan');
  return (
    <>
      <RecipeHeading meal={meal} date={date} />
      <NutritionRow nutrition={meal.nutrition} />
      <Notice
        tone="success"
        icon={Sparkles}
        title={t('recipe.reasons')}
        message={meal.reasons.join(' ')}
      />
      <SectionHeader
        title={t('recipe.ingredients')}
        detail={t('recipe.portion')}
      />
      <IngredientList ingredients={meal.ingredients} />
      <SectionHeader title={t('recipe.steps')} />
      <StepList steps={meal.steps} />
      <Text variant="caption" color="muted">
        {t('recipe.footnote')}
      </Text>
    </>
  );
}

export function RecipeScreen({ route }) {
  const { dayIndex, mealType } = route.params;
  const { t } = useTranslation('mealPlan');
  const planQuery = useGetMealPlanQuery();
  const planId = planQuery.currentData?.plan?.id;
  const { swapMeal, isSwapping, canSwap } = useMealSwap({
    planId,
    dayIndex,
    mealType,
  });

  return (
    <Screen
      title={t('recipe.title')}
      footer={
        planId &&
        canSwap && (
          <Button
            icon={Shuffle}
            variant="tinted"
            label={t('meal.swap')}
            isLoading={isSwapping}
            onPress={swapMeal}
          />
        )
      }
    >
      <CurrentPlan query={planQuery}>
        {plan => (
          <RecipeDetails
            meal={findMeal(plan, dayIndex, mealType)}
            date={plan.days[dayIndex].date}
          />
        )}
      </CurrentPlan>
    </Screen>
  );
}
