import { SAMPLE_SETTINGS } from '../dev/sampleData';
import { MARCH } from '../test/entries';
import { expect, test } from './app';

test('a new user sets Best 8 of 12 weeks with US holidays in nine taps', async ({ app, page }) => {
  await app.open();
  await app.tap('tab-settings');
  for (const name of [/^Office target/, 'Best 8 of 12 weeks', /^Public holidays/])
    await app.press(name);
  await page.getByLabel('Search countries and states').fill('usa');
  for (const name of ['United States of America', 'Nationwide holidays only', 'Done', 'Save'])
    await app.press(name);
  await expect(app.button(/^Office target/)).toContainText('Best 8 of 12 weeks');
  expect(await app.stored('settings')).toMatchObject({
    holidayRegion: 'US',
    officeTarget: { amount: 3, window: 'rolling', weeks: 12, best: 8, daysOff: 'ignore' },
  });
});

test('a target set in Summary comes first there, and follows each mark on Calendar', async ({
  app,
  page,
}) => {
  await app.open({ entries: MARCH });
  await app.tap('tab-summary');
  await expect(page.getByTestId('office-share')).toContainText('58% so far · 4 days planned');
  await app.tap('office-target');
  await app.press('Save');
  await expect(page.getByTestId(/^office-/).first()).toContainText('1 more office day');
  await app.tap('tab-calendar');
  await app.tap('today-WFH');
  await expect(page.getByTestId('month-target')).toContainText('2 more office days');
  await app.tap('tab-summary');
  await expect(page.getByTestId('summary-WFO')).toContainText('8 (44%)');
});

test('with a phone’s insets the card is in view, under the missed-day card and without it', async ({
  app,
  page,
}) => {
  await app.setScreen(390, 844, 59, 34);
  await app.open({
    entries: MARCH.filter(({ date }) => date !== '2027-03-17'),
    settings: SAMPLE_SETTINGS,
  });
  const bottom = () =>
    page.getByTestId('month-target').evaluate((card) => card.getBoundingClientRect().bottom);
  const { y } = await page.getByTestId('tab-calendar').boundingBox();
  expect(await bottom()).toBeLessThanOrEqual(y);
  await app.press('Mark 1 day as usual');
  await expect(page.getByTestId('month-target')).toContainText('3 of 3');
  expect(await bottom()).toBeLessThanOrEqual(y);
});

test('a Quick fill drag passes over holidays', async ({ app }) => {
  await app.open({ settings: { holidayRegion: 'GB-ENG' } });
  await app.press('Quick fill');
  await app.drag(app.day('2027-03-25'), app.day('2027-03-30'));
  await expect(app.text('2 days marked as work from office')).toBeVisible();
});
