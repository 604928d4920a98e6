import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetBiomarkersQuery } from '../../../api/results';
import { BottomSheet, Button, QueryState } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { buildRowEdits, getFormValues } from '../resultForm';
import { getRowName } from '../resultText';
import { MarkerSearch } from './MarkerSearch';
import { ResultFields } from './ResultFields';

function findRowTest(row, markers = []) {
  const code = row.result.markerCode;
  const marker = markers.find(candidate => candidate.code === code);
  return marker ?? { code, name: getRowName(row), units: [] };
}

/** Edits `row`, or adds a result when it is absent, starting with the search for its test. */
export function ResultEditorSheet({ row, showsDate, onSave, onClose }) {
  const { t } = useTranslation('imports');
  const { tw } = useAppTheme();
  const markersQuery = useGetBiomarkersQuery();
  const [chosenTest, setChosenTest] = useState(null);
  const [isSearching, setIsSearching] = useState(!row);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: getFormValues(row),
  });
  const test =
    chosenTest ?? (row && findRowTest(row, markersQuery.data?.items));

  function chooseTest(selectedTest) {
    // With several units none is preselected, because a wrong one would change the flag.
    const onlyUnit = selectedTest.units.length === 1 && selectedTest.units[0];
    setValue('unitLabel', row?.unitLabel || onlyUnit?.label || '');
    setChosenTest(selectedTest);
    setIsSearching(false);
  }

  if (isSearching) {
    return (
      <BottomSheet
        isOpen
        title={t('editor.searchTitle')}
        hasUnsavedInput={formState.isDirty}
        onClose={onClose}
      >
        <QueryState query={markersQuery}>
          {({ items }) => (
            <MarkerSearch markers={items} onSelect={chooseTest} />
          )}
        </QueryState>
      </BottomSheet>
    );
  }

  const submitForm = handleSubmit(values =>
    onSave(buildRowEdits(values, test, row)),
  );
  return (
    <BottomSheet
      isOpen
      title={test.name}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={submitForm} />}
    >
      <Button
        variant="tinted"
        size="pill"
        label={t('editor.changeTest')}
        style={tw`self-start`}
        onPress={() => setIsSearching(true)}
      />
      <ResultFields
        control={control}
        test={test}
        row={row}
        showsDate={showsDate}
      />
    </BottomSheet>
  );
}
