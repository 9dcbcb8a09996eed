import { useNavigation } from '@react-navigation/native';

import { describeDeadline, DUE_STATUS_TONES } from '../../../components/describeDeadline';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDate, joinCaption } from '../../../i18n/format';

/** Lists the inspection deadlines. Pressing one logs the next inspection of that title. */
export function DeadlineCard({ vehicleId, deadlines }) {
  const navigation = useNavigation();
  const today = useToday();
  if (deadlines.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {deadlines.map(({ title, dueOn, dueStatus }) => (
        <Row
          key={title}
          icon={dueStatus === 'overdue' ? 'calendar-alert' : 'calendar-clock'}
          tone={DUE_STATUS_TONES[dueStatus]}
          title={title}
          subtitle={
            dueStatus === 'notDue'
              ? t('log.dueOn', { date: formatDate(dueOn) })
              : joinCaption([describeDeadline(dueOn, today), formatDate(dueOn)])
          }
          subtitleTone={DUE_STATUS_TONES[dueStatus]}
          onPress={() => navigation.navigate('LogForm', { vehicleId, kind: 'inspection', title })}
        >
          <Icon name="plus" />
        </Row>
      ))}
    </RowCard>
  );
}
