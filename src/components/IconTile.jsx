import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';

/** An icon on a tinted square. Besides the palette's tones, `tone` can be `selected` or `onHero`. */
export function IconTile({ icon: Icon, tone = 'primary', size = 40 }) {
  const { tw, colors } = useAppTheme();
  const solidBackground = { selected: 'bg-action', onHero: 'bg-white/15' }[
    tone
  ];

  return (
    <View
      style={[
        tw`items-center justify-center ${solidBackground ?? `bg-${tone}Tint`}`,
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon
        size={size / 2}
        color={solidBackground ? colors.white : colors[tone]}
      />
    </View>
  );
}
