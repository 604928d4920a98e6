import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileUp from 'lucide-react-native/icons/file-up';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ListCard, ListRow } from '../../../components';
import { DrawPicker } from './DrawPicker';

const TOOLS = [
  { route: 'CompareDraws', key: 'compare', icon: ArrowLeftRight },
  { route: 'DoctorSummary', key: 'doctorSummary', icon: Stethoscope },
  { route: 'ImportedReports', key: 'imported', icon: FileUp },
];

export function DrawMenuSheet({ drawsQuery, onClose }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <BottomSheet isOpen title={t('menu.title')} onClose={onClose}>
      <ListCard>
        {TOOLS.map(({ route, key, icon }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`menu.${key}`)}
            onPress={() => openScreen(route)}
          />
        ))}
      </ListCard>
      <DrawPicker
        drawsQuery={drawsQuery}
        onSelect={collectedOn => openScreen('DrawDetail', { collectedOn })}
      />
    </BottomSheet>
  );
}
