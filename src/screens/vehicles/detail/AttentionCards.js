import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import { ActionRow } from '../../../components/ActionRow';
import { Card } from '../../../components/Card';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { describeLog, formatOpenDuration } from '../describeLog';

function describeOpenFault(fault, today) {
  const duration = formatOpenDuration(fault, today);
  return fault.isOutOfService ? t('log.outOfService', { duration }) : duration;
}

function AttentionCard({ log, subtitle, action, onOpenLog }) {
  const backgroundColor = useTheme().tones.error.container;
  const { icon, title } = describeLog(log);
  return (
    <Card hasRows style={{ backgroundColor }}>
      <ActionRow
        icon={icon}
        tone="error"
        title={title}
        subtitle={subtitle}
        action={{ mode: 'contained', ...action }}
        onPress={() => onOpenLog(log)}
      />
    </Card>
  );
}

/** Pins each open fault and each failed inspection, with the step that comes next. */
export function AttentionCards({ status, logs, onOpenLog, onResolve }) {
  const navigation = useNavigation();
  const today = useToday();

  function getInspectionAction({ id, vehicleId, title }) {
    const hasFault = logs.some(({ inspectionId }) => inspectionId === id);
    const params = hasFault ? { kind: 'inspection', title } : { kind: 'fault', inspectionId: id };
    return {
      label: hasFault ? t('log.retest') : t('log.reportFault'),
      onPress: () => navigation.navigate('LogForm', { vehicleId, ...params }),
    };
  }

  return (
    <>
      {status.openFaults.map((fault) => (
        <AttentionCard
          key={fault.id}
          log={fault}
          subtitle={describeOpenFault(fault, today)}
          action={{ label: t('log.resolve'), onPress: () => onResolve(fault) }}
          onOpenLog={onOpenLog}
        />
      ))}
      {status.failedInspections.map((inspection) => (
        <AttentionCard
          key={inspection.id}
          log={inspection}
          subtitle={t('log.failedOn', { date: formatDate(inspection.date) })}
          action={getInspectionAction(inspection)}
          onOpenLog={onOpenLog}
        />
      ))}
    </>
  );
}
