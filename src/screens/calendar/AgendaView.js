import { memo } from 'react';
import { View } from 'react-native';

import { getMonthKey, listMonthDates } from '../../domain/dates';
import { layout } from '../../theme/layout';
import { DayRow } from './DayRow';
import { TotalBadges } from './TotalBadges';

function hasAgendaItem({ isOnDuty, entries, note }) {
  return isOnDuty || entries.length > 0 || note !== null;
}

export const AgendaView = memo(function AgendaRows({ visibleDate, getDay, onSelectDate }) {
  const days = listMonthDates(getMonthKey(visibleDate)).map(getDay);
  return (
    <View style={layout.compactColumn}>
      <TotalBadges days={days} />
      {days.filter(hasAgendaItem).map((day) => (
        <DayRow key={day.date} day={day} onSelect={onSelectDate} />
      ))}
    </View>
  );
});
