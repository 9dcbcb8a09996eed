import { t } from '.';

test('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
  delete Intl.PluralRules;

  expect([0, 1, 2].map((count) => t('common.dueIn', { count }))).toEqual([
    'Due today',
    'Due in 1 day',
    'Due in 2 days',
  ]);
});

test.each(['GBA 2,5/24 <&>', '$t(common.save) {{count}} $&'])(
  'interpolates %j unchanged',
  (text) => {
    expect(t('common.quoted', { text })).toBe(`“${text}”`);
  },
);
