import { useState } from 'react';
import { ScrollView } from 'react-native';

import { SelectButton } from '../../components/form/SelectButton';
import { Header, HeaderInset } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getYear } from '../../domain/dates';
import { listHalfYearKeys } from '../../domain/halfYears';
import { splitSurplus } from '../../domain/hours';
import { useHoursSummary } from '../../hooks/useHoursSummary';
import { t } from '../../i18n';
import { formatHalfYear, formatHours } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { BalanceCard } from './BalanceCard';
import { HoursLines } from './HoursLines';
import { MonthChart } from './MonthChart';
import { NormCard } from './NormCard';

const PAST_YEAR_COUNT = 10;
const FUTURE_YEAR_COUNT = 2;

function listHalfYearOptions(initialHalfYearKey) {
  const year = getYear(initialHalfYearKey);
  return listHalfYearKeys(year - PAST_YEAR_COUNT, year + FUTURE_YEAR_COUNT).map((value) => ({
    value,
    label: formatHalfYear(value),
  }));
}

function SurplusNotice({ balanceHours }) {
  const { shiftCount, remainingHours } = splitSurplus(balanceHours);
  if (shiftCount === 0) {
    return null;
  }
  const message =
    remainingHours === 0
      ? t('hours.surplus', { count: shiftCount })
      : t('hours.surplusWithRemainder', { count: shiftCount, hours: formatHours(remainingHours) });
  return <Notice message={message} />;
}

export function HoursSummaryScreen({ navigation, route }) {
  const [halfYearKey, setHalfYearKey] = useState(route.params.halfYearKey);
  const summary = useHoursSummary(halfYearKey);
  return (
    <Screen>
      <Header title={t('hours.title')} onBack={navigation.goBack}>
        <HeaderInset>
          <SelectButton
            label={t('calendar.halfYear')}
            options={listHalfYearOptions(route.params.halfYearKey)}
            value={halfYearKey}
            onChange={setHalfYearKey}
          />
        </HeaderInset>
      </Header>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <BalanceCard halfYearKey={halfYearKey} summary={summary} />
        <SurplusNotice balanceHours={summary.balanceHours} />
        <HoursLines halfYearKey={halfYearKey} summary={summary} />
        <MonthChart months={summary.months} />
        <NormCard halfYearKey={halfYearKey} norm={summary.norm} />
      </ScrollView>
    </Screen>
  );
}
