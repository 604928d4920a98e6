import { useDrawerStatus } from '@react-navigation/drawer';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Salad from 'lucide-react-native/icons/salad';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListRow, SignOutButton } from '../components';
import { useAppTheme } from '../context/AppThemeContext';
import { MemberSummary } from '../screens/Settings/components/MemberSummary';
import { openRoute } from './openRoute';
import { useDrawerSubtitles } from './useDrawerSubtitles';

const ROWS = [
  { name: 'BookDraw', icon: CalendarPlus, tone: 'primary' },
  { name: 'Orders', icon: TestTubes, tone: 'danger' },
  { name: 'MealPlan', icon: Salad, tone: 'success' },
  { name: 'FocusAreas', icon: Target, tone: 'clinician' },
  { name: 'Connections', icon: Watch, tone: 'warning' },
  { name: 'ScanKeychain', icon: ScanLine, tone: 'danger' },
  { name: 'Membership', icon: BadgeCheck, tone: 'primary' },
  { name: 'Settings', icon: Settings, tone: 'neutral' },
];

export function DrawerContent({ navigation }) {
  const { t } = useTranslation();
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const subtitles = useDrawerSubtitles(isOpen);

  function handleRowPress(name) {
    navigation.closeDrawer();
    openRoute(name);
  }

  return (
    <View aria-hidden={!isOpen} style={tw`flex-1 bg-card`}>
      <MemberSummary
        style={[tw`bg-primaryTint p-4`, { paddingTop: insets.top + 16 }]}
      />
      <ScrollView
        contentContainerStyle={[
          tw`grow px-4 pt-2`,
          { paddingBottom: insets.bottom + 8 },
        ]}
      >
        {ROWS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`drawer.${name}.title`)}
            subtitle={subtitles[name] || t(`drawer.${name}.subtitle`)}
            onPress={() => handleRowPress(name)}
            style={tw`py-2.5`}
          />
        ))}
        <View style={tw`grow`} />
        <SignOutButton />
      </ScrollView>
    </View>
  );
}
