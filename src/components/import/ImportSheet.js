import { useMemo, useState } from 'react';

import { compareStrings } from '../../domain/collections';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { joinCaption } from '../../i18n/format';
import { Button } from '../Button';
import { FormSheet } from '../form/FormSheet';
import { Notice } from '../Notice';
import { ListSheet } from '../overlay/ListSheet';
import { Row } from '../Row';
import { RowCard } from '../RowCard';

function compareRows(first, second) {
  return compareStrings(first.section, second.section) || first.rowNumber - second.rowNumber;
}

function renderSkippedRow({ section, rowNumber, date, prompt, cause }) {
  return (
    <Row
      title={joinCaption([t(`import.rows.${section}`, { rowNumber }), date ?? prompt])}
      subtitle={t(`import.causes.${cause}`)}
      maxLineCount={4}
    />
  );
}

/**
 * Previews an import with the `content` row (title and subtitle), the skipped rows and `children`.
 * It refuses the import if `nextState` exceeds the size limit of the store `storeName`.
 */
export function ImportSheet({
  content,
  skippedRows,
  storeName,
  nextState,
  children,
  ...sheetProps
}) {
  const stores = useStores();
  const isTooLarge = useMemo(
    () => stores.exceedsLimit(storeName, nextState),
    [stores, storeName, nextState],
  );
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <FormSheet
        submitLabel={t('import.confirm')}
        isDirty={false}
        isSubmitDisabled={isTooLarge}
        summary={isTooLarge && <Notice tone="error" message={t('import.storeFull')} />}
        {...sheetProps}
      >
        <RowCard>
          <Row icon="file-document-outline" tone="primary" {...content} />
        </RowCard>
        {skippedRows.length > 0 && (
          <Notice tone="warning" message={t('import.skipped', { count: skippedRows.length })}>
            <Button
              mode="text"
              isCompact
              label={t('import.seeWhy')}
              onPress={() => setIsListOpen(true)}
            />
          </Notice>
        )}
        {children}
      </FormSheet>
      {isListOpen && (
        <ListSheet
          title={t('import.skippedTitle')}
          items={[...skippedRows].sort(compareRows)}
          renderItem={renderSkippedRow}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
