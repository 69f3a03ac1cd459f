import { DEFAULT_SETTINGS } from '../core/formats/settingsRecord';
import { buildTheme } from './buildTheme';
import { contrast } from './color';
import { ACCENTS, SWATCHES } from './palette';

test('contrast is the WCAG ratio', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each([false, true])('with dark %s, text keeps 4.5:1', (dark) => {
  const tooFaint = (pairs) => pairs.filter(([text, ground]) => contrast(text, ground) < 4.5);

  test.each(ACCENTS)('for the accent $name', ({ light }) => {
    const { colors, hues } = buildTheme(dark, light, DEFAULT_SETTINGS.statusColors);
    const grounds = [colors.page, colors.card, colors.well, colors.wash, hues.accent.tint];
    const texts = [colors.text, colors.muted, colors.accent, colors.danger];
    expect(
      tooFaint([
        ...texts.flatMap((text) => grounds.map((ground) => [text, ground])),
        [hues.accent.onFill, hues.accent.fill],
        [hues.danger.onFill, hues.danger.fill],
        [colors.inverseAccent, colors.inverse],
      ]),
    ).toEqual([]);
  });

  test.each(Object.entries(SWATCHES))('for the swatch %s', (_, WFH) => {
    const { colors, hues } = buildTheme(dark, DEFAULT_SETTINGS.accent, {
      ...DEFAULT_SETTINGS.statusColors,
      WFH,
    });
    const { fill, onFill, tint, faded } = hues.WFH;
    expect(
      tooFaint([
        [onFill, fill],
        [colors.text, tint],
        [colors.text, faded],
      ]),
    ).toEqual([]);
  });
});
