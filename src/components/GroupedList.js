import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { List } from './List';
import { SectionTitle } from './SectionTitle';

function GroupedRow({ section, index, children }) {
  const isFirst = index === 0;
  const joinsPrevious = !section.hasSeparateCards && !isFirst;
  const joinsNext = !section.hasSeparateCards && index < section.items.length - 1;
  return (
    <>
      {isFirst && <SectionTitle title={section.title} style={styles.title} />}
      <Card
        hasRows
        style={[
          joinsPrevious ? styles.continuedTop : styles.separateTop,
          joinsNext && styles.continuedBottom,
        ]}
      >
        {joinsPrevious && <Divider />}
        {children}
      </Card>
    </>
  );
}

/**
 * A List that draws each of `sections` (`{ title, items }`) as one card under its title, or as a
 * card per item if it `hasSeparateCards`. Items have an `id`, and an empty section is omitted.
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
  title: { marginTop: spacing.lg },
  separateTop: { marginTop: spacing.sm },
  continuedTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  continuedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
