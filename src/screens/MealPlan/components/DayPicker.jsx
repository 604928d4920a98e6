import { View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import {
  formatDayOfMonth,
  formatShortWeekday,
  formatWeekdayDate,
} from '../../../utils/dates';

export function DayPicker({ days, selectedIndex, onSelect }) {
  const { tw } = useAppTheme();
  return (
    <View role="radiogroup" style={tw`flex-row`}>
      {days.map(({ date }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatWeekdayDate(date)}
            hitSlop={2}
            style={[
              tw`flex-1 items-center gap-0.5 rounded-2xl py-2`,
              isSelected && tw`bg-action`,
            ]}
            onPress={() => onSelect(index)}
          >
            <Text
              variant="small"
              color={isSelected ? 'white' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {formatShortWeekday(date)}
            </Text>
            <Text
              variant="heading"
              color={isSelected ? 'white' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {formatDayOfMonth(date)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
