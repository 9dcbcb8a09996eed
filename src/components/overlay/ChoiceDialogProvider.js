import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { t } from '../../i18n';
import { Dialog } from './Dialog';

const DialogsContext = createContext(null);

function createDialogs(setRequest) {
  /**
   * Resolves to the `value` of the selected element of `choices` (`{ value, label, tone }`), or to
   * null if the dialog is cancelled.
   */
  function requestChoice({
    title,
    message,
    choices,
    cancelLabel = t('common.cancel'),
    isCancelLast,
  }) {
    Keyboard.dismiss();
    const cancelChoice = { value: null, label: cancelLabel };
    const allChoices = isCancelLast ? [...choices, cancelChoice] : [cancelChoice, ...choices];
    return new Promise((resolve) => setRequest({ title, message, choices: allChoices, resolve }));
  }

  async function requestConfirmation({ confirmLabel, isDestructive, ...texts }) {
    const choice = { value: true, label: confirmLabel, tone: isDestructive ? 'error' : 'primary' };
    return (await requestChoice({ ...texts, choices: [choice] })) === true;
  }

  function confirmDiscard() {
    return requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  return { requestChoice, requestConfirmation, confirmDiscard };
}

export function ChoiceDialogProvider({ children }) {
  const [request, setRequest] = useState(null);
  const dialogs = useMemo(() => createDialogs(setRequest), []);

  function handleChoice(value) {
    setRequest(null);
    request.resolve(value);
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onDismiss={() => handleChoice(null)}
          actions={request.choices.map(({ value, label, tone }) => ({
            label,
            tone,
            onPress: () => handleChoice(value),
          }))}
        />
      )}
    </DialogsContext>
  );
}

export function useDialogs() {
  return useContext(DialogsContext);
}
