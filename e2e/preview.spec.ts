import { expect, test } from './app';

test.use({ viewport: { width: 1280, height: 900 } });

test('the panel loads sample data, fails writes, fires a reminder and resets', async ({
  app,
  page,
}) => {
  await app.open({ records: {} });
  await app.press('Load sample data');
  await expect(app.day('2027-03-17')).not.toHaveAccessibleName(/not marked/);

  await app.tap('tab-settings');
  await app.tap('reminder-switch');
  await app.press('Allow');
  await app.press('Fire the next');
  await app.press('Mark your day: home, office, leave or other?');
  await expect(page.getByTestId('today-focus')).toBeVisible();

  await page.getByLabel('Make writes fail').check();
  await app.tap('today-WFO');
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await page.getByLabel('Make writes fail').uncheck();
  await app.press('Retry');
  await expect(page.getByRole('alert')).toBeHidden();

  await app.press('Reset');
  await expect(app.text('Welcome to Dayperch')).toBeVisible();
});
