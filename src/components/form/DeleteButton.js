import { useState } from 'react';

import { IconButton } from '../IconButton';
import { useAction } from '../useAction';

/** Calls `onDeleted` after `onDelete` resolves, unless it resolves to false for a cancellation. */
export function DeleteButton({ label, onDelete, onDeleted }) {
  const [isDeleted, setIsDeleted] = useState(false);
  const [handleDelete, isDeleting] = useAction(async () => {
    if ((await onDelete()) !== false) {
      setIsDeleted(true);
      onDeleted();
    }
  });
  return (
    <IconButton
      icon="trash-can-outline"
      tone="error"
      label={label}
      isBusy={isDeleting || isDeleted}
      onPress={handleDelete}
    />
  );
}
