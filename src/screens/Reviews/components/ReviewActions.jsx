import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  isUnavailableError,
  useResolveReviewMutation,
} from '../../../api/reviews';
import { Button, DiscardGuard } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { useIsOnline } from '../../../store/connection';
import { ACTION_NAMES_BY_SECTION, REVIEW_ACTIONS } from '../reviewActions';
import { getEditableText } from '../reviewText';
import { ActionSheet } from './ActionSheet';

const APPROVAL_DELAY_MS = 1000;

/** Approval takes one tap, so the second tap of a double tap would release an unread draft. */
function useIsApprovalEnabled() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), APPROVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isEnabled;
}

/** Navigates in an effect, so that the discard guard is off by then. */
function useOpenNextItem(receipt) {
  const navigation = useNavigation();
  useEffect(() => {
    if (receipt?.nextReviewId) {
      navigation.replace('ReviewDetail', { reviewId: receipt.nextReviewId });
    } else if (receipt) {
      navigation.goBack();
    }
  }, [navigation, receipt]);
}

/** Calls `onOutdated` after a decision that was refused because the item is no longer open. */
export function ReviewActions({ review, onOutdated }) {
  const { t } = useTranslation('reviews');
  const { tw } = useAppTheme();
  const { showMessage, showError } = useFlashMessage();
  const isOnline = useIsOnline();
  const isApprovalEnabled = useIsApprovalEnabled();
  const [sheetAction, setSheetAction] = useState(null);
  const [resolveReview, resolution] = useResolveReviewMutation();
  // The form outlives the sheets, so closing one loses nothing that was typed.
  const { control, getValues, trigger, formState, clearErrors } = useForm({
    mode: 'onChange',
    defaultValues: {
      text: getEditableText(review),
      note: '',
      isNoteForMember: false,
      reply: '',
    },
  });
  const actionNames = ACTION_NAMES_BY_SECTION[review.section];
  const isBusy = resolution.isLoading || resolution.isSuccess;
  useOpenNextItem(resolution.data);

  async function submitAction(name, values) {
    const { resource, buildBody, fields } = REVIEW_ACTIONS[name];
    const { error } = await resolveReview({
      reviewId: review.id,
      resource,
      body: buildBody(values),
    });
    if (!error) {
      showMessage(t(`reviewActions.${name}.success`));
    } else if (!fields) {
      showError(error);
      if (isUnavailableError(error)) {
        onOutdated();
      }
    }
  }

  function closeSheet() {
    setSheetAction(null);
    if (isUnavailableError(resolution.error)) {
      onOutdated();
    }
  }

  async function submitSheet() {
    if (await trigger(REVIEW_ACTIONS[sheetAction].fields)) {
      await submitAction(sheetAction, getValues());
    }
  }

  function startAction(name) {
    if (REVIEW_ACTIONS[name].fields) {
      resolution.reset();
      clearErrors();
      setSheetAction(name);
    } else {
      submitAction(name);
    }
  }

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {actionNames.map(name => (
        <Button
          key={name}
          label={t(`reviewActions.${name}.label`)}
          disabled={
            !isOnline || isBusy || (name === 'approve' && !isApprovalEnabled)
          }
          isLoading={isBusy && !REVIEW_ACTIONS[name].fields && !sheetAction}
          style={name === actionNames.at(-1) ? tw`grow-2 px-3` : tw`grow px-3`}
          onPress={() => startAction(name)}
          {...REVIEW_ACTIONS[name].button}
        />
      ))}
      {sheetAction && !resolution.isSuccess && (
        <ActionSheet
          actionName={sheetAction}
          itemType={review.itemType}
          control={control}
          error={resolution.error}
          isLoading={isBusy}
          onSubmit={submitSheet}
          onClose={closeSheet}
        />
      )}
      <DiscardGuard isActive={formState.isDirty && !resolution.isSuccess} />
    </View>
  );
}
