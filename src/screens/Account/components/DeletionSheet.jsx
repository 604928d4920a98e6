import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAccount } from '../../../api/account';
import { useDeleteAccountMutation } from '../../../api/accountDeletion';
import { getErrorMessage } from '../../../api/errors';
import {
  BottomSheet,
  Button,
  Notice,
  Text,
  TextField,
} from '../../../components';
import { accountDeleted } from '../../../store/session';

const CONFIRMATION_WORD = 'DELETE';

export function DeletionSheet({ isOpen, onClose }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { email } = useAccount();
  const [deleteAccount, deletion] = useDeleteAccountMutation();
  const [typedText, setTypedText] = useState('');
  const confirmation = typedText.trim();
  const isConfirmed = confirmation === CONFIRMATION_WORD;
  const hasWrongCase =
    !isConfirmed && confirmation.toUpperCase() === CONFIRMATION_WORD;
  const wordOptions = { word: CONFIRMATION_WORD };

  async function confirmDeletion() {
    const { error } = await deleteAccount({ confirmation });
    if (!error) {
      dispatch(accountDeleted());
    }
  }

  function closeSheet() {
    if (!deletion.isLoading) {
      setTypedText('');
      deletion.reset();
      onClose();
    }
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('deletion.confirmTitle')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.confirm')}
          disabled={!isConfirmed}
          isLoading={deletion.isLoading}
          onPress={confirmDeletion}
        />
      }
    >
      <Text color="muted">{t('deletion.confirmMessage', { email })}</Text>
      <TextField
        label={t('deletion.typeWord', wordOptions)}
        error={hasWrongCase ? t('deletion.useCapitals', wordOptions) : null}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {deletion.isError && (
        <Notice tone="danger" message={getErrorMessage(deletion.error)} />
      )}
    </BottomSheet>
  );
}
