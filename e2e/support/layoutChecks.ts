import type { Page } from '@playwright/test';

import { MAX_BAR_TEXT_SCALE } from '@/theme/metrics';

/** Browsers have no system text size, so this scales text as a phone would. */
export async function doubleTextSize(page: Page) {
  await page.evaluate(barScale => {
    for (const text of document.querySelectorAll<HTMLElement>(
      'body [lang]:not([data-doubled], [data-testid=shown-translation])',
    )) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const isTitleBar = text.matches(
        'main h1, :is([data-testid=save], [data-testid=move-to-top], [data-testid=edit-phrase]) *',
      );
      const scale = isTitleBar ? barScale : 2;
      text.dataset.doubled = '';
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, MAX_BAR_TEXT_SCALE);
}

/** Text that overflows its own box, its parent's or the screen. */
export function clippedTexts(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('body [lang]:not(input, textarea)')]
      .filter(text => {
        if (!text.checkVisibility()) return false;
        const box = text.getBoundingClientRect();
        const parent = text.parentElement!.getBoundingClientRect();
        return (
          text.scrollWidth > text.clientWidth + 1 ||
          box.left < Math.max(0, parent.left) - 1 ||
          box.right > Math.min(innerWidth, parent.right) + 1 ||
          box.top < parent.top - 1 ||
          box.bottom > parent.bottom + 1
        );
      })
      .map(text => text.textContent),
  );
}

export function smallTargets(page: Page) {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, input, textarea, [role=button], [role=link], [role=radio], [role=slider]',
      ),
    ]
      .filter(target => {
        const { width, height } = target.getBoundingClientRect();
        return target.checkVisibility() && Math.min(width, height) < 43.5;
      })
      .map(target => target.ariaLabel ?? target.textContent),
  );
}
