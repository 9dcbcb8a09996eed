export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { badge: 8, cell: 10, field: 12, card: 16, sheet: 24, pill: 999 };
export const TRANSITION_MS = 250;
export const iconSize = { xs: 12, sm: 16, md: 20, lg: 24, xl: 56 };
export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 62;
/** The height that a floating action button and its margins occupy. */
export const FAB_CLEARANCE = 88;
/** The largest font scale at which text fits a column of a seven-day grid on a narrow screen. */
export const GRID_MAX_FONT_SCALE = 1.15;
export const floatingShadow = '0 4px 12px #00000047';

export const shiftFill = { I: '#C9362F', II: '#1B6AD1', III: '#247C3C' };
export const summaryCardGradient = ['#1565C0', '#0D3F8A'];

/** Foreground colours on a shift fill or the summary gradient; identical in both themes. */
export const onFill = { default: '#FFFFFF', muted: '#E3EEFC', marker: '#FFB74D' };

export const darkPalette = {
  background: '#121315',
  surface: '#1E2023',
  surfaceVariant: '#2B2D31',
  outline: '#70747C',
  outlineVariant: '#33363B',
  onSurface: '#ECEDEE',
  onSurfaceVariant: '#A9ADB4',
  primary: '#90CAF9',
  onPrimary: '#0A2A4A',
  success: '#81C784',
  warning: '#FFB74D',
  error: '#FF8A80',
  shiftText: {
    I: '#FF8A80',
    II: '#82B8FF',
    III: '#7BD88F',
  },
  shiftTint: {
    I: '#2E1D1E',
    II: '#182539',
    III: '#18291E',
  },
  entryType: {
    duty24: '#FF9E6B',
    dayDuty: '#FFE066',
    dayOff: '#B8C4CC',
    overtime: '#FFB74D',
    leave: '#4DD9C4',
    sickLeave: '#F891BC',
    training: '#C4A5FF',
    drill: '#C5E165',
    trip: '#6FD3F7',
    other: '#D2B8A8',
  },
  backdrop: '#000000A6',
  containerOpacity: 0.14,
};

export const lightPalette = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EBEF',
  outline: '#80858D',
  outlineVariant: '#DFE2E7',
  onSurface: '#1A1C1F',
  onSurfaceVariant: '#585D65',
  primary: '#1462B8',
  onPrimary: '#FFFFFF',
  success: '#226B2E',
  warning: '#8F4E00',
  error: '#B3261E',
  shiftText: {
    I: '#B3261E',
    II: '#1459B3',
    III: '#1D6B32',
  },
  shiftTint: {
    I: '#FCE6E4',
    II: '#E0ECFC',
    III: '#E0F2E4',
  },
  entryType: {
    duty24: '#A83F0C',
    dayDuty: '#756000',
    dayOff: '#4D606B',
    overtime: '#8F4E00',
    leave: '#006D61',
    sickLeave: '#AD1F63',
    training: '#6A3FC2',
    drill: '#526B00',
    trip: '#00668F',
    other: '#75533F',
  },
  backdrop: '#00000066',
  containerOpacity: 0.1,
};
