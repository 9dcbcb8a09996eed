import backupV1 from '../../tests/fixtures/backup-v1.json';
import { createSchedule, createScheduleFileContent } from '../../tests/support/factories';
import { test } from '../support/fixtures';

const scheduleFile = createScheduleFileContent({
  settings: { ownShift: 'III', rotationRefDate: '2025-03-01', rotationRefShift: 'II' },
  ...createSchedule([
    { date: '2025-01-06' },
    { date: '30.01.2025' },
    { type: 'dayOff', date: '2025-03-25' },
  ]),
});

test('schedule files', async ({ app }) => {
  await app.openDemo();
  await app.pressButton('More options');
  await app.saveScreenshot('files-menu');
  await app.pressButton(/^Export schedule/);
  await app.saveScreenshot('files-export');
  await app.pressButton('Cancel');
  await app.pressButton('More options');
  await app.pickFile(/^Import schedule/, backupV1);
  await app.saveScreenshot('files-refused');
  await app.pickFile('Pick another file', scheduleFile);
  await app.saveScreenshot('files-import');
  await app.pressButton('See why');
  await app.saveScreenshot('files-skipped');
});

test('restore', async ({ app }) => {
  await app.openDemo({ demo: 'empty' });
  await app.openTab('My profile');
  await app.pressButton('Settings');
  await app.pickFile(/^Restore a backup/, backupV1);
  await app.saveScreenshot('files-restore');
});
