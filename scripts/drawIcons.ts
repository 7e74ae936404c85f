import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS } from '../e2e/support/chromium';

const BLUE = '#0B50D0';
const WHITE = '#FFFFFF';

// An open book with the tail of a speech bubble, A on one page and 文 on the
// other. Coordinates are on a square of 100 around the origin.
const PAGES = [
  'M-1.4-19C-9-25.5-20-26.5-31.5-25Q-35-24.5-35-21V14.5Q-35 18.4-31 18L-27.5 17.7L-29 28Q-29.2 30.6-27 29L-14.5 18.4Q-7 19.6-1.4 23.5Z',
  'M1.4-19C9-25.5 20-26.5 31.5-25Q35-24.5 35-21V14.5Q35 18.4 31 18C20 16.8 9 18 1.4 23.5Z',
];
const LETTERS = [
  'M-26 6.5L-18.2-13L-10.4 6.5M-23.4 1H-13',
  'M18.2-14V-9.5M9.5-9H26.9M23.2-9Q21 2.5 10 6.5M13.2-9Q15.4 2.5 26.4 6.5',
];

interface Icon {
  name: string;
  pixels: number;
  /** Size of the book. */
  scale: number;
  /** Corner radius of the blue ground, or null for no ground. */
  ground: number | null;
}

const ICONS: Icon[] = [
  { name: 'app', pixels: 1024, scale: 1, ground: 0 },
  // Android may crop this layer to a circle 61% of its width.
  { name: 'android-foreground', pixels: 1024, scale: 0.64, ground: null },
  { name: 'favicon', pixels: 96, scale: 1.2, ground: 20 },
];

function svgOf({ pixels, scale, ground }: Icon) {
  const square = 'x="-50" y="-50" width="100" height="100"';
  // The letters are holes, so the layer also serves as Android's themed icon.
  return `
    <svg width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">
      <mask id="letters">
        <rect ${square} fill="white" />
        <path d="${LETTERS.join('')}" fill="none" stroke="black"
          stroke-width="3.4" stroke-linecap="round" stroke-linejoin="round" />
      </mask>
      ${ground === null ? '' : `<rect ${square} rx="${ground}" fill="${BLUE}" />`}
      <path d="${PAGES.join('')}" fill="${WHITE}" mask="url(#letters)"
        transform="scale(${scale})" />
    </svg>`;
}

async function drawIcons() {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setContent(svgOf(icon));
      await page.locator('svg').screenshot({
        path: `assets/icons/${icon.name}.png`,
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
