import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill. `role` is `radio` (one of a set), `checkbox` (shows a check mark) or `button`. */
export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'radio',
  style,
  ...touchableProps
}) {
  const { tw, colors } = useAppTheme();
  const Icon = role === 'checkbox' && isSelected ? Check : icon;
  const color = isSelected ? 'white' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[
        tw`min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1`,
        isSelected ? tw`border-action bg-action` : tw`border-border bg-card`,
        style,
      ]}
      {...touchableProps}
    >
      {Icon && <Icon size={16} color={colors[color]} />}
      <Text weight="medium" color={color} style={tw`shrink text-[14px]`}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Scrolls the chip of `value` to the middle of the bar, which spans the window. */
function useCenteredChip(value) {
  const { width: barWidth } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const layoutsByValue = useRef(new Map());

  useEffect(() => {
    const layout = layoutsByValue.current.get(value);
    if (layout) {
      const x = Math.max(layout.x + (layout.width - barWidth) / 2, 0);
      scrollViewRef.current.scrollTo({ x });
    }
  }, [barWidth, value]);

  function storeLayout(chipValue, event) {
    layoutsByValue.current.set(chipValue, event.nativeEvent.layout);
  }

  return { scrollViewRef, storeLayout };
}

/** A horizontally scrolling single choice that extends over the screen's gutters. */
export function ChipBar({ options, value, onChange, leading }) {
  const { tw } = useAppTheme();
  const { scrollViewRef, storeLayout } = useCenteredChip(value);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 shrink-0 grow-0`}
      contentContainerStyle={tw`items-center gap-2 px-4`}
    >
      {leading}
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onLayout={event => storeLayout(option.value, event)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
