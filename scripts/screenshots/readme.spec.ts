// Takes the README's pictures on the same walk that the tests take.
import { test } from '../../e2e/app';
import { TOURS } from '../../e2e/tours';

const PICTURES = [
  ['the calendar and summary', 'light', ['calendar', 'target']],
  ['the calendar and summary', 'dark', ['summary']],
  ['looking back', 'dark', ['days']],
];

for (const [tour, colorScheme, screens] of PICTURES) {
  test(screens.join(', '), async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await TOURS[tour](app, page, async (screen) => {
      if (!screens.includes(screen)) return;
      await page.waitForTimeout(400);
      await page.screenshot({ path: `docs/screenshots/${screen}.png` });
    });
  });
}
