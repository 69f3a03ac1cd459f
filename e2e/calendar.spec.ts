import { days, MARCH } from '../test/entries';
import { expect, test } from './app';

const storedMarch = (app) => app.stored('entries:2027-03');

test.describe('Quick fill', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ entries: MARCH });
    await app.button('Quick fill').tap();
  });

  test('two weeks of leave take three gestures, and one Undo restores what was there', async ({
    app,
    page,
  }) => {
    const before = await storedMarch(app);
    await page.getByTestId('fill-LEAVE').tap();
    await app.drag(app.day('2027-03-08'), app.day('2027-03-19'), async () => {
      await expect(app.face('2027-03-16')).toHaveCSS('background-color', 'rgb(245, 165, 36)');
      expect(await storedMarch(app)).toEqual(before);
    });
    await expect(app.text('9 days marked as leave, 8 replaced')).toBeVisible();
    const after = await storedMarch(app);
    await app.button('Undo').tap();
    expect(after['2027-03-10']).toMatchObject({ status: 'LEAVE', note: 'Conference' });
    expect(after['2027-03-13']).toBeUndefined();
    await expect.poll(() => storedMarch(app)).toEqual(before);
  });

  test('a mouse drag fills backwards, changes no month, and does not clear its first day', async ({
    app,
    page,
  }) => {
    await app.tap('fill-OTHER');
    await app.day('2027-03-05').dragTo(app.day('2027-03-01'), { steps: 8 });
    await expect(page.getByTestId('month-strip')).toContainText('Other 6');
    await app.press('Done');
    await app.drag(app.day('2027-03-20'), { x: -220 });
    await expect(app.button('April 2027')).toBeVisible();
  });

  test('Clear asks once about notes, and every gesture can be stepped back until Done', async ({
    app,
    page,
  }) => {
    const before = await storedMarch(app);
    await app.drag(app.day('2027-03-15'), app.day('2027-03-31'));
    await app.tap('fill-CLEAR');
    await app.drag(app.day('2027-03-01'), app.day('2027-03-31'));
    await expect(page.getByRole('alertdialog')).toContainText('3 of these days have notes');
    await app.press('Delete');
    await expect.poll(() => storedMarch(app)).toEqual({});
    await page.clock.fastForward(10_000);
    await app.press('Step back');
    await app.press('Step back');
    await expect(app.button('Step back')).toBeHidden();
    await expect.poll(() => storedMarch(app)).toEqual(before);
  });

  test('a drag from a blank slot does nothing', async ({ app, page }) => {
    const before = await storedMarch(app);
    const { x, y, width } = await app.day('2027-03-31').boundingBox();
    await page.mouse.move(x + 2.5 * width, y + 20);
    await page.mouse.down();
    await page.mouse.move(x, y - 100, { steps: 8 });
    await page.mouse.up();
    await app.press('Done');
    expect(await storedMarch(app)).toEqual(before);
  });

  test('taps set, clear and ask; a weekday fills its gaps; leaving the tab ends it', async ({
    app,
    page,
  }) => {
    await app.day('2027-03-20').tap();
    await expect(app.day('2027-03-20')).toHaveAccessibleName(/work from office/);
    await page.clock.runFor(300);
    await app.day('2027-03-20').tap();
    await expect(app.day('2027-03-20')).toHaveAccessibleName(/not marked/);
    await app.day('2027-03-03').tap();
    await expect(page.getByRole('alertdialog')).toContainText('has a note');
    await app.press('Delete');
    await app.press('Fill every unmarked Friday');
    await expect(app.text('Tomorrow marked as work from office')).toBeVisible();
    await app.tap('tab-summary');
    await app.tap('tab-calendar');
    await expect(page.getByTestId('today-WFO')).toBeVisible();
    await expect(app.day('2027-03-03')).toHaveAccessibleName(/not marked/);
  });
});

test('the month follows the finger, and the strip counts only that month', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.open({ entries: MARCH });
  const { x } = await app.day('2027-03-15').boundingBox();
  await app.drag(app.day('2027-03-15'), { x: 200 }, async () => {
    await expect
      .poll(async () => (await app.day('2027-03-15').boundingBox()).x)
      .toBeGreaterThan(x + 120);
    await expect(app.day('2027-02-14')).toBeInViewport();
  });
  await expect(app.button('February 2027')).toBeVisible();
  await expect(page.getByTestId('month-strip')).toContainText('WFO 0');
  await expect(app.text('Thursday 18 March')).toBeVisible();
  await app.press('Today');
  await expect.poll(async () => (await app.day('2027-03-15').boundingBox()).x).toBe(x);
});

test('every way out of the Day sheet asks first, and none saves', async ({ app, page }) => {
  await app.open();
  await app.day('2027-03-01').tap();
  await page.getByTestId('note-input').fill('No status yet');
  await expect(app.button('Save')).toBeDisabled();
  const exits = [
    () => app.press('Close'),
    () => page.getByTestId('sheet-backdrop').tap({ position: { x: 100, y: 50 } }),
    () => app.drag(page.getByTestId('sheet-handle'), { y: 200 }),
  ];
  for (const exit of exits) {
    await exit();
    await app.press('Keep editing');
    await expect(page.getByTestId('note-input')).toHaveValue('No status yet');
  }
  await page.getByTestId('note-input').click();
  await page.keyboard.press('Escape');
  await app.press('Discard');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await app.markedDays()).toEqual([]);
});

test('missed days are offered one after another', async ({ app, page }) => {
  await app.open({ entries: days('2027-03', { WFO: [12, 16] }) });
  const card = page.getByTestId('missed-day');
  await expect(card).toContainText('Yesterday');
  await app.tap('missed-WFH');
  await expect(card).toContainText('Mon 15 Mar');
  await app.tap('missed-LEAVE');
  await expect(card).toBeHidden();
  await expect(app.day('2027-03-15')).toHaveAccessibleName(/leave/);
});

test('the year view counts office days and goes to a month, again and again', async ({ app }) => {
  await app.open({ entries: days('2026-05', { WFO: [4, 5], WFH: [6] }) });
  for (let visit = 0; visit < 2; visit++) {
    await app.press('March 2027');
    await app.press('Previous year');
    await app.press('May 2026, 2 office days');
    await expect(app.day('2026-05-04')).toBeInViewport();
    await app.press('Today');
    await app.tap('tab-summary');
    await app.tap('tab-calendar');
  }
});

test('a day can be edited by keyboard alone, and focus comes back to it', async ({ app, page }) => {
  await app.open();
  await app.button('Next month').focus();
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.locator(':focus').getByRole('dialog')).toBeVisible();
  for (const key of 'Tab Tab Space Tab Tab Tab Tab H i Tab Enter'.split(' '))
    await page.keyboard.press(key);
  await expect(app.button('Tuesday 2 March 2027, work from home, has a note')).toBeFocused();
});

test('a sheet rises from below the screen, and sinks all the way before it goes', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.open();
  await page.evaluate(() => {
    window.tops = [];
    new MutationObserver(() => {
      const sheet = document.querySelector('[role=dialog]');
      if (sheet) window.tops.push(sheet.getBoundingClientRect().top);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  await app.day('2027-03-01').tap();
  await app.button('Close').hover();
  await app.pauseClock();
  await page.keyboard.press('Escape');
  for (let frame = 0; frame < 20; frame++) await page.clock.runFor(16);
  await expect(page.getByRole('dialog')).toBeHidden();
  const tops = await page.evaluate(() => window.tops);
  expect([tops[0] >= 844, Math.min(...tops) < 600, tops.at(-1) >= 844]).toEqual([true, true, true]);
});
