import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  HeroCard,
  ListCard,
  ListRow,
  Notice,
  SectionHeader,
  Text,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatDayMonth, toDateString } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { ClinicianNote } from '../../Advisor/components/ClinicianNote';
import { DayPicker } from './DayPicker';
import { MealCard } from './MealCard';
import { NutritionRow } from './NutritionRow';

function PlanHero({ plan }) {
  const { t } = useTranslation('mealPlan');
  const { tw } = useAppTheme();
  return (
    <HeroCard style={tw`gap-1`}>
      <Text variant="overline" color="onHeroMuted">
        {t('week.range', {
          start: formatDayMonth(plan.days[0].date),
          end: formatDayMonth(plan.days.at(-1).date),
        })}
      </Text>
      <Text role="heading" variant="title" color="white">
        {t('week.calorieTarget', {
          calories: formatNumber(plan.calorieTarget, 0),
        })}
      </Text>
      <Text color="onHeroMuted">{plan.summary}</Text>
      {plan.isReviewed && (
        <Badge
          icon={Stethoscope}
          tone="clinician"
          label={t('week.reviewed')}
          style={tw`mt-2 self-start`}
        />
      )}
    </HeroCard>
  );
}

function EmphasisList({ emphases }) {
  const { t } = useTranslation('mealPlan');
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('week.focus')} />
      <ListCard>
        {emphases.map(({ nutrient, label, cause, markerCode }) => (
          <ListRow
            key={nutrient}
            title={label}
            subtitle={t('week.cause', { cause })}
            {...(markerCode
              ? {
                  icon: FlaskConical,
                  tone: 'warning',
                  onPress: () =>
                    navigation.navigate('BiomarkerDetail', { markerCode }),
                }
              : { icon: Target, tone: 'success' })}
          />
        ))}
      </ListCard>
    </>
  );
}

export function PlanWeek({ plan }) {
  const { t } = useTranslation('mealPlan');
  const today = toDateString(new Date());
  const todayIndex = plan.days.findIndex(({ date }) => date === today);
  const [dayIndex, setDayIndex] = useState(Math.max(todayIndex, 0));
  const day = plan.days[dayIndex];

  return (
    <>
      {plan.days.at(-1).date < today && <Notice message={t('week.ended')} />}
      <PlanHero plan={plan} />
      <ClinicianNote note={plan.clinicianNote} />
      <DayPicker
        days={plan.days}
        selectedIndex={dayIndex}
        onSelect={setDayIndex}
      />
      {day.meals.map(meal => (
        <MealCard
          key={`${dayIndex}-${meal.mealType}`}
          planId={plan.id}
          dayIndex={dayIndex}
          meal={meal}
        />
      ))}
      <SectionHeader title={t('week.dayTotal')} />
      <NutritionRow nutrition={day.nutrition} />
      {plan.emphases.length > 0 && <EmphasisList emphases={plan.emphases} />}
    </>
  );
}
