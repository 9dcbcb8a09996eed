import { showUndoToast } from '../../components/overlay/toasts';
import { upsertRecord } from '../../domain/collections';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';

export function useSaveQualification() {
  const stores = useStores();
  return async function saveQualification(qualification) {
    const change = await stores.update('qualifications', (qualifications) =>
      upsertRecord(qualifications, qualification),
    );
    showUndoToast(t('qualificationForm.saved'), change);
  };
}
