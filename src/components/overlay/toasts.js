import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { t } from '../../i18n';
import { getSaveErrorMessage } from '../getSaveErrorMessage';

const MESSAGE_DURATION_MS = 2500;
const ACTION_DURATION_MS = 8000;

function presentToast(type, message, props = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  const hideTimeMs = Date.now() + (props.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
  function setPosition(position) {
    Toast.show({
      type,
      text1: message,
      props: { ...props, setPosition },
      position,
      visibilityTime: hideTimeMs - Date.now(),
    });
  }
  setPosition('bottom');
}

export function hideToast() {
  Toast.hide();
}

/** Hides the toast on mount, so that its Undo cannot change data that the caller has copied. */
export function useToastDismissal() {
  useEffect(() => hideToast(), []);
}

export function showToast(message) {
  presentToast('success', message);
}

/** Reports a rejected submission, whose invalid field may be scrolled out of view. */
export function showInvalidFormToast() {
  presentToast('error', t('validation.invalidForm'));
}

export function showErrorToast(message, onRetry) {
  presentToast('error', message, { action: { label: t('common.retry'), onPress: onRetry } });
}

async function undoChange(change) {
  try {
    await change.undo();
    showToast(t('common.undone'));
  } catch (error) {
    const action = { label: t('common.retry'), onPress: () => undoChange(change) };
    presentToast('error', getSaveErrorMessage(error), { action, change });
  }
}

/** Offers to undo `change`, the result of a store update, until the change expires. */
export function showUndoToast(message, change) {
  const action = { label: t('common.undo'), onPress: () => undoChange(change) };
  presentToast('success', message, { action, change });
}
