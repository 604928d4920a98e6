import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

export function UncheckedAllergyNotice({ allergies }) {
  const { t } = useTranslation('mealPlan');
  return allergies.length > 0 ? (
    <Notice
      tone="warning"
      title={t('allergies.uncheckedTitle', { names: allergies.join(', ') })}
      message={t('allergies.uncheckedMessage')}
    />
  ) : null;
}
