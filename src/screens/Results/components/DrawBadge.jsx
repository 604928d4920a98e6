import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

/** The count of a draw's out-of-range results; red if one is critical. */
export function DrawBadge({ draw }) {
  const { t } = useTranslation('results');
  if (draw.outOfRangeCount > 0) {
    const isCritical = draw.criticalCount > 0;
    return (
      <Badge
        tone={isCritical ? 'danger' : 'warning'}
        icon={isCritical ? TriangleAlert : undefined}
        label={t('draw.outOfRange', { count: draw.outOfRangeCount })}
      />
    );
  }
  return draw.inRangeCount === draw.resultCount ? (
    <Badge tone="success" label={t('draw.allInRange')} />
  ) : (
    <Badge label={t('draw.noneFlagged')} />
  );
}
