import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

/** A selectable card. `layout` is `row`, or `tile` for cards side by side. */
export function ChoiceCard({
  label,
  description,
  icon: Icon,
  isSelected,
  role = 'radio',
  layout = 'row',
  style,
  ...cardProps
}) {
  const { tw, colors } = useAppTheme();
  const isRow = layout === 'row';
  const Indicator = isSelected ? CircleCheck : Circle;

  return (
    <Card
      role={role}
      aria-checked={isSelected}
      style={[
        isRow
          ? tw`min-h-14 flex-row items-center gap-3 py-3`
          : tw`flex-1 gap-2`,
        isSelected && [
          tw`border-primary bg-primaryTint`,
          { boxShadow: `inset 0 0 0 1px ${colors.primary}` },
        ],
        style,
      ]}
      {...cardProps}
    >
      {Icon && isRow && (
        <IconTile icon={Icon} tone={isSelected ? 'selected' : 'neutral'} />
      )}
      {Icon && !isRow && (
        <Icon size={24} color={isSelected ? colors.primary : colors.muted} />
      )}
      <View style={isRow && tw`flex-1`}>
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="neutral">
            {description}
          </Text>
        ) : null}
      </View>
      {isRow && (
        <Indicator
          size={22}
          color={isSelected ? colors.primary : colors.outline}
        />
      )}
    </Card>
  );
}
