import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, TextField } from '../../../components';
import { createSearchMatcher } from '../../Results/resultFilters';

const MAX_MATCH_COUNT = 8;
const MAX_NAME_LENGTH = 200;

/** Returns the markers that match `query`, those whose own name matches first. */
function searchMarkers(markers, query) {
  const matchesName = createSearchMatcher(query);
  const matchesSynonym = createSearchMatcher(query, markers);
  return [
    ...new Set([
      ...markers.filter(matchesName),
      ...markers.filter(({ name, code }) =>
        matchesSynonym({ name, markerCode: code }),
      ),
    ]),
  ];
}

export function MarkerSearch({ markers, onSelect }) {
  const { t } = useTranslation('imports');
  const [query, setQuery] = useState('');
  const name = query.trim();
  const matches = searchMarkers(markers, query).slice(0, MAX_MATCH_COUNT);

  return (
    <>
      <TextField
        autoFocus
        hidesLabel
        autoCorrect={false}
        icon={Search}
        label={t('editor.search')}
        placeholder={t('editor.searchPlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      <ListCard>
        {matches.map(marker => (
          <ListRow
            key={marker.code}
            title={marker.name}
            subtitle={
              marker.fullName === marker.name
                ? marker.systemName
                : marker.fullName
            }
            onPress={() => onSelect(marker)}
          />
        ))}
        {name ? (
          <ListRow
            title={t('editor.useName', { name })}
            titleColor="primary"
            subtitle={t('editor.useNameDetail')}
            onPress={() => onSelect({ code: null, name, units: [] })}
          />
        ) : null}
      </ListCard>
    </>
  );
}
