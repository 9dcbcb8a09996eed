import { useWatch } from 'react-hook-form';

import { SwitchField } from '../../../components/form/SwitchField';
import { Notice } from '../../../components/Notice';
import { isRangeDraft } from '../../../domain/entryPlan';
import { isEventType, isExclusiveType } from '../../../domain/entryTypes';
import { t } from '../../../i18n';
import { formatHours, joinSentences } from '../../../i18n/format';
import { createDraft, getEmptyPlanError, getEndDateError, getHoursError } from './entryForm';

/** Returns the current draft and its plan. `plan` is null while the date range is invalid. */
function useEntryPlan(control, planDraft) {
  const values = useWatch({ control });
  const draft = createDraft(values);
  return {
    draft,
    plan: getEndDateError(values) ? null : planDraft(draft),
    hasValidHours: !getHoursError(values),
  };
}

function describeDates(draft, { days, ownShiftCount }) {
  if (!isRangeDraft(draft)) {
    return ownShiftCount > 0 ? t('entry.plan.ownShiftDay') : t('entry.plan.otherShiftDay');
  }
  if (isExclusiveType(draft.type)) {
    return t('entry.plan.daysWithShifts', { count: days.length, ownShiftCount });
  }
  return draft.type === 'dayDuty'
    ? t('entry.plan.weekdays', { count: days.length })
    : t('entry.plan.days', { count: days.length });
}

function describeHours({ type }, { countedHours, cancelledHours }) {
  if (isEventType(type)) {
    return t('entry.plan.notCounted');
  }
  return cancelledHours > 0
    ? t('entry.plan.cancels', { hours: formatHours(cancelledHours) })
    : t('entry.plan.counts', { hours: formatHours(countedHours) });
}

/** Says what the form will count, or why it cannot be saved. */
export function PlanSummary({ control, planDraft }) {
  const { draft, plan, hasValidHours } = useEntryPlan(control, planDraft);
  if (plan === null) {
    return null;
  }
  const errorMessage = getEmptyPlanError(draft, plan);
  if (errorMessage) {
    return <Notice tone="error" message={errorMessage} />;
  }
  return (
    <Notice
      message={joinSentences([
        describeDates(draft, plan),
        plan.skippedCount > 0 && t('entry.plan.skipped', { count: plan.skippedCount }),
      ])}
      emphasis={hasValidHours ? describeHours(draft, plan) : t('entry.plan.enterHours')}
    />
  );
}

/** Offers the switches that resolve the plan's overlaps with existing duties and absences. */
export function PlanOptions({ control, planDraft }) {
  const { draft, plan } = useEntryPlan(control, planDraft);
  if (plan === null) {
    return null;
  }
  const conflictCount = isRangeDraft(draft) ? plan.conflictingEntries.length : 0;
  const fullShiftCount = plan.fullShiftDays.length;
  return (
    <>
      {conflictCount > 0 && (
        <SwitchField
          control={control}
          name="replacesConflicts"
          label={t('entry.replaceConflicts')}
          hint={
            draft.replacesConflicts
              ? t('entry.conflictsReplaced', { count: conflictCount })
              : t('entry.conflictsSkipped', { count: conflictCount })
          }
        />
      )}
      {fullShiftCount > 0 && (
        <SwitchField
          control={control}
          name="marksShiftsOff"
          label={t('entry.markShiftsOff', { count: fullShiftCount })}
          hint={
            draft.marksShiftsOff
              ? t('entry.shiftsMarkedOff', { count: fullShiftCount })
              : t('entry.fullShiftOverlap', { count: fullShiftCount })
          }
        />
      )}
    </>
  );
}
