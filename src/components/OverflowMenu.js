import { useRef, useState } from 'react';

import { t } from '../i18n';
import { IconButton } from './IconButton';
import { Sheet } from './overlay/Sheet';
import { Row } from './Row';
import { RowCard } from './RowCard';

/** A header button that lists `items` (Row props). An item's `onPress` runs after the sheet closes. */
export function OverflowMenu({ title, items, isBusy }) {
  const [isOpen, setIsOpen] = useState(false);
  const sheetRef = useRef(null);
  const selectedItemRef = useRef(null);

  function handleSelect(item) {
    selectedItemRef.current = item;
    sheetRef.current.close();
  }

  function handleClose() {
    setIsOpen(false);
    selectedItemRef.current?.onPress();
    selectedItemRef.current = null;
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreOptions')}
        isBusy={isBusy}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet ref={sheetRef} title={title} onClose={handleClose}>
          <RowCard>
            {items.map((item) => (
              <Row key={item.title} tone="primary" {...item} onPress={() => handleSelect(item)} />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
