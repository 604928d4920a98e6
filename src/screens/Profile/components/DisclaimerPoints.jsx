import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Siren from 'lucide-react-native/icons/siren';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

const POINTS = [
  { id: 'care', icon: HeartHandshake, tone: 'success' },
  { id: 'advisor', icon: Sparkles, tone: 'primary' },
  { id: 'clinician', icon: Stethoscope, tone: 'clinician' },
  { id: 'emergency', icon: Siren, tone: 'danger' },
];

export function DisclaimerPoints() {
  const { t } = useTranslation('profile');
  const { tw } = useAppTheme();
  return (
    <ListCard>
      {POINTS.map(({ id, icon, tone }) => (
        <ListRow
          key={id}
          icon={icon}
          tone={tone}
          title={t(`disclaimer.${id}.title`)}
          subtitle={t(`disclaimer.${id}.message`)}
          style={tw`items-start`}
        />
      ))}
    </ListCard>
  );
}
