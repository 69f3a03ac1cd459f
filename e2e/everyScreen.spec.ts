import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './app';
import { enlargeText } from './largeText';
import { TOURS } from './tours';

/** Text that is cut off, or that runs past the side of the screen. */
const clippedText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('div[dir=auto]')]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return text.scrollWidth > text.clientWidth + 1 || left < 0 || right > innerWidth;
      })
      .map((text) => text.textContent),
  );

for (const [name, tour] of Object.entries(TOURS)) {
  for (const colorScheme of ['light', 'dark']) {
    test(`axe finds nothing serious in ${name}, ${colorScheme}`, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme });
      await tour(app, page, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(serious, screen).toEqual([]);
      });
    });
  }

  test(`no text is clipped in ${name}, at 320×568 with 200% text`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await enlargeText(page);
    await tour(app, page, async (screen) =>
      expect.soft(await clippedText(page), screen).toEqual([]),
    );
  });
}
