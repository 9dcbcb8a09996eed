import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getSaveErrorMessage } from '../getSaveErrorMessage';
import { hideToast, showInvalidFormToast } from '../overlay/toasts';

/**
 * Runs a form's submission: validation, the optional `confirmSave(values)`, `onSave(values)` and
 * `onSaved(result)`. `isBusy` stays true after success, so that a second press during the exit
 * animation does not save twice.
 */
export function useFormSubmit(form, { confirmSave, onSave, onSaved, failureMessage }) {
  const [isSaved, setIsSaved] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  const submitForm = form.handleSubmit(async (values) => {
    hideToast();
    if (confirmSave && !(await confirmSave(values))) {
      return;
    }
    setErrorMessage(null);
    try {
      const result = await onSave(values);
      setIsSaved(true);
      onSaved?.(result);
    } catch (error) {
      const message = failureMessage ?? getSaveErrorMessage(error);
      setErrorMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, showInvalidFormToast);

  return { submitForm, isBusy: form.formState.isSubmitting || isSaved, errorMessage };
}
