const VEHICLE_ICONS = {
  pumper: 'fire-truck',
  tanker: 'tanker-truck',
  ladder: 'ladder',
  truck: 'truck',
  van: 'van-utility',
  car: 'car-emergency',
  ambulance: 'ambulance',
  boat: 'ferry',
};

export const DEFAULT_ICON_NAME = 'pumper';

export function getVehicleIcon(iconName = DEFAULT_ICON_NAME) {
  return VEHICLE_ICONS[iconName];
}
