import { View } from 'react-native';
import { ListCard, ScreenList, SectionHeader } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

const INITIAL_SECTION_COUNT = 3;

/** A virtualized list of body systems, each a titled card of `renderRows(section)`. */
export function SectionCardList({
  sections,
  renderRows,
  onRefresh,
  ...listProps
}) {
  const { tw } = useAppTheme();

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
