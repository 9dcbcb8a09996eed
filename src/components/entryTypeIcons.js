/** The tone of an entry type is the type itself, and its label is `entryTypes.<type>`. */
export const ENTRY_TYPE_ICONS = {
  duty24: 'fire',
  dayDuty: 'white-balance-sunny',
  dayOff: 'home',
  overtime: 'clock-plus',
  leave: 'beach',
  sickLeave: 'medical-bag',
  training: 'school',
  drill: 'ladder',
  trip: 'bus',
  other: 'dots-horizontal',
};
