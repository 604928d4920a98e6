import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useRevokeSessionMutation } from '../api/auth';
import { useAppTheme } from '../context/AppThemeContext';
import { selectUnsentCount } from '../store/outbox';
import { signedOut } from '../store/session';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A red row, or with `isCompact` a header button, that signs out after a confirmation. */
export function SignOutButton({ isCompact = false }) {
  const { t } = useTranslation();
  const { tw, colors } = useAppTheme();
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const [revokeSession, { isLoading }] = useRevokeSessionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('signOut.action');

  async function confirmSignOut() {
    // The result is ignored, so that signing out also works offline.
    await revokeSession();
    dispatch(signedOut());
  }

  return (
    <>
      {isCompact ? (
        <IconButton
          icon={LogOut}
          label={label}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Touchable
          onPress={() => setIsConfirming(true)}
          style={tw`min-h-13 flex-row items-center gap-3 px-2.5`}
        >
          <LogOut size={20} color={colors.danger} />
          <Text variant="label" color="danger">
            {label}
          </Text>
        </Touchable>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('signOut.title')}
        message={
          unsentCount > 0
            ? t('signOut.unsent', { count: unsentCount })
            : t('signOut.message')
        }
        confirmLabel={label}
        isDestructive
        isLoading={isLoading}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
