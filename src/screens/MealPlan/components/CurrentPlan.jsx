import { useNavigation } from '@react-navigation/native';
import Salad from 'lucide-react-native/icons/salad';
import { useTranslation } from 'react-i18next';
import { EmptyView, QueryState } from '../../../components';
import { UncheckedAllergyNotice } from './UncheckedAllergyNotice';

/** Renders `children(plan)` under the allergy warning, or why there is no plan to show. */
export function CurrentPlan({ query, children }) {
  const { t } = useTranslation('mealPlan');
  const navigation = useNavigation();
  const outdatedReason = query.currentData?.outdatedReason;
  return (
    <QueryState
      query={query}
      isEmpty={overview => !overview.plan}
      empty={
        <EmptyView
          icon={Salad}
          tone="success"
          title={t('missing.title')}
          message={outdatedReason && t(`outdated.${outdatedReason}`)}
          action={{
            label: t('missing.action'),
            onPress: () => navigation.goBack(),
          }}
        />
      }
    >
      {overview => (
        <>
          <UncheckedAllergyNotice allergies={overview.uncheckedAllergies} />
          {children(overview.plan)}
        </>
      )}
    </QueryState>
  );
}
