import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

export async function renderProfile(states) {
  const services = await renderApp(states);
  await openTab('My profile');
  return services;
}

export async function renderSettings(states) {
  const services = await renderProfile(states);
  await pressButton('Settings');
  return services;
}

export async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Continue');
  await pressButton('Delete everything');
}
