import { describeDeadline, DUE_STATUS_TONES } from '../../../components/describeDeadline';
import { sortNewestFirst } from '../../../domain/vehicleLogs';
import { getVehicleStatus } from '../../../domain/vehicles';
import { t } from '../../../i18n';
import { formatDate, joinCaption } from '../../../i18n/format';
import { describeLog, formatOdometer, listLogDetails } from '../describeLog';
import { createServiceBadge } from '../describeStatus';
import { listKeyData } from '../listKeyData';
import { createMarkup } from './html';
import { logbookStyles } from './logbookStyles';

function renderTable(title, columnNames, rows) {
  if (rows.length === 0) {
    return createMarkup`<h2>${title}</h2><p class="muted">${t('logbook.none')}</p>`;
  }
  const headers = columnNames.map((name) => createMarkup`<th>${name}</th>`);
  return createMarkup`
    <h2>${title}</h2>
    <table><thead><tr>${headers}</tr></thead><tbody>${rows}</tbody></table>`;
}

function renderDeadlineRow({ title, dueOn, dueStatus }, today) {
  return createMarkup`
    <tr>
      <td class="text">${title}</td>
      <td class="compact">${formatDate(dueOn)}</td>
      <td class="compact ${DUE_STATUS_TONES[dueStatus]}">${describeDeadline(dueOn, today)}</td>
    </tr>`;
}

function renderLogRow(log, today) {
  const { tone, stateLabel } = describeLog(log);
  const details = [
    ...listLogDetails(log, today),
    { label: t('log.resolutionNote'), value: log.resolutionNote },
  ]
    .filter(({ value }) => value)
    .map(({ label, value }) => `${label}: ${value}`);
  return createMarkup`
    <tr>
      <td class="compact">${formatDate(log.date)}</td>
      <td class="compact">${t(`log.kinds.${log.kind}`)}<p class="${tone}">${stateLabel}</p></td>
      <td>
        <p class="text"><strong>${log.title}</strong></p>
        <p class="text">${log.text}</p>
        <p class="text muted">${joinCaption(details)}</p>
      </td>
      <td class="compact">${formatOdometer(log)}</td>
      <td class="text author">${log.author}</td>
    </tr>`;
}

/** Returns an A4 HTML document with the vehicle's key data, deadlines and whole log. */
export function createLogbookHtml({ vehicle, logs, today }) {
  const status = getVehicleStatus(logs, today);
  const serviceBadge = createServiceBadge(status);
  const keyData = listKeyData(vehicle, logs).map(
    ({ label, value }) => createMarkup`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  const deadlineTable = renderTable(
    t('logbook.deadlines'),
    [t('log.kinds.inspection'), t('log.nextDue'), t('logbook.status')],
    status.inspectionDeadlines.map((deadline) => renderDeadlineRow(deadline, today)),
  );
  const logTable = renderTable(
    t('logbook.log'),
    [t('common.date'), t('logbook.kind'), t('logbook.details'), t('log.odometer'), t('log.author')],
    sortNewestFirst(logs).map((log) => renderLogRow(log, today)),
  );
  return createMarkup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${t('logbook.title', { callSign: vehicle.callSign })}</title>
        <style>${logbookStyles}</style>
      </head>
      <body>
        <p class="muted">${t('logbook.caption', { date: formatDate(today) })}</p>
        <h1>${vehicle.callSign}</h1>
        <p class="subtitle">${vehicle.type} · <span class="${serviceBadge.tone}">${serviceBadge.label}</span></p>
        <dl>${keyData}</dl>
        <p class="text">${vehicle.notes}</p>
        ${deadlineTable}
        ${logTable}
      </body>
    </html>`.source;
}
