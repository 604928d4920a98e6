import { useForm } from 'react-hook-form';
import { applyFieldErrors, getErrorMessage } from '../../api/errors';
import { useUpdateProfileMutation } from '../../api/profile';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { toAnswers, toFormValues } from './formValues';

/** The form of one section. `submitSection` validates, saves with `extraAnswers`, and calls `onSaved`. */
export function useSectionForm({ section, profile, extraAnswers, onSaved }) {
  const { showError } = useFlashMessage();
  const [updateProfile, { isLoading, isSuccess }] = useUpdateProfileMutation();
  const form = useForm({ defaultValues: toFormValues(profile) });

  const submitSection = form.handleSubmit(async values => {
    const answers = toAnswers(section, values);
    const { error } = await updateProfile({ ...answers, ...extraAnswers });
    if (!error) {
      form.reset(values);
      onSaved?.();
    } else if (error.code === 'underage') {
      form.setError('dob', { message: getErrorMessage(error) });
    } else {
      applyFieldErrors(error, form.setError, Object.keys(answers));
      showError(error);
    }
  });

  return { form, submitSection, isSaving: isLoading, isSaved: isSuccess };
}
