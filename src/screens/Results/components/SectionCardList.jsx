import { View } from 'react-native';
import { ListCard, ScreenList, SectionHeader } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';

const INITIAL_SECTION_COUNT = 3;

/** A virtualized list of body systems, each a titled card of `renderRows(section)`. */
export function SectionCardList({
  sections,
  renderRows,
  onRefresh,
  ...listProps
}) {
  const { tw } = useTheme();

  return (
    <ScreenList
      data={sections}
      keyExtractor={section => section.code}
      renderItem={({ item: section }) => (
        <View style={tw`gap-2`}>
          <SectionHeader variant="overline" title={section.name} />
          <ListCard>{renderRows(section)}</ListCard>
        </View>
      )}
      initialNumToRender={INITIAL_SECTION_COUNT}
      onRefresh={onRefresh}
      contentContainerStyle={tw`gap-3`}
      {...listProps}
    />
  );
}
