import { t } from '../i18n';
import { formatList } from '../i18n/format';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Names the search `query` and the active `filterLabels` that matched nothing. */
export function NoMatchState({ query, filterLabels, onClear }) {
  const criteria = [
    query.trim() && t('common.quoted', { text: query.trim() }),
    ...filterLabels,
  ].filter(Boolean);
  return (
    <EmptyState
      isCompact
      icon="magnify"
      tone="muted"
      title={t('common.noMatchTitle')}
      message={t('common.noMatchMessage', { criteria: formatList(criteria) })}
    >
      <Button mode="contained-tonal" label={t('common.clear')} onPress={onClear} />
    </EmptyState>
  );
}
