import { useState } from 'react';

import { assertImportSize, decodeFile, ImportError } from '../../domain/importFile';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { useDialogs } from '../overlay/ChoiceDialogProvider';
import { useAction } from '../useAction';

async function readPickedFile(file) {
  try {
    assertImportSize(file.size);
    return decodeFile(await file.readBytes());
  } finally {
    file.deleteCopy();
  }
}

function describeImportError({ code, details }) {
  const cause = details.format
    ? t(`import.otherFormats.${details.format}`)
    : t(`import.errors.${code}`, details);
  return t('import.refusal', { cause });
}

/**
 * `pickFile` opens the system picker and sets `parsedFile` to the result of `parseText`, or explains
 * why the file was refused.
 */
export function useFileImport(parseText) {
  const { files } = useServices();
  const { requestConfirmation } = useDialogs();
  const [parsedFile, setParsedFile] = useState(null);

  async function pickAndParseFile() {
    const file = await files.pickFile();
    if (file === null) {
      return;
    }
    try {
      setParsedFile(parseText(await readPickedFile(file)));
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      const shouldPickAgain = await requestConfirmation({
        title: t('import.refusalTitle'),
        message: describeImportError(error),
        confirmLabel: t('import.pickAnother'),
        cancelLabel: t('common.close'),
      });
      if (shouldPickAgain) {
        await pickAndParseFile();
      }
    }
  }

  const [pickFile, isPicking] = useAction(pickAndParseFile, t('import.readFailed'));
  return { parsedFile, pickFile, isPicking, clearFile: () => setParsedFile(null) };
}
