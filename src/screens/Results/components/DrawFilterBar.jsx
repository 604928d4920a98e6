import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipBar, IconButton, TextField } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { ALL_FILTER, OUT_OF_RANGE_FILTER } from '../resultFilters';

const MAX_SEARCH_LENGTH = 60;

/** Filter chips, or the search field in their place. `drawFilter` is from `useDrawFilter`. */
export function DrawFilterBar({ draw, drawFilter }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  const { filter, setFilter, searchText, setSearchText } = drawFilter;

  if (searchText !== null) {
    return (
      <View style={tw`flex-row items-center gap-2`}>
        <TextField
          autoFocus
          hidesLabel
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          icon={Search}
          label={t('filter.search')}
          placeholder={t('filter.placeholder')}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
          style={tw`flex-1`}
        />
        <IconButton
          icon={X}
          label={t('filter.closeSearch')}
          onPress={() => setSearchText(null)}
        />
      </View>
    );
  }
  return (
    <ChipBar
      value={filter}
      onChange={setFilter}
      options={[
        { value: ALL_FILTER, label: t('filter.all') },
        { value: OUT_OF_RANGE_FILTER, label: t('filter.outOfRange') },
        ...draw.sections.map(({ code, name }) => ({
          value: code,
          label: name,
        })),
      ]}
      leading={
        <IconButton
          icon={Search}
          label={t('filter.search')}
          onPress={() => setSearchText('')}
        />
      }
    />
  );
}
