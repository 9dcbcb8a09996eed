import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { List } from './List';
import { SectionTitle } from './SectionTitle';

function GroupedRow({ section, index, children }) {
  const isFirst = index === 0;
  const isLast = index === section.items.length - 1;
  return (
    <>
      {isFirst && <SectionTitle title={section.title} style={styles.title} />}
      <Card hasRows style={[!isFirst && styles.continuedTop, !isLast && styles.continuedBottom]}>
        {!isFirst && <Divider />}
        {children}
      </Card>
    </>
  );
}

/**
 * A List that draws each of `sections` (`{ title, items }`) as one card under its title. Items
 * have an `id`, and a section without items is omitted.
 */
export function GroupedList({ sections, renderItem, ...listProps }) {
  const rows = sections.flatMap((section) =>
    section.items.map((item, index) => ({ section, item, index })),
  );
  return (
    <List
      items={rows}
      getKey={({ item }) => item.id}
      renderItem={({ section, item, index }) => (
        <GroupedRow section={section} index={index}>
          {renderItem(item)}
        </GroupedRow>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.lg, marginBottom: spacing.sm },
  continuedTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  continuedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
