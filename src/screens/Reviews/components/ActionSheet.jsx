import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import {
  BottomSheet,
  Button,
  FormTextField,
  NOT_BLANK_RULES,
  Notice,
  SwitchRow,
  Text,
} from '../../../components';
import { REVIEW_ACTIONS } from '../reviewActions';
import { DraftEditor } from './DraftEditor';

const MAX_NOTE_LENGTH = 4000;

function MultilineField({ isRequired = true, ...fieldProps }) {
  return (
    <FormTextField
      multiline
      maxLength={MAX_NOTE_LENGTH}
      rules={{ validate: isRequired ? NOT_BLANK_RULES.validate : undefined }}
      {...fieldProps}
    />
  );
}

function NoteFields({ control, isRequired }) {
  const { t } = useTranslation('reviews');
  const { field } = useController({ control, name: 'isNoteForMember' });
  return (
    <>
      <MultilineField
        control={control}
        name="note"
        isRequired={isRequired}
        label={t(isRequired ? 'fields.note' : 'fields.optionalNote')}
      />
      <SwitchRow
        title={t('fields.share')}
        subtitle={t(field.value ? 'fields.shared' : 'fields.internal')}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

export function ActionSheet({
  actionName,
  itemType,
  control,
  error,
  isLoading,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation('reviews');
  const { fields, isDestructive, resource } = REVIEW_ACTIONS[actionName];
  return (
    <BottomSheet
      isOpen
      title={t(`reviewActions.${actionName}.title`)}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t(`reviewActions.${actionName}.confirm`)}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onSubmit}
          />
        </>
      }
    >
      <Text color="muted">
        {t(`reviewActions.${actionName}.message`, { context: itemType })}
      </Text>
      {fields.includes('text') && (
        <DraftEditor control={control} isAnswer={itemType === 'message'} />
      )}
      {fields.includes('reply') && (
        <MultilineField
          control={control}
          name="reply"
          label={t('fields.reply')}
        />
      )}
      {resource === 'decision' && (
        <NoteFields control={control} isRequired={fields.includes('note')} />
      )}
    </BottomSheet>
  );
}
