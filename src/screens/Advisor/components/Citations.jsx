import Activity from 'lucide-react-native/icons/activity';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smile from 'lucide-react-native/icons/smile';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, getFlagTone, Touchable } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { openRoute } from '../../../navigation/openRoute';
import { formatDayMonth } from '../../../utils/dates';

const KINDS = {
  result: {
    icon: FlaskConical,
    open: markerCode => openRoute('BiomarkerDetail', { markerCode }),
  },
  wearable: {
    icon: Activity,
    open: metric => openRoute('WearableTrend', { metric }),
  },
  vitality: { icon: Activity, open: () => openRoute('VitalityDetail') },
  check_in: { icon: Smile, open: () => openRoute('CheckIn') },
  log: { icon: NotebookPen, open: category => openRoute('Log', { category }) },
};

function CitationChip({ citation }) {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  const { kind, subject, label, value, unit, flag, measuredOn, periodDays } =
    citation;
  const period = periodDays
    ? t('answer.days', { count: periodDays })
    : formatDayMonth(measuredOn);
  const description = [
    `${label} ${value} ${unit}`.trim(),
    flag && t(`status.${flag}`),
    period,
  ];

  return (
    <Touchable
      aria-label={description.filter(Boolean).join(', ')}
      hitSlop={{ top: 6, bottom: 6 }}
      style={tw`max-w-full py-1`}
      onPress={() => KINDS[kind].open(subject)}
    >
      <Badge
        icon={subject === 'sleep' ? Moon : KINDS[kind].icon}
        tone={getFlagTone(flag)}
        label={t('answer.citation', { label, value, period })}
      />
    </Touchable>
  );
}

export function Citations({ citations }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`-my-1 flex-row flex-wrap gap-x-1.5`}>
      {citations.map(citation => (
        <CitationChip
          key={`${citation.kind}:${citation.subject}`}
          citation={citation}
        />
      ))}
    </View>
  );
}
