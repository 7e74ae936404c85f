import { chromium, type Page } from '@playwright/test';

import { CHINA, JAPAN_FROM_ARABIC } from '@/test/samples';

import { replaceTranslator } from '../e2e/support/browserStandIns';
import { LAUNCH_OPTIONS, PHONE } from '../e2e/support/chromium';
import { launchWith } from '../e2e/support/phrasebookFile';
import { serveBuild } from '../e2e/support/server';

const SCENES: Record<string, [string, (page: Page) => Promise<unknown>]> = {
  list: ['en', page => launchWith(page, CHINA)],
  editor: [
    'en',
    async page => {
      const source = 'Where is the nearest bank?';
      await replaceTranslator(page, 'available', {
        [source]: '最近的银行在哪儿？',
      });
      await launchWith(page, CHINA);
      await page.getByTestId('add-phrase').click();
      await page.getByTestId('source').fill(source);
      await page.getByTestId('use-romanization').waitFor();
    },
  ],
  search: [
    'en',
    async page => {
      await launchWith(page, CHINA);
      await page.getByTestId('search').fill('zhan');
    },
  ],
  large: [
    'en',
    async page => {
      await launchWith(page, CHINA);
      await page.getByTestId('phrase-text').nth(2).click();
      await page.getByTestId('shown-translation').waitFor();
    },
  ],
  arabic: ['ar', page => launchWith(page, JAPAN_FROM_ARABIC)],
};

async function takeScreenshots() {
  const { baseURL, close } = await serveBuild();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    for (const [name, [locale, arrange]] of Object.entries(SCENES)) {
      const page = await browser.newPage({
        ...PHONE,
        baseURL,
        locale,
        deviceScaleFactor: 1.5,
      });
      await arrange(page);
      // Lets text be measured, and a pressed button come up.
      await page.waitForTimeout(500);
      await page.screenshot({ path: `docs/screenshots/${name}.png` });
    }
  } finally {
    await browser.close();
    close();
  }
}

void takeScreenshots();
