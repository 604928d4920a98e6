import { useTranslation } from 'react-i18next';
import { FormChoiceField, FormTextField } from '../../../components';
import { searchPeptides } from '../labelSearch';
import { DoseFields, toDosePayload, toDoseValues } from './DoseFields';
import { listOptions, MAX_NAME_LENGTH, toOptionalText } from './options';

function PeptideFields({ form }) {
  const { t } = useTranslation('log');
  return (
    <>
      {/* The unit is never preselected: mg and mcg differ a thousandfold. */}
      <DoseFields form={form} searchLabels={searchPeptides} labelFields={[]} />
      <FormChoiceField
        control={form.control}
        name="route"
        label={t('fields.route')}
        layout="chip"
        options={listOptions('routes')}
      />
      {['site', 'protocol'].map(name => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`fields.${name}`)}
          placeholder={t(`placeholders.${name}`)}
          maxLength={MAX_NAME_LENGTH}
        />
      ))}
    </>
  );
}

export const peptideForm = {
  Fields: PeptideFields,
  toValues: payload => ({
    ...toDoseValues(payload),
    route: payload.route ?? null,
    site: payload.site ?? '',
    protocol: payload.protocol ?? '',
  }),
  toPayload: values => ({
    ...toDosePayload(values),
    route: values.route,
    site: toOptionalText(values.site),
    protocol: toOptionalText(values.protocol),
  }),
};
