import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_TYPE_ICONS } from '../../components/entryTypeIcons';
import { Icon } from '../../components/Icon';
import { ListSheet } from '../../components/overlay/ListSheet';
import { Row } from '../../components/Row';
import { RowCard } from '../../components/RowCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isExclusiveType } from '../../domain/entryTypes';
import { sumHours } from '../../domain/hours';
import { t } from '../../i18n';
import { formatDate, formatHalfYear, formatHours, joinCaption, joinLabel } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

function describeLine(type, { lines, sickShiftCount }) {
  const items = lines[type];
  const hasSickDays = type === 'sickLeave' && items.length > 0;
  return {
    type,
    items,
    title: t(`hours.lines.${type}`),
    countText: joinLabel([
      t(`hours.lineCounts.${type}`, { count: items.length }),
      hasSickDays && t('hours.onOwnShift', { dayCount: sickShiftCount }),
    ]),
    hoursText: formatHours(sumHours(items)),
  };
}

function LineRow({ line, onPress }) {
  const isEmpty = line.items.length === 0;
  return (
    <Touchable
      aria-label={joinLabel([line.title, line.countText, line.hoursText])}
      disabled={isEmpty}
      onPress={onPress}
      style={[layout.row, styles.line]}
    >
      <Icon name={ENTRY_TYPE_ICONS[line.type]} tone={line.type} />
      <View style={styles.labels}>
        <Text variant="labelLarge">{line.title}</Text>
        <Text variant="bodySmall" tone="muted">
          {line.countText}
        </Text>
      </View>
      <Text variant="labelLarge" tone={isEmpty ? 'muted' : 'default'} isTabular>
        {line.hoursText}
      </Text>
      <View style={[styles.chevron, isEmpty && styles.hidden]}>
        <Icon name="chevron-right" />
      </View>
    </Touchable>
  );
}

function renderLineItem({ type, date, label, isOwnShift, hours }) {
  const isOutsideRotation = !isOwnShift && isExclusiveType(type);
  return (
    <Row
      title={formatDate(date, 'fullWithoutYear')}
      subtitle={joinCaption([label, isOutsideRotation && t('hours.otherShiftDay')])}
      value={formatHours(hours)}
    />
  );
}

/** The terms of the summary. Pressing a line lists the days behind it. */
export function HoursLines({ halfYearKey, summary }) {
  const [selectedType, setSelectedType] = useState(null);
  const lines = Object.keys(summary.lines).map((type) => describeLine(type, summary));
  const selectedLine = lines.find(({ type }) => type === selectedType);
  return (
    <>
      <RowCard>
        {lines.map((line) => (
          <LineRow key={line.type} line={line} onPress={() => setSelectedType(line.type)} />
        ))}
      </RowCard>
      {selectedLine && (
        <ListSheet
          title={selectedLine.title}
          subtitle={joinCaption([
            formatHalfYear(halfYearKey),
            selectedLine.countText,
            selectedLine.hoursText,
          ])}
          items={selectedLine.items}
          renderItem={renderLineItem}
          onClose={() => setSelectedType(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  chevron: { marginHorizontal: -spacing.sm },
  hidden: { opacity: 0 },
});
