import { useMemo } from 'react';
import { View } from 'react-native';
import { ScreenList, SectionHeader, SkeletonList } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { getSectionTitle } from '../entryText';
import { EntryRow } from './EntryRow';

/** Marks where sections start and end. One list item per entry keeps a long section virtualized. */
function buildRows(entries) {
  const now = new Date();
  const titles = entries.map(entry => getSectionTitle(entry.at, now));
  return entries.map((entry, index) => ({
    entry,
    sectionTitle: titles[index] === titles[index - 1] ? null : titles[index],
    isLast: titles[index] !== titles[index + 1],
  }));
}

export function EntryList({
  entries,
  header,
  isLoadingMore,
  onEndReached,
  onRefresh,
  onOpenEntry,
}) {
  const { tw } = useAppTheme();
  const rows = useMemo(() => buildRows(entries), [entries]);

  function renderRow({ item: { entry, sectionTitle, isLast } }) {
    return (
      <View>
        {sectionTitle && (
          <SectionHeader
            variant="overline"
            title={sectionTitle}
            style={tw`mb-2 mt-4`}
          />
        )}
        <EntryRow
          entry={entry}
          isFirst={Boolean(sectionTitle)}
          isLast={isLast}
          onPress={onOpenEntry}
        />
      </View>
    );
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={row => row.entry.id}
      renderItem={renderRow}
      ListHeaderComponent={<View style={tw`gap-3`}>{header}</View>}
      ListFooterComponent={isLoadingMore ? <SkeletonList rowCount={2} /> : null}
      ListFooterComponentStyle={tw`mt-3`}
      onEndReached={onEndReached}
      windowSize={7}
      onRefresh={onRefresh}
    />
  );
}
