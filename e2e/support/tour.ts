import type { Page } from '@playwright/test';

import type { Messages } from '@/i18n/messages';
import type { SeededCollection } from '@/test/seed';

import { replaceTranslator, replaceVoices } from './browserStandIns';
import { launchWith } from './phrasebookFile';
import { shown } from './steps';

/** Walks through every screen and dialog, calling `visit` on each. */
export async function tour(
  page: Page,
  { t }: Messages,
  collections: SeededCollection[],
  visit: (screen: string) => Promise<void>,
) {
  const tap = (name: string) =>
    page.getByRole('button', { name, exact: true }).last().click();
  async function stopAt(screen: string, text: string) {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await visit(screen);
  }

  await replaceTranslator(page, 'downloadable');
  await replaceVoices(page, ['it-IT']);
  await page.goto('/');
  await stopAt('choose-pair', t('choosePairIntro'));
  await page.getByTestId('second-language').click();
  await page.getByRole('dialog').waitFor();
  await visit('language-picker');

  await launchWith(page, ...collections);
  await visit('phrase-list');
  await shown(page, 'speak').first().click();
  await stopAt('no-voice', t('checkVoices'));
  await tap(t('close'));
  await page.getByTestId('search').fill('zzz');
  await stopAt('no-matches', t('noMatches'));
  await page.getByTestId('search').fill('a');
  await stopAt('search', t('reorderOffInSearch'));

  await shown(page, 'phrase-text').first().click();
  await stopAt('editor', t('packNeeded'));
  await page.getByTestId('source').fill('word '.repeat(101));
  await stopAt('too-long', t('sourceTooLong', { limit: 500 }));
  await tap(t('cancel'));
  await stopAt('discard', t('discardTitle'));
  await tap(t('discard'));

  await tap(t('back'));
  await stopAt('collections', t('newPair'));
  await shown(page, 'collection-row').first().click({ delay: 800 });
  await page.getByRole('dialog').waitFor();
  await visit('delete-collection');
  await tap(t('cancel'));

  await tap(t('settings'));
  await stopAt('settings', t('speechRate'));
  await tap(t('checkVoices'));
  await stopAt('voices', t('voiceMissing'));
  await tap(t('back'));
  await tap(t('about'));
  await stopAt('about', t('aboutPrivacyTitle'));
}
