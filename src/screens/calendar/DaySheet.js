import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ENTRY_TYPE_ICONS } from '../../components/entryTypeIcons';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/overlay/Sheet';
import { Row } from '../../components/Row';
import { getYear } from '../../domain/dates';
import { isEventType } from '../../domain/entryTypes';
import { getCountedHours } from '../../domain/hours';
import { SHIFT_HOURS } from '../../domain/rotation';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDate, formatHours, joinCaption } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { HOLIDAY_ICON, NOTE_ICON } from './dayBadges';
import { EntrySheet } from './entry/EntrySheet';
import { NoteSheet } from './NoteSheet';
import { ShiftTile } from './ShiftTile';

function DayItem({ actionIcon = 'pencil-outline', ...rowProps }) {
  return (
    <Card hasRows>
      <Row {...rowProps}>{rowProps.onPress && <Icon name={actionIcon} />}</Row>
    </Card>
  );
}

function EntryItem({ entry, isOwnShift, onPress }) {
  const hours = isEventType(entry.type) ? entry.hours : getCountedHours(entry, isOwnShift);
  return (
    <DayItem
      icon={ENTRY_TYPE_ICONS[entry.type]}
      tone={entry.type}
      title={t(`entryTypes.${entry.type}`)}
      subtitle={entry.label}
      value={hours > 0 && formatHours(hours)}
      onPress={onPress}
    />
  );
}

export function DaySheet({ day, onClose }) {
  const today = useToday();
  // One of null, { kind: 'note' } and { kind: 'entry', entry }. A new entry has no `entry`.
  const [editor, setEditor] = useState(null);
  const closeEditor = () => setEditor(null);

  return (
    <>
      <Sheet
        title={formatDate(
          day.date,
          getYear(day.date) === getYear(today) ? 'fullWithoutYear' : 'full',
        )}
        subtitle={joinCaption([
          t('common.shift', { shift: day.shift }),
          day.isOwnShift && t('calendar.ownShift'),
        ])}
        leading={<ShiftTile day={day} />}
        footer={
          <Button icon="plus" label={t('entry.add')} onPress={() => setEditor({ kind: 'entry' })} />
        }
        onClose={onClose}
      >
        <View style={layout.compactColumn}>
          {day.holidayName && (
            <DayItem
              icon={HOLIDAY_ICON}
              tone="error"
              title={t(`holidays.${day.holidayName}`)}
              subtitle={t('calendar.holiday')}
            />
          )}
          {day.hasImpliedDuty && (
            <DayItem
              icon={ENTRY_TYPE_ICONS.duty24}
              tone="duty24"
              title={t('entryTypes.duty24')}
              subtitle={t('calendar.impliedDuty')}
              value={formatHours(SHIFT_HOURS)}
            />
          )}
          {day.entries.map((entry) => (
            <EntryItem
              key={entry.id}
              entry={entry}
              isOwnShift={day.isOwnShift}
              onPress={() => setEditor({ kind: 'entry', entry })}
            />
          ))}
          <DayItem
            icon={NOTE_ICON}
            title={day.note ? t('note.title') : t('note.add')}
            subtitle={day.note}
            maxLineCount={0}
            actionIcon={day.note ? undefined : 'plus'}
            onPress={() => setEditor({ kind: 'note' })}
          />
        </View>
      </Sheet>
      {editor?.kind === 'entry' && (
        <EntrySheet day={day} editedEntry={editor.entry} onClose={closeEditor} />
      )}
      {editor?.kind === 'note' && <NoteSheet day={day} onClose={closeEditor} />}
    </>
  );
}
