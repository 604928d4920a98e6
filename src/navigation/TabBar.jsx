import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient, Text, Touchable } from '../components';
import { useAppTheme } from '../context/AppThemeContext';
import { getTabRootName, openRoute } from './openRoute';

export const TAB_BAR_HEIGHT = 56;

const TAB_ICONS = {
  Home: House,
  Results: FlaskConical,
  NextSteps: ListChecks,
  Log: NotebookPen,
};

function TabItem({ name, isSelected, children, ...touchableProps }) {
  const { t } = useTranslation();
  const { tw } = useAppTheme();
  return (
    <Touchable
      style={tw`flex-1 items-center justify-end gap-0.5 pb-1`}
      {...touchableProps}
    >
      {children}
      <Text
        variant="small"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'primary' : 'muted'}
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        style={tw`shrink-0`}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

function AdvisorButton() {
  const { tw, colors } = useAppTheme();
  return (
    <TabItem name="Advisor" onPress={() => openRoute('Advisor')}>
      <Gradient
        name="advisor"
        style={[
          tw`h-14 w-14 items-center justify-center rounded-full`,
          { boxShadow: '0 4px 14px rgba(99, 70, 237, 0.35)' },
        ]}
      >
        <Sparkles size={24} color={colors.white} />
      </Gradient>
    </TabItem>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { tw, colors } = useAppTheme();
  const activeTab = state.routes[state.index];
  const rootName = getTabRootName(activeTab.name);
  if ((getFocusedRouteNameFromRoute(activeTab) ?? rootName) !== rootName) {
    return null;
  }

  function renderTab({ name }) {
    const Icon = TAB_ICONS[name];
    const isSelected = name === activeTab.name;
    return (
      <TabItem
        key={name}
        name={name}
        role="tab"
        aria-selected={isSelected}
        isSelected={isSelected}
        onPress={() => navigation.navigate(name)}
      >
        <Icon size={24} color={isSelected ? colors.primary : colors.muted} />
      </TabItem>
    );
  }

  return (
    <View
      style={[
        tw`absolute inset-x-0 bottom-0 flex-row rounded-t-[20px] bg-card px-1`,
        {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingBottom: insets.bottom,
          boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.08)',
        },
      ]}
    >
      <View role="tablist" style={tw`flex-2 flex-row`}>
        {state.routes.slice(0, 2).map(renderTab)}
      </View>
      <AdvisorButton />
      <View role="tablist" style={tw`flex-2 flex-row`}>
        {state.routes.slice(2).map(renderTab)}
      </View>
    </View>
  );
}
