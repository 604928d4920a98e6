import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import { Notice } from '../../../components';
import { useOpenFoodProfile } from '../useOpenFoodProfile';
import { UncheckedAllergyNotice } from './UncheckedAllergyNotice';

const REVIEW_STATES = ['held', 'rejected', 'withdrawn'];

export function PlanNotices({ overview, hasAccess, creation }) {
  const { t } = useTranslation('mealPlan');
  const navigation = useNavigation();
  const openFoodProfile = useOpenFoodProfile();
  const { latestState, outdatedReason } = overview;

  function reviewProfile() {
    creation.reset();
    openFoodProfile();
  }

  return (
    <>
      {creation.error?.code === 'too_few_recipes' && (
        <Notice
          tone="warning"
          message={getErrorMessage(creation.error)}
          action={{ label: t('allergies.review'), onPress: reviewProfile }}
        />
      )}
      {REVIEW_STATES.includes(latestState) && (
        <Notice
          tone="clinician"
          icon={Stethoscope}
          title={t(`${latestState}.title`)}
          message={t(`${latestState}.message`)}
        />
      )}
      {outdatedReason && (
        <Notice
          tone="warning"
          title={t('outdated.title')}
          message={t(`outdated.${outdatedReason}`)}
        />
      )}
      {!hasAccess && (
        <Notice
          icon={Lock}
          message={t('create.lapsed')}
          action={{
            label: t('states.lapsedAction'),
            onPress: () => navigation.navigate('Membership'),
          }}
        />
      )}
      {hasAccess && overview.needsAllergyAnswer && (
        <Notice
          title={t('allergies.questionTitle')}
          message={t('allergies.questionMessage')}
        />
      )}
      {hasAccess && overview.remainingPlanCount === 0 && (
        <Notice
          title={t('create.limitTitle')}
          message={t('create.limitMessage')}
        />
      )}
      <UncheckedAllergyNotice allergies={overview.uncheckedAllergies} />
    </>
  );
}
