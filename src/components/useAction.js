import { useState } from 'react';

import { getSaveErrorMessage } from './getSaveErrorMessage';
import { showErrorToast } from './overlay/toasts';

/**
 * Wraps an asynchronous `action` that a control starts outside a form. Returns `[runAction,
 * isRunning]`. A rejection shows `errorMessage`, or the save error message, in a toast with Retry.
 */
export function useAction(action, errorMessage) {
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showErrorToast(errorMessage ?? getSaveErrorMessage(error), () => runAction(...args));
    }
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
