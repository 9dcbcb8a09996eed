import { useRef, useState } from 'react';

import { getSaveErrorMessage } from './getSaveErrorMessage';
import { hideToast, showErrorToast } from './overlay/toasts';

/**
 * Wraps an asynchronous `action` that a control starts outside a form. Returns `[runAction,
 * isRunning]`. A rejection shows `errorMessage`, or the save error message, in a toast with Retry.
 */
export function useAction(action, errorMessage) {
  const [isRunning, setIsRunning] = useState(false);
  const hasFailedRef = useRef(false);

  async function runAction(...args) {
    if (hasFailedRef.current) {
      // The Retry of the earlier failure would run the action a second time.
      hideToast();
      hasFailedRef.current = false;
    }
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      hasFailedRef.current = true;
      showErrorToast(errorMessage ?? getSaveErrorMessage(error), () => runAction(...args));
    }
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
