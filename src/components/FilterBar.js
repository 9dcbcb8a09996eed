import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { ChipRow } from './Chip';
import { SearchBar } from './SearchBar';

/** A search bar above filter chips (`children`), at the end of a GroupedList's header. */
export function FilterBar({ searchLabel, query, onQueryChange, children }) {
  return (
    <View style={styles.bar}>
      <SearchBar label={searchLabel} value={query} onChange={onQueryChange} />
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, marginBottom: -spacing.xs },
});
