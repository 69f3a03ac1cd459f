import { SAMPLE_SETTINGS, sampleEntries } from '../dev/sampleData';
import { entry } from '../test/entries';
import { expect, test } from './app';

const TEN_YEARS = sampleEntries('2027-03-18', 3650);

test('an old note is one tap, a word and one tap away', async ({ app, page }) => {
  await app.open({ entries: [...TEN_YEARS, entry('2025-09-18', 'OTHER', 'Café in Leeds')] });
  await app.tap('open-days');
  await expect(page.getByTestId('days-search')).toBeFocused();
  await page.keyboard.type('cafe');
  await expect(app.text('1 day · all time')).toBeVisible();
  await app.tap('days-row-2025-09-18');
  await expect(page.getByTestId('note-input')).toHaveValue('Café in Leeds');
});

test('Days draws few rows however far it scrolls, and a sheet returns to the same place', async ({
  app,
  page,
}) => {
  await app.open({ entries: TEN_YEARS });
  await app.tap('open-days');
  const row = page.getByTestId('days-row-2026-06-10');
  await page.getByTestId('days-row-2027-03-17').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [150] });
  await row.hover();
  const place = await row.boundingBox();
  await row.tap();
  await page.getByRole('dialog').getByLabel('Close').click();
  expect(await row.boundingBox()).toEqual(place);
  expect(await page.getByTestId(/^days-row/).count()).toBeLessThan(110);
});

for (const [locale, pageWidth] of [
  ['en-GB', 595],
  ['en-US', 612],
]) {
  test.describe(locale, () => {
    test.use({ locale, colorScheme: 'dark' });

    test('last year’s PDF is five taps from Calendar, and two pages long', async ({
      app,
      page,
      context,
    }, info) => {
      await app.open({ entries: TEN_YEARS, settings: { ...SAMPLE_SETTINGS, ownerName: 'Team A' } });
      await app.tap('tab-summary');
      for (const name of ['This year', 'Previous period', 'Report', 'Share PDF'])
        await app.press(name);
      const sheet = await context.newPage();
      await sheet.setContent(
        await page.getByTitle('dayperch-team-a-2026.pdf').getAttribute('srcdoc'),
      );
      const pdf = (
        await sheet.pdf({ preferCSSPageSize: true, path: info.outputPath('report.pdf') })
      ).toString('latin1');
      const widths = [...pdf.matchAll(/MediaBox \[0 0 ([\d.]+)/g)].map(([, width]) =>
        Math.round(width),
      );
      expect(widths).toEqual([pageWidth, pageWidth]);
    });
  });
}
