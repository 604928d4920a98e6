import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Salad from 'lucide-react-native/icons/salad';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { hasAccess } from '../membershipStatus';
import { PanelSheet } from './PanelSheet';

const BENEFITS = [
  { key: 'advisor', icon: Sparkles, tone: 'primary' },
  { key: 'clinician', icon: Stethoscope, tone: 'clinician' },
  { key: 'meals', icon: Salad, tone: 'success' },
];

function getBaselineState(membership) {
  if (!hasAccess(membership)) {
    return 'offered';
  }
  return membership.baselineUsedForPeriod ? 'used' : 'available';
}

export function PlanBenefits({ membership }) {
  const { t } = useTranslation('membership');
  const [isBaselineOpen, setIsBaselineOpen] = useState(false);
  const { baseline } = membership;

  return (
    <>
      <SectionHeader variant="overline" title={t('benefits.title')} />
      <ListCard>
        <ListRow
          icon={FlaskConical}
          title={t('benefits.baseline.title')}
          subtitle={t(`benefits.baseline.${getBaselineState(membership)}`, {
            markerCount: baseline.markerNames.length,
          })}
          onPress={() => setIsBaselineOpen(true)}
        />
        {BENEFITS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`benefits.${key}.title`)}
            subtitle={t(`benefits.${key}.subtitle`)}
          />
        ))}
      </ListCard>
      {isBaselineOpen && (
        <PanelSheet panel={baseline} onClose={() => setIsBaselineOpen(false)} />
      )}
    </>
  );
}
