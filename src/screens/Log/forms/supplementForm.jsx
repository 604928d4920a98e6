import { useTranslation } from 'react-i18next';
import { FormChoiceField } from '../../../components';
import { searchSupplements } from '../labelSearch';
import { DoseFields, toDosePayload, toDoseValues } from './DoseFields';
import { listOptions } from './options';

function SupplementFields({ form }) {
  const { t } = useTranslation('log');
  return (
    <>
      <DoseFields
        form={form}
        searchLabels={searchSupplements}
        labelFields={['type', 'form', 'unit']}
      />
      <FormChoiceField
        control={form.control}
        name="type"
        label={t('fields.type')}
        layout="chip"
        options={listOptions('supplementTypes')}
      />
      <FormChoiceField
        control={form.control}
        name="form"
        label={t('fields.form')}
        layout="chip"
        options={listOptions('forms')}
      />
    </>
  );
}

export const supplementForm = {
  Fields: SupplementFields,
  toValues: payload => ({
    ...toDoseValues(payload),
    form: payload.form ?? null,
  }),
  toPayload: values => ({ ...toDosePayload(values), form: values.form }),
};
