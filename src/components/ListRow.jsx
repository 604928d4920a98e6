import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Switch, View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { useLayoutSize } from '../theme/useLayoutSize';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * With `onPress` the row is a button, and `trailing` defaults to a chevron.
 * With very large text, the icon is dropped and `trailing` moves below the text.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  maxTitleLines,
  trailing,
  style,
  ...containerProps
}) {
  const { tw, colors } = useAppTheme();
  const { isStacked } = useLayoutSize();
  const Container = containerProps.onPress ? Touchable : View;
  const chevron = containerProps.onPress && (
    <ChevronRight size={18} color={colors.muted} />
  );

  return (
    <Container
      style={[tw`min-h-14 flex-row items-center gap-3 py-3`, style]}
      {...containerProps}
    >
      {icon && !isStacked && <IconTile icon={icon} tone={tone} />}
      <View style={tw`flex-1`}>
        <Text variant="label" color={titleColor} numberOfLines={maxTitleLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {isStacked && trailing ? (
          <View style={tw`mt-2 items-start`}>{trailing}</View>
        ) : null}
      </View>
      {trailing === undefined ? chevron : !isStacked && trailing}
    </Container>
  );
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.action }}
          thumbColor={colors.white}
        />
      }
    />
  );
}
