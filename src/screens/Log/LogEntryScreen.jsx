import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { v4 as createId } from 'uuid';
import { useAccount } from '../../api/account';
import {
  Button,
  ConfirmSheet,
  DiscardGuard,
  FormTextField,
  IconButton,
  Screen,
} from '../../components';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { useServices } from '../../context/ServicesContext';
import { deleteEntry, repeatEntry, saveEntry } from './entryChanges';
import { FORMS, toEntryFields, toFormValues } from './forms/entryForm';
import { TimeFields } from './forms/TimeFields';

const MAX_NOTE_LENGTH = 1000;

/** Adds an entry to `category`, or edits `entry`. Every change goes through the outbox. */
export function LogEntryScreen({ navigation, route }) {
  const { category, entry } = route.params;
  const { t } = useTranslation('log');
  const { photos } = useServices();
  const { showError, showMessage } = useFlashMessage();
  const { unitSystem } = useAccount();
  const dispatch = useDispatch();
  const [entryId] = useState(() => entry?.id ?? createId());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm({
    defaultValues: toFormValues(category, entry, unitSystem),
  });
  const { isDirty, isSubmitting } = form.formState;
  const { Fields, noteRules } = FORMS[category];

  // Leaving waits for a render, in which the discard guard is switched off.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function finishWith(change, message) {
    dispatch(change);
    showMessage(message);
    setIsConfirmingDelete(false);
    setIsFinished(true);
  }

  async function submitValues(values) {
    const isPhotoLocal = Boolean(values.photo?.draftUri);
    if (isPhotoLocal) {
      try {
        await photos.storePhoto(values.photo.id, values.photo.draftUri);
      } catch {
        showError({ code: 'photo_not_stored' });
        return;
      }
    }
    const fields = toEntryFields(category, values, unitSystem);
    finishWith(
      saveEntry(
        { id: entryId, ...fields },
        { previousEntry: entry, isPhotoLocal },
      ),
      t('saved'),
    );
  }

  return (
    <Screen
      title={t(`categories.${category}.${entry ? 'edit' : 'add'}`)}
      offlineMessage={t('offline')}
      headerRight={
        entry && (
          <IconButton
            icon={Trash}
            label={t('delete.action')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={
        <>
          {entry && !isDirty && (
            <Button
              variant="tinted"
              icon={Repeat}
              label={t('repeat.now')}
              disabled={isFinished}
              onPress={() => finishWith(repeatEntry(entry), t('saved'))}
            />
          )}
          <Button
            label={t('actions.save')}
            isLoading={isSubmitting}
            disabled={isFinished}
            onPress={form.handleSubmit(submitValues)}
          />
        </>
      }
    >
      <Fields
        form={form}
        entryId={entryId}
        unitSystem={unitSystem}
        isNew={!entry}
      />
      <TimeFields control={form.control} />
      <FormTextField
        control={form.control}
        name="note"
        label={t(noteRules ? 'fields.note' : 'fields.optionalNote')}
        maxLength={MAX_NOTE_LENGTH}
        rules={noteRules}
        multiline
      />
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('actions.delete')}
        isDestructive
        onConfirm={() => finishWith(deleteEntry(entry), t('delete.done'))}
        onClose={() => setIsConfirmingDelete(false)}
      />
      <DiscardGuard isActive={isDirty && !isFinished} />
    </Screen>
  );
}
