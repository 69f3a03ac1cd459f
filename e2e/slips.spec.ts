// No slip of the finger costs a day.
import { MARCH } from '../test/entries';
import { expect, test } from './app';

const overlap = (a, b) =>
  a.y < b.y + b.height && b.y < a.y + a.height && a.x < b.x + b.width && b.x < a.x + a.width;

const controls = (page) =>
  page.locator('button, [role=tab]').evaluateAll((all) =>
    all
      .filter((control) => !control.closest('[data-testid=snackbar]'))
      .map((control) => ({
        name: control.ariaLabel ?? control.textContent,
        ...control.getBoundingClientRect().toJSON(),
      })),
  );

const GAP_YESTERDAY = MARCH.filter(({ date }) => date !== '2027-03-17');

for (const screen of [
  [320, 568],
  [360, 640, 59, 34],
  [360, 740],
  [390, 844],
  [390, 844, 59, 34],
  [820, 1180],
]) {
  test(`on ${screen} the buttons stay put and in view, and Undo lies where no control is or was`, async ({
    app,
    page,
  }) => {
    await app.setScreen(...screen);
    await app.open({ entries: GAP_YESTERDAY });
    const box = (testId) => page.getByTestId(testId).boundingBox();
    await app.day('2027-03-01').hover();
    const buttons = await box('today-WFH');
    const tab = await box('tab-calendar');
    expect(buttons.y + buttons.height).toBeLessThan(tab.y);
    expect(tab.y + tab.height).toBe(screen[1] - (screen[3] ?? 0));
    // February has four rows and May six.
    for (const arrow of ['Previous', 'Next', 'Next', 'Next']) {
      await app.press(`${arrow} month`);
      expect(await box('today-WFH')).toEqual(buttons);
    }

    async function expectSafeUndo(target, message) {
      await target.hover();
      const before = await controls(page);
      await target.tap();
      await expect(page.getByTestId('snackbar')).toContainText(message);
      const [snackbar, undo] = [await box('snackbar'), await app.button('Undo').boundingBox()];
      expect((await controls(page)).filter((control) => overlap(control, snackbar))).toEqual([]);
      expect(before.filter((control) => overlap(control, undo))).toEqual([]);
      await expect(app.button('Undo')).toBeInViewport();
      await page.clock.fastForward(5000);
    }

    await expectSafeUndo(page.getByTestId('missed-OTHER'), 'Yesterday');
    await expectSafeUndo(page.getByTestId('today-WFH'), 'Today');
    await app.press('Quick fill');
    await expectSafeUndo(app.day('2027-05-31'), '31 May');
  });
}

test('the second half of a double tap lands on nothing', async ({ app, page }) => {
  await app.setScreen(390, 844, 59, 34);
  await app.open({ entries: GAP_YESTERDAY });
  await app.doubleTap(page.getByTestId('missed-OTHER'), app.button('Undo'));
  await app.doubleTap(page.getByTestId('today-WFH'), app.text('Today marked as work from home'));
  await app.day('2027-03-01').tap();
  await page.getByTestId('note-input').fill('Keep this');
  await app.doubleTap(app.button('Save'), app.button('Undo'), 0.9);
  await app.doubleTap(app.button('Quick fill'), app.button('Done'), 0.9);
  await app.press('Done');
  expect(await app.stored('entries:2027-03')).toMatchObject({
    '2027-03-01': { note: 'Keep this' },
    '2027-03-17': { status: 'OTHER' },
    '2027-03-18': { status: 'WFH' },
  });

  await app.paste('2027-03-03,WFH');
  await app.press('Back');
  await app.doubleTap(app.button('Preview'), app.button('Confirm'));
  await expect(page.getByText('1 day you already marked will change')).toBeVisible();
  await expect(app.button('Confirm')).toBeEnabled();
});

test('a banner that comes or goes moves nothing while Undo shows', async ({ app, page }) => {
  await app.setScreen(360, 740);
  await app.open({ entries: MARCH });
  await app.day('2027-03-01').hover();
  await app.failWrites(true);
  const place = () => page.getByTestId('today-WFH').boundingBox();
  const before = await place();
  await app.doubleTap(page.getByTestId('today-OTHER'), app.button('Retry'));
  expect(await place()).toEqual(before);

  await page.clock.fastForward(5000);
  await expect.poll(place).not.toEqual(before);
  const underBanner = await place();
  await app.tap('today-WFH');
  await app.pauseClock();
  await app.press('Retry');
  await expect(page.getByText('Tried again once')).toBeVisible();
  await app.failWrites(false);
  await app.button('Retry').dblclick();
  await expect(app.text('Everything is saved')).toBeVisible();
  expect(await place()).toEqual(underBanner);
  expect((await app.stored('entries:2027-03'))['2027-03-18'].status).toBe('WFH');
});

test('Save has one place, on a marked day and an unmarked one', async ({ app }) => {
  await app.open({ entries: MARCH });
  const places = [];
  for (const date of ['2027-03-12', '2027-03-13']) {
    await app.day(date).tap();
    await app.button('Close').hover();
    places.push(await app.button('Save').boundingBox());
    await app.press('Close');
  }
  expect(places[0]).toEqual(places[1]);
});

test('a double tap that changes tab, or ends a banner, does nothing more', async ({ app }) => {
  await app.setScreen(390, 844, 59, 34);
  await app.open({ entries: MARCH });
  const before = await app.stored('entries:2027-03');
  await app.tap('tab-summary');
  await app.press('Last month');
  await app.doubleTap(app.button('Go to calendar'), app.button('February 2027'));
  await app.tap('tab-settings');
  await app.tap('reminder-switch');
  await app.press("Don't allow");
  await app.tap('tab-calendar');
  await app.doubleTap(app.button('Dismiss'), app.button('February 2027'));
  await app.day('2027-02-01').hover();
  expect(await app.stored('entries:2027-03')).toEqual(before);
});
