import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  Field,
  IconButton,
  TextField,
  toggleListValue,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import {
  addListEntry,
  getOptionLabel,
  getQuestionOptions,
} from '../questionOptions';

const MAX_ENTRY_COUNT = 40;
const MAX_ENTRY_LENGTH = 120;

/** Chips with free text. The value is null when unanswered, and an empty list for "None". */
export function ListQuestion({ name, label, hint }) {
  const { t } = useTranslation('profile');
  const { tw } = useAppTheme();
  const { field, fieldState } = useController({
    name,
    rules: {
      validate: value =>
        !(value?.length > MAX_ENTRY_COUNT) ||
        t('list.tooMany', { max: MAX_ENTRY_COUNT }),
    },
  });
  const { field: draft } = useController({ name: `drafts.${name}` });
  const optionValues = getQuestionOptions(name).map(option => option.value);
  const [isInputOpen, setIsInputOpen] = useState(optionValues.length === 0);
  const entries = field.value ?? [];
  const isNone = field.value?.length === 0;

  function toggleEntry(entry) {
    const nextEntries = toggleListValue(entries, entry);
    field.onChange(nextEntries.length > 0 ? nextEntries : null);
  }

  function addDraft() {
    field.onChange(addListEntry(name, field.value, draft.value));
    draft.onChange('');
  }

  function toggleNone() {
    field.onChange(isNone ? null : []);
    draft.onChange('');
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View role="group" aria-label={label} style={tw`gap-2`}>
        <View style={tw`flex-row flex-wrap gap-2`}>
          {[...new Set([...optionValues, ...entries])].map(entry => (
            <Chip
              key={entry}
              role="checkbox"
              label={getOptionLabel(name, entry)}
              isSelected={entries.includes(entry)}
              onPress={() => toggleEntry(entry)}
            />
          ))}
          {!isInputOpen && (
            <Chip
              role="button"
              icon={Plus}
              label={t('list.other')}
              onPress={() => setIsInputOpen(true)}
            />
          )}
          <Chip
            role="checkbox"
            label={t('list.none')}
            isSelected={isNone}
            onPress={toggleNone}
          />
        </View>
        {isInputOpen && (
          <View style={tw`flex-row items-center gap-2`}>
            <TextField
              label={t(`questions.${name}.placeholder`)}
              placeholder={t(`questions.${name}.placeholder`)}
              hidesLabel
              autoCorrect={false}
              autoFocus={optionValues.length > 0}
              maxLength={MAX_ENTRY_LENGTH}
              value={draft.value}
              onChangeText={draft.onChange}
              onSubmitEditing={addDraft}
              style={tw`flex-1`}
            />
            <IconButton
              icon={Plus}
              variant="primary"
              label={t('list.add')}
              disabled={draft.value.trim() === ''}
              onPress={addDraft}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
