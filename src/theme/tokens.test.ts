import { blend, wcagContrast } from 'culori';

import { DARK_THEME, getTint, LIGHT_THEME } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'violet', 'textMuted'];

describe.each([
  ['light', LIGHT_THEME.colors],
  ['dark', DARK_THEME.colors],
])('the %s theme', (_name, colors) => {
  test.each(['background', 'surface', 'surfaceRaised'])(
    'every tone is legible on %s',
    (background) => {
      const lowContrastTones = TONES.filter(
        (tone) => wcagContrast(colors[tone], colors[background]) < MIN_TEXT_CONTRAST,
      );
      expect(lowContrastTones).toEqual([]);
    },
  );

  test.each(TONES)('a %s badge is legible on a card', (tone) => {
    const background = blend([colors.surface, getTint(colors[tone])]);
    expect(wcagContrast(colors[tone], background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([
    ['onPrimary', 'primary'],
    ['onPrimary', 'danger'],
    ['textMuted', 'surfaceSunken'],
    ['primaryLight', 'text'],
  ])('%s is legible on %s', (text, background) => {
    expect(wcagContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
