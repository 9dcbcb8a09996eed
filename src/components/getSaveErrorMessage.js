import { t } from '../i18n';

export function getSaveErrorMessage({ code }) {
  return t([`errors.save.${code}`, 'errors.save.other']);
}
