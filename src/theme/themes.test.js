import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { ENTRY_TYPES } from '../domain/entryTypes';
import { SHIFTS } from '../domain/rotation';
import { themes } from './themes';
import { onFill, shiftFill, summaryCardGradient } from './tokens';

extend([a11yPlugin]);

const TEXT_TONES = [
  'default',
  'muted',
  'primary',
  'success',
  'warning',
  'error',
  ...SHIFTS,
  ...ENTRY_TYPES,
];

function blendColors(foreground, background) {
  const [top, bottom] = [foreground, background].map((color) => colord(color).toRgb());
  const blendChannel = (channel) => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

function getMinContrast(color, backgrounds) {
  return Math.min(...backgrounds.map((background) => colord(color).contrast(background)));
}

describe.each(Object.entries(themes))('contrast of 4.5 in the %s theme', (name, theme) => {
  const { colors, tones, shiftTint } = theme;

  test.each(TEXT_TONES)('the tone %s on every surface', (tone) => {
    expect(
      getMinContrast(tones[tone].color, [colors.background, colors.surface, colors.surfaceVariant]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TEXT_TONES)('the tone %s on its container', (tone) => {
    const { color, container } = tones[tone];
    const backgrounds = [colors.background, colors.surface].map((surface) =>
      blendColors(container, surface),
    );

    expect(getMinContrast(color, backgrounds)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SHIFTS)('the day and the numeral on the tint of shift %s', (shift) => {
    expect(
      getMinContrast(shiftTint[shift], [colors.onSurface, tones[shift].color]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test('onPrimary on primary', () => {
    expect(getMinContrast(colors.onPrimary, [colors.primary])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([
  ['the shift fills', onFill.default, Object.values(shiftFill)],
  ['the summary gradient', onFill.muted, summaryCardGradient],
])('contrast of 4.5 on %s', (name, color, backgrounds) => {
  expect(getMinContrast(color, backgrounds)).toBeGreaterThanOrEqual(4.5);
});
