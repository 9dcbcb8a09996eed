import { createFleet } from './factories';
import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

export async function renderVehicleList(fleet, states) {
  const services = await renderApp({ vehicles: fleet, ...states });
  await openTab('Vehicles');
  return services;
}

/** Opens the detail screen of vehicle 301-21, whose log is `logs`. */
export async function renderVehicleDetail(logs) {
  const services = await renderVehicleList(createFleet(logs));
  await pressButton(/^301-21/);
  return services;
}
