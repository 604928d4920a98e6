import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Chip, SectionHeader } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { joinDetails } from '../../../utils/text';
import { repeatEntry } from '../entryChanges';
import { describeEntry } from '../entryText';

const MAX_SHORTCUT_COUNT = 8;
const SOURCE_ENTRY_COUNT = 50;

/** Sorted by label, so that logging one does not move the next from under the member's thumb. */
function listShortcuts(entries) {
  const entriesByLabel = new Map();
  for (const entry of entries.slice(0, SOURCE_ENTRY_COUNT)) {
    const { title, measure } = describeEntry(entry);
    const label = joinDetails(title, measure);
    if (!entriesByLabel.has(label)) {
      entriesByLabel.set(label, entry);
    }
  }
  return [...entriesByLabel]
    .slice(0, MAX_SHORTCUT_COUNT)
    .sort(([first], [second]) => first.localeCompare(second));
}

export function RepeatShortcuts({ entries }) {
  const { t } = useTranslation('log');
  const { tw } = useAppTheme();
  const { showMessage } = useFlashMessage();
  const dispatch = useDispatch();

  function handlePress(label, entry) {
    dispatch(repeatEntry(entry));
    showMessage(t('repeat.done', { label }));
  }

  return (
    <View style={tw`gap-2`}>
      <SectionHeader variant="overline" title={t('repeat.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={tw`-mx-4`}
        contentContainerStyle={tw`gap-2 px-4`}
      >
        {listShortcuts(entries).map(([label, entry]) => (
          <Chip
            key={label}
            role="button"
            icon={Repeat}
            label={label}
            aria-label={t('repeat.action', { label })}
            onPress={() => handlePress(label, entry)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
