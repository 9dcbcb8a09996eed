import { createInitialSettings } from '../../src/domain/settings';
import { SAMPLE_DEVICE_ID, SAMPLE_ROOM_CODE } from './chat';
import { createSampleEquipment, generateEquipment } from './equipment';
import { createSampleQualifications } from './qualifications';
import {
  createSampleQuestions,
  createSampleResults,
  generateQuestions,
  generateResults,
} from './quiz';
import { createSampleSchedule, generateSchedule } from './schedule';
import { createSampleFleet, generateFleet } from './vehicles';

const LARGE_YEAR_COUNT = 10;

function createSampleStates(settings, today) {
  const vehicles = createSampleFleet(today);
  return {
    schedule: createSampleSchedule(settings, today),
    vehicles,
    equipment: createSampleEquipment(vehicles, today),
    questions: createSampleQuestions(),
    testResults: createSampleResults(today),
    qualifications: createSampleQualifications(today),
  };
}

/** Generates the data of a heavy user after `yearCount` years, ending on `today`. */
export function generateStates(today, yearCount) {
  const vehicles = generateFleet(today, yearCount);
  return {
    schedule: generateSchedule(today, yearCount),
    vehicles,
    equipment: generateEquipment(vehicles, today, yearCount),
    questions: generateQuestions(yearCount),
    testResults: generateResults(today, yearCount),
    qualifications: createSampleQualifications(today),
  };
}

/** `dataSetName` is "new" (no data), "empty" (settings only), "large" (ten years) or the sample. */
export function createDemoStates({ dataSetName, today, theme, ownShift }) {
  const profile = {
    displayName: 'Kowalski',
    role: 'commander',
    ownShift,
    rotationRefDate: '2025-03-01',
    rotationRefShift: 'II',
  };
  const settings = {
    ...createInitialSettings(profile, SAMPLE_DEVICE_ID),
    theme,
    chatRoomCode: dataSetName === 'empty' ? null : SAMPLE_ROOM_CODE,
  };
  switch (dataSetName) {
    case 'new':
      return {};
    case 'empty':
      return { settings };
    case 'large':
      return { settings, ...generateStates(today, LARGE_YEAR_COUNT) };
    default:
      return { settings, ...createSampleStates(settings, today) };
  }
}
