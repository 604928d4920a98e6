import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-action', color: 'white' },
  secondary: { classes: 'bg-card border border-border', color: 'text' },
  tinted: { classes: 'bg-primaryTint', color: 'primary' },
  danger: { classes: 'bg-dangerAction', color: 'white' },
  dangerOutline: { classes: 'bg-card border border-border', color: 'danger' },
  onHero: { classes: 'bg-white', color: 'brand' },
  black: { classes: 'bg-black', color: 'white' },
  white: { classes: 'bg-white', color: 'black' },
  link: { classes: 'px-1 min-h-11', color: 'primary' },
};

const SIZES = {
  regular: { classes: 'min-h-13 rounded-xl px-4', textVariant: 'button' },
  small: { classes: 'min-h-11 rounded-xl px-3', textVariant: 'label' },
  pill: { classes: 'min-h-11 rounded-full px-4', textVariant: 'label' },
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { tw, colors } = useAppTheme();
  const { classes, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        tw`flex-row items-center justify-center gap-2 py-2 ${SIZES[size].classes} ${classes}`,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {Icon && !isLoading && <Icon size={18} color={colors[color]} />}
      <Text
        variant={SIZES[size].textVariant}
        color={color}
        style={tw`shrink text-center`}
      >
        {label}
      </Text>
    </Touchable>
  );
}
