import { t } from '../i18n';
import { formatHours, formatSignedHours } from '../i18n/format';
import { RowCard } from './RowCard';
import { ValueRow } from './ValueRow';

/** Shows each term of the default norm, between the optional rows `header` and `footer`. */
export function NormBreakdown({ norm, header, footer }) {
  const hoursPerWeekday = formatHours(norm.hoursPerWeekday);
  return (
    <RowCard>
      {header}
      {norm.terms.map(({ name, count, hours }) => (
        <ValueRow
          key={name}
          label={t(`norm.terms.${name}`, { count, hoursPerWeekday })}
          value={hours > 0 ? formatHours(hours) : formatSignedHours(hours)}
        />
      ))}
      {footer}
    </RowCard>
  );
}
