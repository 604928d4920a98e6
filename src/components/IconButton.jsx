import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 9;

const VARIANTS = {
  outline: { classes: 'bg-card border border-border', color: 'text' },
  primary: { classes: 'bg-action', color: 'white' },
  plain: { classes: '', color: 'muted' },
};

/** A round 44 pt button. `label` is its accessible name. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'outline',
  badgeCount = 0,
  style,
  ...touchableProps
}) {
  const { tw, colors } = useAppTheme();
  const { classes, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        tw`h-11 w-11 items-center justify-center rounded-full ${classes}`,
        style,
      ]}
      {...touchableProps}
    >
      <Icon size={20} color={colors[color]} />
      {badgeCount > 0 && (
        <View
          style={tw`absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-action px-1`}
        >
          <Text variant="small" color="white" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
