import { t } from '../i18n';

export function getSaveErrorMessage(error) {
  return error.code === 'tooLarge' ? t('errors.storeFull') : t('errors.saveFailed');
}
