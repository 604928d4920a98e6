import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** An icon on a tinted square. Besides the palette's tones, `tone` can be `selected` or `onHero`. */
export function IconTile({ icon: Icon, tone = 'primary', size = 40 }) {
  const { tw, colors } = useTheme();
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
