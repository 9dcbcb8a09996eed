import { memo } from 'react';

import { Row } from '../../../components/Row';
import { t } from '../../../i18n';
import { formatDate, joinCaption } from '../../../i18n/format';
import { describeLog, formatOdometer } from '../describeLog';

export const LogRow = memo(function LogRowContent({ log, onPress }) {
  const { icon, tone, title, stateLabel } = describeLog(log);
  const detail = log.resolvedOn
    ? t('log.fixedOn', { date: formatDate(log.resolvedOn, 'short') })
    : log.compartment || formatOdometer(log);
  return (
    <Row
      icon={icon}
      tone={tone}
      title={title}
      subtitle={joinCaption([formatDate(log.date, 'short'), detail])}
      badge={{ tone, label: stateLabel }}
      onPress={() => onPress(log)}
    />
  );
});
