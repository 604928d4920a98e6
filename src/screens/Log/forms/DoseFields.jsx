import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormChoiceField,
  FormNumberField,
  FormTextField,
  ListCard,
  ListRow,
  NOT_BLANK_RULES,
} from '../../../components';
import { joinDetails } from '../../../utils/text';
import { listOptions, MAX_NAME_LENGTH } from './options';

/** A name with suggestions, an amount and a unit. Picking a label sets the name and `labelFields`. */
export function DoseFields({ form, searchLabels, labelFields }) {
  const { t } = useTranslation('log');
  const { control, setFocus, setValue } = form;
  const name = useWatch({ control, name: 'name' });
  const [acceptedName, setAcceptedName] = useState(name);
  const suggestions = name === acceptedName ? [] : searchLabels(name);

  function selectLabel(label) {
    for (const field of ['name', ...labelFields]) {
      setValue(field, label[field], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    acceptName(label.name);
  }

  function acceptName(value) {
    setAcceptedName(value);
    setFocus('amount');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        icon={Search}
        label={t('fields.name')}
        placeholder={t('placeholders.name')}
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        rules={NOT_BLANK_RULES}
      />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map(label => (
            <ListRow
              key={label.name}
              title={label.name}
              subtitle={joinDetails(
                t(`forms.${label.form}`),
                t(`units.${label.unit}`),
              )}
              trailing={null}
              onPress={() => selectLabel(label)}
            />
          ))}
          <ListRow
            title={t('useTypedName', { name: name.trim() })}
            titleColor="primary"
            trailing={null}
            onPress={() => acceptName(name)}
          />
        </ListCard>
      )}
      <FormNumberField
        control={control}
        name="amount"
        label={t('fields.amount')}
        hint={t('recordOnly')}
        min={0.001}
        max={1000000}
        isRequired
      />
      <FormChoiceField
        control={control}
        name="unit"
        label={t('fields.unit')}
        layout="chip"
        options={listOptions('units')}
        isRequired
      />
    </>
  );
}

export function toDoseValues({ name = '', amount = null, unit = null }) {
  return { name, amount, unit };
}

export function toDosePayload({ name, amount, unit }) {
  return { name: name.trim(), amount, unit };
}
