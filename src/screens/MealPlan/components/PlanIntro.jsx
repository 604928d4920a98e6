import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard, ListCard, ListRow, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useOpenFoodProfile } from '../useOpenFoodProfile';
import { DishIllustration } from './DishIllustration';

const DECORATIVE_DISHES = [
  {
    mealType: 'breakfast',
    size: 72,
    colors: ['cream', 'purple', 'pink', 'tan'],
  },
  { mealType: 'lunch', size: 100, colors: ['tan', 'green', 'red', 'lime'] },
  {
    mealType: 'dinner',
    size: 72,
    colors: ['brown', 'coral', 'green', 'yellow'],
  },
];

export function PlanIntro() {
  const { t } = useTranslation('mealPlan');
  const { tw } = useAppTheme();
  const openFoodProfile = useOpenFoodProfile();

  function getRowText(key) {
    return {
      title: t(`intro.${key}.title`),
      subtitle: t(`intro.${key}.subtitle`),
    };
  }

  return (
    <>
      <HeroCard style={tw`items-center gap-2 py-7`}>
        <View style={tw`mb-2 flex-row items-center gap-1`}>
          {DECORATIVE_DISHES.map(({ mealType, size, colors }) => (
            <DishIllustration
              key={mealType}
              size={size}
              meal={{
                mealType,
                name: mealType,
                ingredients: colors.map(color => ({ color })),
              }}
            />
          ))}
        </View>
        <Text
          role="heading"
          variant="subtitle"
          color="white"
          style={tw`text-center`}
        >
          {t('intro.title')}
        </Text>
        <Text color="onHeroMuted" style={tw`text-center`}>
          {t('intro.message')}
        </Text>
      </HeroCard>
      <ListCard>
        <ListRow icon={FlaskConical} {...getRowText('results')} />
        <ListRow icon={Target} tone="clinician" {...getRowText('portions')} />
        <ListRow
          icon={ShieldCheck}
          tone="success"
          onPress={openFoodProfile}
          {...getRowText('exclusions')}
        />
      </ListCard>
    </>
  );
}
