/**
 * A browser has no system text size. This does to the page's text what a phone set to 200% does:
 * each Text grows by its `maxFontSizeMultiplier`, unless it has switched scaling off.
 */
export const enlargeText = (page) =>
  page.addInitScript(() => {
    function growthOf(element) {
      const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
      for (
        let fiber = element[key]?.return;
        fiber && typeof fiber.type !== 'string';
        fiber = fiber.return
      ) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 2;
    }

    new MutationObserver(() => {
      const texts = [
        ...document.querySelectorAll(':is([dir=auto], [dir=auto] span):not([data-grown])'),
      ];
      const sizes = texts.map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return [fontSize, lineHeight].map((size) => `${parseFloat(size) * growthOf(text)}px`);
      });
      texts.forEach((text, index) => {
        [text.style.fontSize, text.style.lineHeight] = sizes[index];
        text.dataset.grown = '';
      });
    }).observe(document, { childList: true, subtree: true });
  });
