import { fillField, pickDate, pressButton, selectRadio } from './interactions';

export async function completeIdentityStep() {
  await fillField('Your name', 'Nowak');
  await selectRadio('Shift II');
  await pressButton('Next');
}

/** Sets up own shift II, with shift II on duty on 1 March 2025. */
export async function completeFirstRun() {
  await completeIdentityStep();
  await pickDate('Reference date', '2025-03-01');
  await selectRadio('Shift II');
  await pressButton('Open my calendar');
}

/** `dayAndMonth` is text such as "14 March". */
export async function openDay(dayAndMonth) {
  await pressButton(new RegExp(`day ${dayAndMonth} \\d{4}, shift`));
}

export async function openEntryForm(dayAndMonth, typeName) {
  await openDay(dayAndMonth);
  await pressButton('Add entry');
  await selectRadio(typeName);
}
