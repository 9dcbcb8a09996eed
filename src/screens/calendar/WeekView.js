import { memo } from 'react';
import { View } from 'react-native';

import { listWeekDates } from '../../domain/dates';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { DayRow } from './DayRow';

export const WeekView = memo(function WeekRows({ visibleDate, getDay, onSelectDate }) {
  const { firstWeekday } = useServices();
  return (
    <View style={layout.compactColumn}>
      {listWeekDates(visibleDate, firstWeekday).map((date) => (
        <DayRow key={date} day={getDay(date)} onSelect={onSelectDate} />
      ))}
    </View>
  );
});
