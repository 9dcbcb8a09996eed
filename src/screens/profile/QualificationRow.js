import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { getDayOffset } from '../../domain/dates';
import {
  getQualificationStatus,
  getStatusDate,
  hasPendingPlan,
  needsRenewal,
} from '../../domain/qualifications';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDate, joinCaption, joinLabel, joinLines } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

const STATUS_TONES = {
  expired: 'error',
  expiring: 'warning',
  planned: 'primary',
  valid: 'success',
};

const CATEGORY_ICONS = {
  firstAid: 'medical-bag',
  height: 'carabiner',
  technical: 'hammer-wrench',
  command: 'account-star',
  course: 'school',
  other: 'certificate',
};

function describeDate(date, status) {
  return date
    ? t(`qualifications.dates.${status}`, { date: formatDate(date) })
    : t('qualifications.noExpiry');
}

function describeDaysLeft(count, status) {
  if (count < 0) {
    return t('qualifications.daysAgo', { count: -count });
  }
  return status === 'planned'
    ? t('qualifications.startsIn', { count })
    : t('qualifications.daysLeft', { count });
}

export function QualificationRow({ qualification, onComplete, onPlan }) {
  const navigation = useNavigation();
  const today = useToday();
  const { id, name, category, plannedOn } = qualification;
  const status = getQualificationStatus(qualification, today);
  const tone = STATUS_TONES[status];
  const isRenewalDue = needsRenewal(qualification, today);
  const isPlanPending = hasPendingPlan(qualification);
  const date = getStatusDate(qualification, today);
  const daysLeft = date && describeDaysLeft(getDayOffset(today, date), status);
  const completeLabel = t('qualifications.complete', { context: status });
  const getLabelProps = (label) => ({ label, accessibilityLabel: joinLabel([label, name]) });

  return (
    <>
      <Row
        icon={CATEGORY_ICONS[category]}
        tone={tone}
        title={name}
        subtitle={joinLines([
          joinCaption([describeDate(date, status), !isRenewalDue && daysLeft]),
          isPlanPending &&
            status !== 'planned' &&
            t('qualifications.renewalPlanned', { date: formatDate(plannedOn) }),
        ])}
        badge={isRenewalDue ? { label: daysLeft, tone } : undefined}
        maxLineCount={4}
        onPress={() => navigation.navigate('QualificationForm', { qualificationId: id })}
      />
      {(isRenewalDue || isPlanPending) && (
        <View style={[layout.wrap, styles.actions]}>
          {!isPlanPending && (
            <Button
              mode="text"
              isCompact
              {...getLabelProps(t('qualifications.planRenewal'))}
              onPress={() => onPlan(qualification)}
            />
          )}
          <Button
            mode="contained-tonal"
            isCompact
            {...getLabelProps(completeLabel)}
            onPress={() => onComplete(qualification)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', marginTop: -spacing.xs, paddingBottom: spacing.md },
});
