import { screen } from '@testing-library/react-native';

import { listDates } from '../../src/domain/dates';
import backupV1 from '../fixtures/backup-v1.json';
import { createSchedule, createScheduleFileContent, createSettings } from '../support/factories';
import { getSharedJson, selectMenuItem, stubPickedFile } from '../support/fileSteps';
import { getButton, pressButton, selectRadio, toggleSwitch } from '../support/interactions';
import { readStoredState, renderApp } from '../support/renderApp';

const schedule = createSchedule([{ type: 'sickLeave' }, { type: 'drill' }]);
const importedSchedule = createSchedule([{ type: 'trip', date: '2025-01-06' }, { type: 'leave' }]);
const otherSettings = { ownShift: 'I', rotationRefDate: '2025-03-01', rotationRefShift: 'III' };

async function pickScheduleFile(content) {
  const services = await renderApp({ schedule });
  const file = stubPickedFile(services, content);
  await selectMenuItem('Import schedule');
  return { ...services, file };
}

function previewImport(overrides) {
  return pickScheduleFile(createScheduleFileContent({ ...importedSchedule, ...overrides }));
}

describe('export', () => {
  test('requires a choice of recipient', async () => {
    await renderApp({ schedule });

    await selectMenuItem('Export schedule');

    expect(getButton('Share file')).toBeDisabled();
  });

  async function exportForCrew() {
    const services = await renderApp({ schedule });
    await selectMenuItem('Export schedule');
    await selectRadio('The crew');
    await pressButton('Share file');
    return services;
  }

  test("names the file with today's date", async () => {
    const { files } = await exportForCrew();

    expect(files.shareJson.mock.lastCall[0].fileName).toBe('watchroom-schedule-2025-03-13.json');
  });

  test('omits sick leave from a crew file', async () => {
    const services = await exportForCrew();

    expect(getSharedJson(services)).toMatchObject({ scope: 'crew', entries: [{ type: 'drill' }] });
  });
});

describe('preview', () => {
  test('shows the date range', async () => {
    await previewImport();

    expect(screen.getByText('6 Jan – 13 Mar 2025')).toBeOnTheScreen();
  });

  test('preselects Merge', async () => {
    await previewImport();

    expect(screen.getByRole('radio', { name: 'Merge' })).toBeChecked();
  });

  test('says what each choice does', async () => {
    await previewImport();

    expect(screen.getByText('Adds 1 entry. Keeps the rest.')).toBeOnTheScreen();
    expect(screen.getByText('Removes your 2 entries, then adds 2 entries.')).toBeOnTheScreen();
  });

  test('lists a skipped row with its number, date and cause', async () => {
    await previewImport();

    await pressButton('See why');

    expect(screen.getByText('Entry 2 · 2025-03-13')).toBeOnTheScreen();
    expect(screen.getByText(/^This day already has/)).toBeOnTheScreen();
  });

  test('offers no Replace for a crew file', async () => {
    await previewImport({ scope: 'crew' });

    expect(screen.getByText('Shared with the crew')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Replace' })).not.toBeOnTheScreen();
  });

  test("refuses an import that exceeds the store's size limit", async () => {
    const notes = listDates('2020-01-01', '2022-12-31').map((date) => ({
      date,
      text: 'a'.repeat(2000),
    }));

    await previewImport({ notes });

    expect(screen.getByRole('alert')).toHaveTextContent(/^This is more than Watchroom can hold/);
    expect(getButton('Import')).toBeDisabled();
  });
});

describe('import', () => {
  test('Undo restores the replaced schedule', async () => {
    const services = await previewImport();
    await selectRadio('Replace');
    await pressButton('Import');
    expect(readStoredState(services, 'schedule')).toEqual(importedSchedule);

    await pressButton('Undo');

    expect(readStoredState(services, 'schedule')).toEqual(schedule);
  });

  test("ignores the file's settings by default", async () => {
    const services = await previewImport({ settings: otherSettings });

    await pressButton('Import');

    expect(readStoredState(services, 'settings')).toEqual(createSettings());
  });

  test("adopts the file's settings when the switch is on", async () => {
    const services = await previewImport({ settings: otherSettings });

    await toggleSwitch("Use the file's shift and rotation");
    await pressButton('Import');

    expect(readStoredState(services, 'settings')).toMatchObject(otherSettings);
  });
});

describe('picked file', () => {
  test.each([
    ['UTF-16 text', Buffer.from('\ufeff{}', 'utf16le'), /^It is not UTF-8 text/],
    ['a backup', backupV1, /^It is a full backup. Restore it from Settings/],
  ])('%s is refused with the cause', async (description, content, expectedMessage) => {
    await pickScheduleFile(content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a file over 10 MB is refused before it is read', async () => {
    const file = stubPickedFile(await renderApp(), Buffer.alloc(10_000_001));

    await selectMenuItem('Import schedule');

    expect(screen.getByText(/^It is larger than 10 MB/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('the copy is deleted after it is read', async () => {
    const { file } = await previewImport();

    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  test('cancelling the picker returns to the calendar without a message', async () => {
    await renderApp();

    await selectMenuItem('Import schedule');

    expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
    expect(screen.queryByText(/Nothing was changed/)).not.toBeOnTheScreen();
  });
});
