import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLazyGetAvailabilityQuery } from '../../../api/orders';
import {
  BottomSheet,
  Button,
  FormTextField,
  NOT_BLANK_RULES,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

const POSTAL_CODE_PATTERN = /^\s*\d{5}([- ]?\d{4})?\s*$/;

const STATE_ERROR_KEYS = {
  validation_failed: 'address.invalidState',
  home_visit_unavailable: 'errors.home_visit_unavailable',
};

/** Stays mounted while closed, so that closing the sheet keeps what was typed. */
export function AddressSheet({ isOpen, address, onSave, onClose }) {
  const { t } = useTranslation('orders');
  const { tw } = useAppTheme();
  const [getAvailability] = useLazyGetAvailabilityQuery();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: address ?? {},
  });

  const saveAddress = handleSubmit(async values => {
    const { error } = await getAvailability({ state: values.state.trim() });
    if (error?.code in STATE_ERROR_KEYS) {
      setError('state', { message: t(STATE_ERROR_KEYS[error.code]) });
      return;
    }
    const entries = Object.entries(values).map(([name, text]) => [
      name,
      text?.trim() || null,
    ]);
    onSave(Object.fromEntries(entries));
  });

  function getFieldProps(name, nextName) {
    return {
      control,
      name,
      label: t(`address.${name}`),
      rules: NOT_BLANK_RULES,
      autoCapitalize: 'words',
      autoCorrect: false,
      maxLength: 120,
      enterKeyHint: nextName ? 'next' : 'done',
      onSubmitEditing: nextName ? () => setFocus(nextName) : saveAddress,
    };
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('address.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('address.save')}
          isLoading={formState.isSubmitting}
          onPress={saveAddress}
        />
      }
    >
      <FormTextField
        {...getFieldProps('street', 'unit')}
        autoComplete="street-address"
        textContentType="streetAddressLine1"
      />
      <FormTextField
        {...getFieldProps('unit', 'city')}
        rules={{}}
        autoComplete="postal-address-extended"
        textContentType="streetAddressLine2"
      />
      <FormTextField
        {...getFieldProps('city', 'state')}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
      />
      <View style={tw`flex-row gap-3`}>
        <FormTextField
          {...getFieldProps('state', 'postalCode')}
          maxLength={40}
          autoComplete="postal-address-region"
          textContentType="addressState"
          style={tw`flex-1`}
        />
        <FormTextField
          {...getFieldProps('postalCode')}
          isRequired
          rules={{
            pattern: {
              value: POSTAL_CODE_PATTERN,
              message: t('address.invalidPostalCode'),
            },
          }}
          inputMode="numeric"
          autoComplete="postal-code"
          style={tw`flex-1`}
        />
      </View>
    </BottomSheet>
  );
}
